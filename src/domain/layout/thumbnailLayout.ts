import { memoizeByIdentity } from '../../utils/memoize';
import { createPositionTree, listChildren, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import { computeTreeLayout, type LayoutMetrics, type TreeLayout } from './treeLayout';

const THUMBNAIL_METRICS: LayoutMetrics = {
  cardWidth: 12,
  cardHeight: 8,
  siblingGap: 4,
  levelGap: 9,
  stackGap: 0,
  stackIndent: 0,
  connectorRadius: 2,
};
const MAX_CARDS_PER_LEVEL = 4;
const LEVEL_COUNT = 3;

/** Returns the next level of the thumbnail: the first report of each of `managers`, then each second one, and so on. */
function selectReports(tree: PositionTree, managers: readonly Position[]): Position[] {
  const teams = managers.map((manager) => listChildren(tree, manager.id));
  const reportsByRank = Array.from({ length: MAX_CARDS_PER_LEVEL }, (_, rank) =>
    teams.flatMap((team) => team[rank] ?? []),
  );
  return reportsByRank.flat().slice(0, MAX_CARDS_PER_LEVEL);
}

/** Lays out the top of `tree` for a list thumbnail. */
export const computeThumbnailLayout = memoizeByIdentity((tree: PositionTree): TreeLayout => {
  const positions: Position[] = [];
  let level = listChildren(tree, null).slice(0, MAX_CARDS_PER_LEVEL);
  for (let depth = 0; depth < LEVEL_COUNT; depth += 1) {
    positions.push(...level);
    level = selectReports(tree, level);
  }
  return computeTreeLayout(createPositionTree(positions), { metrics: THUMBNAIL_METRICS });
});
