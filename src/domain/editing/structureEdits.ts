import type { Dataset } from '../records/dataset';
import { isInSubtree, listChildren, listSubtree, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditContext, EditError, EditResult } from './edit';
import { locatePosition, type LocatedPosition } from './locatePosition';
import { getNextSortIndex, reserveSortIndexes } from './siblingOrder';

export type DeleteMode = 'moveChildrenUp' | 'deleteSubtree';

/**
 * Stores the parents that `resolveDataset` repaired in `tree`. An edit calls this before it changes a reporting line;
 * otherwise the edit could change how a stored cycle resolves, and move an unrelated card.
 */
export function storeResolvedParents(builder: ChangeSetBuilder, dataset: Dataset, tree: PositionTree): void {
  for (const { id, parentId } of tree.positions.values()) {
    if (dataset.positions.get(id)?.parentId !== parentId) builder.positions.updateAutomatically(id, { parentId });
  }
}

/** Returns why `positionId` cannot report to `parentId`, or `null` if it can. */
export function findMoveError(tree: PositionTree, positionId: string, parentId: string | null): EditError | null {
  if (parentId === null) return null;
  if (!tree.positions.has(parentId)) return 'parentNotFound';
  return isInSubtree(tree, parentId, positionId) ? 'parentIsDescendant' : null;
}

/** Makes `position` the last report of `parentId`, which `findMoveError` has accepted, and expands that parent. */
export function writeMove(
  builder: ChangeSetBuilder,
  dataset: Dataset,
  { position, tree }: LocatedPosition,
  parentId: string | null,
): void {
  if (parentId === position.parentId) return;
  storeResolvedParents(builder, dataset, tree);
  builder.positions.update(position.id, { parentId, sortIndex: getNextSortIndex(tree, parentId) });
  if (parentId !== null) builder.positions.updateAutomatically(parentId, { collapsed: false });
}

export function movePosition(
  dataset: Dataset,
  { positionId, parentId }: { positionId: string; parentId: string | null },
  { now }: EditContext,
): EditResult {
  const located = locatePosition(dataset, positionId);
  if (!located) return { ok: false, error: 'positionNotFound' };
  const error = findMoveError(located.tree, positionId, parentId);
  if (error) return { ok: false, error };
  const builder = new ChangeSetBuilder(dataset, now);
  writeMove(builder, dataset, located, parentId);
  return { ok: true, changeSet: builder.build() };
}

/** Returns the siblings of `position` without it, and the index that it has among them. */
function splitSiblings({ position, tree }: LocatedPosition): { otherSiblings: Position[]; index: number } {
  const siblings = listChildren(tree, position.parentId);
  return { otherSiblings: siblings.filter((sibling) => sibling !== position), index: siblings.indexOf(position) };
}

/** Moves a position one step left (`-1`) or right (`1`) among its siblings. At either end it changes nothing. */
export function reorderPosition(
  dataset: Dataset,
  { positionId, offset }: { positionId: string; offset: -1 | 1 },
  { now }: EditContext,
): EditResult {
  const located = locatePosition(dataset, positionId);
  if (!located) return { ok: false, error: 'positionNotFound' };
  const { otherSiblings, index } = splitSiblings(located);
  const targetIndex = index + offset;
  const builder = new ChangeSetBuilder(dataset, now);
  if (targetIndex >= 0 && targetIndex <= otherSiblings.length) {
    builder.positions.update(positionId, {
      sortIndex: reserveSortIndexes(builder, otherSiblings, targetIndex, 1).start,
    });
  }
  return { ok: true, changeSet: builder.build() };
}

/** Gives the children of `located` its parent and its rank among the siblings. */
function moveChildrenUp(builder: ChangeSetBuilder, located: LocatedPosition): void {
  const { id, parentId } = located.position;
  const children = listChildren(located.tree, id);
  if (children.length === 0) return;
  const { otherSiblings, index } = splitSiblings(located);
  const { start, step } = reserveSortIndexes(builder, otherSiblings, index, children.length);
  for (const [childIndex, child] of children.entries()) {
    builder.positions.updateAutomatically(child.id, { parentId, sortIndex: start + childIndex * step });
  }
}

export function deletePosition(
  dataset: Dataset,
  { positionId, mode }: { positionId: string; mode: DeleteMode },
  { now }: EditContext,
): EditResult {
  const located = locatePosition(dataset, positionId);
  if (!located) return { ok: false, error: 'positionNotFound' };
  const builder = new ChangeSetBuilder(dataset, now);
  storeResolvedParents(builder, dataset, located.tree);
  if (mode === 'moveChildrenUp') {
    moveChildrenUp(builder, located);
    builder.positions.delete(positionId);
  } else {
    for (const { id } of listSubtree(located.tree, positionId)) builder.positions.delete(id);
  }
  return { ok: true, changeSet: builder.build() };
}
