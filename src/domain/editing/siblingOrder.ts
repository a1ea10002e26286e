import { SORT_INDEX_STEP } from '../records/defaults';
import { listChildren, listSubtree, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import type { ChangeSetBuilder } from './ChangeSetBuilder';

/** Returns the `sortIndex` that places a position after the last child of `parentId`. */
export function getNextSortIndex(tree: PositionTree, parentId: string | null): number {
  return (listChildren(tree, parentId).at(-1)?.sortIndex ?? 0) + SORT_INDEX_STEP;
}

/** The free `sortIndex` values `start`, `start + step`, `start + 2 * step` and so on. */
interface SortIndexRange {
  start: number;
  step: number;
}

/**
 * Finds room for `count` positions before `siblings[insertionIndex]`. The siblings are renumbered only if the gap
 * between the two neighbors is too small.
 */
export function reserveSortIndexes(
  builder: ChangeSetBuilder,
  siblings: readonly Position[],
  insertionIndex: number,
  count: number,
): SortIndexRange {
  const defaultGap = (count + 1) * SORT_INDEX_STEP;
  const previous = siblings[insertionIndex - 1]?.sortIndex;
  const next = siblings[insertionIndex]?.sortIndex;
  const upperBound = next ?? (previous ?? 0) + defaultGap;
  const lowerBound = previous ?? upperBound - defaultGap;
  const step = Math.floor((upperBound - lowerBound) / (count + 1));
  if (step > 0) return { start: lowerBound + step, step };

  for (const [index, sibling] of siblings.entries()) {
    const rank = index < insertionIndex ? index : index + count;
    builder.positions.updateAutomatically(sibling.id, { sortIndex: (rank + 1) * SORT_INDEX_STEP });
  }
  return { start: (insertionIndex + 1) * SORT_INDEX_STEP, step: SORT_INDEX_STEP };
}

/**
 * Lists the positions of `tree` in pre-order, with a distinct `sortIndex` for each sibling. A tie is ordered by id, so
 * a copy with new ids would otherwise change the order.
 */
export function listWithDistinctSortIndexes(tree: PositionTree): Position[] {
  const lastSortIndexes = new Map<string | null, number>();
  return listSubtree(tree, null).map((position) => {
    const sortIndex = Math.max(position.sortIndex, (lastSortIndexes.get(position.parentId) ?? -Infinity) + 1);
    lastSortIndexes.set(position.parentId, sortIndex);
    return sortIndex === position.sortIndex ? position : { ...position, sortIndex };
  });
}
