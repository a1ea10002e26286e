import type { Dataset } from '../records/dataset';
import type { Organization } from '../records/schemas';
import { parseTimestamp } from '../records/timestamps';
import { computeTreeChecksum } from '../records/treeChecksum';

/** Lists the source of `organization`, the source of that source, and so on. Deleted organizations are included. */
function listSources({ organizations }: Dataset, organization: Organization): Organization[] {
  // A set visits members that are added during iteration, and ends a cycle of links from an imported file.
  const chain = new Set([organization]);
  for (const { sourceOrgId } of chain) {
    const source = sourceOrgId === null ? undefined : organizations.get(sourceOrgId);
    if (source) chain.add(source);
  }
  return [...chain].filter(({ id }) => id !== organization.id);
}

/** Returns true if `organization` is a draft that was copied from `sourceId`, directly or through other drafts. */
export function isDraftOf(dataset: Dataset, organization: Organization, sourceId: string): boolean {
  return organization.kind === 'draft' && listSources(dataset, organization).some(({ id }) => id === sourceId);
}

function hasPositionNewerThan(dataset: Dataset, organizationId: string, timestamp: string): boolean {
  const time = parseTimestamp(timestamp);
  return [...dataset.positions.values()].some(
    ({ orgId, updatedAt }) => orgId === organizationId && parseTimestamp(updatedAt) > time,
  );
}

/**
 * Returns true if the positions of `sourceId` have changed since `draft` was copied or last applied. It compares
 * checksums, because `updatedAt` can be ahead of the clock, and an undo or a late sync leaves it in the past.
 */
export function wasSourceEdited(dataset: Dataset, draft: Organization, sourceId: string): boolean {
  const checksum = computeTreeChecksum(dataset, sourceId);
  if (draft.sourceChecksum === checksum) return false;
  const directCopy = [draft, ...listSources(dataset, draft)].find(({ sourceOrgId }) => sourceOrgId === sourceId);
  if (directCopy?.sourceChecksum && directCopy.sourceChecksum !== checksum) return true;
  // Either the draft was imported without a checksum, or an intermediate draft may have been applied in the meantime.
  return hasPositionNewerThan(dataset, sourceId, draft.createdAt);
}
