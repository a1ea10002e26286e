import { listAncestorIds, listChildren, traverseTree, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';

// Each map is an input for the `setCollapsed` edit.

export function isPositionExpanded(position: Position): boolean {
  return !position.collapsed;
}

/** Shows the top `levelCount` levels below `rootId`. `Infinity` expands everything. */
export function collapseToLevel(tree: PositionTree, rootId: string | null, levelCount: number): Map<string, boolean> {
  return new Map(
    traverseTree(tree, { rootId }).map(({ position, depth }) => [
      position.id,
      depth + 1 >= levelCount && listChildren(tree, position.id).length > 0,
    ]),
  );
}

export function expandAncestors(tree: PositionTree, positionId: string): Map<string, boolean> {
  return new Map(listAncestorIds(tree, positionId).map((ancestorId) => [ancestorId, false]));
}
