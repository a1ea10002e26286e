import { memoizeByIdentity } from '../../utils/memoize';
import { listChildren, traverseTree, type PositionTree } from './positionTree';

export interface TreeStatistics {
  positionCount: number;
  openCount: number;
  /** Distinct people: someone with two positions counts once. */
  personCount: number;
  levelCount: number;
  /** The highest number of direct reports of one position. */
  largestTeamSize: number;
}

export const getTreeStatistics = memoizeByIdentity((tree: PositionTree): TreeStatistics => {
  const personIds = new Set<string>();
  let openCount = 0;
  let levelCount = 0;
  let largestTeamSize = 0;
  for (const { position, depth } of traverseTree(tree)) {
    if (position.personId === null) openCount += 1;
    else personIds.add(position.personId);
    levelCount = Math.max(levelCount, depth + 1);
    largestTeamSize = Math.max(largestTeamSize, listChildren(tree, position.id).length);
  }
  return { positionCount: tree.positions.size, openCount, personCount: personIds.size, levelCount, largestTeamSize };
});
