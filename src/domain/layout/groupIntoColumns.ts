import { listChildren, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';

/** Positions from top to bottom. */
type Column = [Position, ...Position[]];

/**
 * Splits `team` into columns in sibling order. A position with subordinates has its own column. The others share
 * columns of similar height, with at most `maxStackSize` positions each.
 */
export function groupIntoColumns(tree: PositionTree, team: readonly Position[], maxStackSize: number): Column[] {
  const isLeaf = (position: Position): boolean => listChildren(tree, position.id).length === 0;
  const leafCount = team.filter(isLeaf).length;
  const stackSize = Math.ceil(leafCount / Math.ceil(leafCount / maxStackSize));

  const columns: Column[] = [];
  let leafColumn: Column | undefined;
  for (const position of team) {
    if (!isLeaf(position)) {
      columns.push([position]);
    } else if (leafColumn && leafColumn.length < stackSize) {
      leafColumn.push(position);
    } else {
      leafColumn = [position];
      columns.push(leafColumn);
    }
  }
  return columns;
}
