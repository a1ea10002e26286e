import type { Size } from '../layout/geometry';
import { computeTreeLayout, type LayoutNode, type TreeLayout } from '../layout/treeLayout';
import { createPositionTree, listChildren, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import type { CardTextMeasurer } from './CardTextMeasurer';
import { BADGE_OVERHANG, CHART_SPACING, MAX_SCALE, MIN_SCALE, SOURCE_REFERENCE_HEIGHT } from './chartMetrics';
import { findMaximum } from './findMaximum';

export interface SectionContext {
  /** The whole chart. */
  tree: PositionTree;
  /** The space for the chart on one page, in points. */
  area: Size;
  measurer: CardTextMeasurer;
  isCompact: boolean;
  /** Lets the compact layout stack the continued managers too. By default, they stay level with the other managers. */
  stacksContinuedManagers?: boolean;
}

export interface SectionLayout {
  layout: TreeLayout;
  /** The scale of the section on a page of its own. */
  scale: number;
  /** The positions of the section below its root. */
  descendants: readonly Position[];
  /** The members of `descendants` whose reports are left to another section. */
  continuedManagers: readonly Position[];
}

/** The column heights that the compact layout tries. */
const STACK_SIZES = [3, 5, 7, 10, 14];

/** Returns `STACK_SIZES` up to the first one that holds the largest team. Higher values give the same layout. */
function listStackSizes(tree: PositionTree): number[] {
  const largestTeamSize = findMaximum([...tree.childrenByParentId.values()], (team) => team.length);
  return STACK_SIZES.filter((_, index) => (STACK_SIZES[index - 1] ?? 0) < largestTeamSize);
}

function getFittingScale({ bounds }: TreeLayout, area: Size): number {
  const height = bounds.height + 2 * BADGE_OVERHANG + SOURCE_REFERENCE_HEIGHT;
  return Math.min(MAX_SCALE, area.width / bounds.width, area.height / height);
}

/** Removes the nodes of `placeholders` and their connectors from `layout`. The other nodes keep their coordinates. */
function omitPlaceholders(layout: TreeLayout, placeholders: ReadonlySet<Position>): TreeLayout {
  if (placeholders.size === 0) return layout;
  const isCard = (node: LayoutNode): boolean => !placeholders.has(node.position);
  const nodes = layout.nodes
    .filter(isCard)
    .map((node) => (node.children.every(isCard) ? node : { ...node, children: [] }));
  const height = findMaximum(nodes, (node) => node.y) + layout.metrics.cardHeight;
  return { ...layout, nodes, bounds: { ...layout.bounds, height } };
}

/**
 * Lays out `root` with `descendants` in the way that prints largest. Returns `undefined` if no layout fits one page at
 * `MIN_SCALE`.
 */
export function fitSectionLayout(
  root: Position,
  descendants: readonly Position[],
  { tree, area, measurer, isCompact, stacksContinuedManagers }: SectionContext,
): SectionLayout | undefined {
  const positions = [root, ...descendants];
  const parentIds = new Set(descendants.map(({ parentId }) => parentId));
  const continuedManagers = descendants.filter(({ id }) => tree.childrenByParentId.has(id) && !parentIds.has(id));

  // A placeholder report keeps a continued manager out of the stacks, and other teams out of the space below the card.
  const placeholders = new Set(
    stacksContinuedManagers ? [] : continuedManagers.flatMap(({ id }) => listChildren(tree, id).slice(0, 1)),
  );
  const sectionTree = createPositionTree([...positions, ...placeholders]);

  const { width: cardWidth, height: cardHeight } = measurer.measureCardSize(positions);
  const hasStackedReferences = stacksContinuedManagers && continuedManagers.length > 0;
  const stackGap = CHART_SPACING.stackGap + (hasStackedReferences ? BADGE_OVERHANG : 0);
  const metrics = { ...CHART_SPACING, cardWidth, cardHeight, stackGap };

  const layout = (isCompact ? listStackSizes(sectionTree) : [undefined])
    .map((maxStackSize) =>
      omitPlaceholders(computeTreeLayout(sectionTree, { metrics, rootId: root.id, maxStackSize }), placeholders),
    )
    .reduce((best, candidate) => (getFittingScale(candidate, area) > getFittingScale(best, area) ? candidate : best));
  const scale = getFittingScale(layout, area);
  return scale >= MIN_SCALE ? { layout, scale, descendants, continuedManagers } : undefined;
}
