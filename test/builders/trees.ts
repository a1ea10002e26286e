import { CHART_METRICS } from '../../src/config/chart';
import { computeTreeLayout, type LayoutOptions } from '../../src/domain/layout/treeLayout';
import type { Dataset } from '../../src/domain/records/dataset';
import { createPositionTree, traverseTree } from '../../src/domain/records/positionTree';
import { getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import type { Position } from '../../src/domain/records/schemas';
import { buildPosition, ORGANIZATION_ID } from './records';

export function buildChain(positionCount: number) {
  const positions: Position[] = [];
  while (positions.length < positionCount) positions.push(buildPosition({ parentId: positions.at(-1)?.id ?? null }));
  return positions;
}

/** Returns a manager followed by `reportCount` direct reports. */
export function buildTeam(reportCount: number) {
  const manager = buildPosition();
  return [manager, ...Array.from({ length: reportCount }, () => buildPosition({ parentId: manager.id }))];
}

export function layOutPositions(positions: readonly Position[], options: Partial<LayoutOptions> = {}) {
  return computeTreeLayout(createPositionTree(positions), { metrics: CHART_METRICS, ...options });
}

export function resolveTree(dataset: Dataset, organizationId = ORGANIZATION_ID) {
  return getTree(resolveDataset(dataset), organizationId);
}

/** Lists the titles in pre-order, indented by two spaces a level. */
export function formatOutline(dataset: Dataset, organizationId = ORGANIZATION_ID) {
  return traverseTree(resolveTree(dataset, organizationId)).map(
    ({ position, depth }) => '  '.repeat(depth) + position.title,
  );
}
