import type { Dataset } from './dataset';
import { traverseTree } from './positionTree';
import { getTree, resolveDataset } from './resolveDataset';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns a 32-bit FNV-1a hash of the structure and content of the positions of `organizationId`. It ignores ids and
 * timestamps, so a copy has the checksum of its original. Drafts store the result, so the input format must not change.
 */
export function computeTreeChecksum(dataset: Dataset, organizationId: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (const { position, depth } of traverseTree(getTree(resolveDataset(dataset), organizationId))) {
    const { id, title, department, notes } = position;
    const { fill, border, text, bold, highlightOpen } = position.style;
    // The stored value, because deleting a person is not an edit of the organization.
    const personId = dataset.positions.get(id)?.personId;
    const line = JSON.stringify([depth, title, department, notes, personId, fill, border, text, bold, highlightOpen]);
    for (let index = 0; index < line.length; index += 1) hash = Math.imul(hash ^ line.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}
