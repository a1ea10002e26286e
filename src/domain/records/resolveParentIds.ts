import { compareStrings, indexById } from '../../utils/collections';
import type { Position } from './schemas';

type ParentIds = Map<string, string | null>;

/** Returns the id of the nearest live ancestor of `position`, or `null` if the chain ends or leaves `positionsById`. */
function findLiveAncestorId(position: Position, positionsById: ReadonlyMap<string, Position>): string | null {
  let parentId = position.parentId;
  // Tombstones can form a cycle, so the number of steps is bounded.
  for (let step = 0; parentId !== null && step < positionsById.size; step += 1) {
    const parent = positionsById.get(parentId);
    if (!parent) return null;
    if (!parent.deleted) return parent.id;
    parentId = parent.parentId;
  }
  return null;
}

/** Makes the member with the smallest id of each cycle in `parentIds` a root. */
function breakCycles(parentIds: ParentIds): void {
  const firstVisitorIds = new Map<string, string>();
  for (const startId of parentIds.keys()) {
    const path: string[] = [];
    let currentId: string | null = startId;
    while (currentId !== null && !firstVisitorIds.has(currentId)) {
      firstVisitorIds.set(currentId, startId);
      path.push(currentId);
      currentId = parentIds.get(currentId) ?? null;
    }
    if (currentId !== null && firstVisitorIds.get(currentId) === startId) {
      const [smallestId = currentId] = path.slice(path.indexOf(currentId)).sort(compareStrings);
      parentIds.set(smallestId, null);
    }
  }
}

/** Maps each live position in `storedPositions`, the records of one organization, to its parent in a valid forest. */
export function resolveParentIds(storedPositions: readonly Position[]): ReadonlyMap<string, string | null> {
  const positionsById = indexById(storedPositions);
  const parentIds: ParentIds = new Map();
  for (const position of storedPositions) {
    if (!position.deleted) parentIds.set(position.id, findLiveAncestorId(position, positionsById));
  }
  breakCycles(parentIds);
  return parentIds;
}
