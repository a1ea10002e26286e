import { memoizeByIdentity } from '../../utils/memoize';
import { listSubtree, type PositionTree } from '../records/positionTree';

interface SubtreeExtent {
  /** Index of the subtree's root in a pre-order traversal of the whole tree. */
  preorderIndex: number;
  positionCount: number;
  levelCount: number;
}

const measureSubtrees = memoizeByIdentity((tree: PositionTree): ReadonlyMap<string | null, SubtreeExtent> => {
  const entries = listSubtree(tree, null).map((position, preorderIndex) => ({
    position,
    extent: { preorderIndex, positionCount: 1, levelCount: 1 },
  }));
  const extentsById = new Map<string | null, SubtreeExtent>(
    entries.map(({ position, extent }) => [position.id, extent]),
  );
  // In reverse pre-order, each subtree is complete before it is added to its parent.
  for (const { position, extent } of entries.reverse()) {
    const parentExtent = extentsById.get(position.parentId);
    if (!parentExtent) continue;
    parentExtent.positionCount += extent.positionCount;
    parentExtent.levelCount = Math.max(parentExtent.levelCount, extent.levelCount + 1);
  }
  return extentsById;
});

export function getSubtreeExtent(tree: PositionTree, rootId: string): Readonly<SubtreeExtent> {
  const extent = measureSubtrees(tree).get(rootId);
  if (!extent) throw new Error(`rootId ${rootId} is not in the tree`);
  return extent;
}
