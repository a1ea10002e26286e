import type { Dataset } from '../records/dataset';
import type { PositionTree } from '../records/positionTree';
import { getTree, resolveDataset } from '../records/resolveDataset';
import type { Position } from '../records/schemas';

export interface LocatedPosition {
  position: Position;
  tree: PositionTree;
}

/** Returns the resolved position `positionId` with its organization's tree, or `undefined` if it is not live. */
export function locatePosition(dataset: Dataset, positionId: string): LocatedPosition | undefined {
  const storedPosition = dataset.positions.get(positionId);
  if (!storedPosition) return undefined;
  const tree = getTree(resolveDataset(dataset), storedPosition.orgId);
  const position = tree.positions.get(positionId);
  return position && { position, tree };
}
