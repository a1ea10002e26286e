import type { TreeLayout } from '../layout/treeLayout';
import { listChildren, listSubtree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import { MIN_OVERVIEW_SCALE, MIN_SCALE } from './chartMetrics';
import { fitSectionLayout, type SectionContext, type SectionLayout } from './sectionLayout';
import { getSubtreeExtent } from './subtreeExtent';

/** No page holds more cards or levels than this, so a larger subtree is split without being laid out first. */
export const MAX_CARDS_PER_PAGE = 150;
const MAX_LEVELS_PER_PAGE = 16;

/** A connected part of the chart that fits one page. */
export interface Section {
  root: Position;
  layout: TreeLayout;
  /** The section that this one continues, which also shows `root`. It is `null` at a root of the chart. */
  source: Section | null;
}

/** A section to build. It starts at the report of `root` with index `firstReportIndex`. */
interface SectionRequest extends Pick<Section, 'root' | 'source'> {
  firstReportIndex: number;
}

function fitSubtree(root: Position, context: SectionContext): SectionLayout | undefined {
  const { positionCount, levelCount } = getSubtreeExtent(context.tree, root.id);
  if (positionCount > MAX_CARDS_PER_PAGE || levelCount > MAX_LEVELS_PER_PAGE) return undefined;
  return fitSectionLayout(root, listSubtree(context.tree, root.id).slice(1), context);
}

/** Lays out the longest prefix of `reports` that fits below `root`, found by binary search. */
function fitReportPrefix(root: Position, reports: readonly Position[], context: SectionContext): SectionLayout {
  let section: SectionLayout | undefined;
  let minCount = 1;
  let maxCount = reports.length;
  while (minCount <= maxCount) {
    const count = Math.ceil((minCount + maxCount) / 2);
    const candidate = fitSectionLayout(root, reports.slice(0, count), context);
    if (candidate) minCount = count + 1;
    else maxCount = count - 1;
    section = candidate ?? section;
  }
  if (!section) throw new Error(`Position ${root.id} and one report exceed area.height ${context.area.height}`);
  return section;
}

/**
 * Adds the subtrees below `teamSection` that fit at `minScale`, smallest first. A subtree that fits a page of its own
 * is added whole or not at all. A larger one must be split anyway, so it is added one team at a time.
 */
function addSubtrees(
  root: Position,
  teamSection: SectionLayout,
  minScale: number,
  context: SectionContext,
): SectionLayout {
  const countPositions = ({ id }: Position): number => getSubtreeExtent(context.tree, id).positionCount;
  const listManagers = (team: readonly Position[]): Position[] =>
    team
      .filter((member) => countPositions(member) > 1)
      .sort((left, right) => countPositions(left) - countPositions(right));

  let section = teamSection;
  const managerQueue = listManagers(section.descendants);
  for (const manager of managerQueue) {
    const subtree = fitSubtree(manager, context);
    const additions = subtree?.descendants ?? listChildren(context.tree, manager.id);
    if (section.descendants.length + additions.length >= MAX_CARDS_PER_PAGE) continue;
    const candidate = fitSectionLayout(root, [...section.descendants, ...additions], context);
    if (!candidate || candidate.scale < minScale) continue;
    section = candidate;
    if (!subtree) managerQueue.push(...listManagers(additions));
  }
  return section;
}

function fillSection({ root, source, firstReportIndex }: SectionRequest, context: SectionContext): SectionLayout {
  const subtree = firstReportIndex === 0 ? fitSubtree(root, context) : undefined;
  if (subtree) return subtree;
  const reports = listChildren(context.tree, root.id).slice(firstReportIndex, firstReportIndex + MAX_CARDS_PER_PAGE);
  const teamSection = fitSectionLayout(root, reports, context);
  if (!teamSection) return fitReportPrefix(root, reports, { ...context, stacksContinuedManagers: true });
  const minScale = source ? MIN_SCALE : Math.min(MIN_OVERVIEW_SCALE, teamSection.scale);
  return addSubtrees(root, teamSection, minScale, context);
}

/** Splits the chart into sections in reading order: its roots first, then the continuations in pre-order. */
export function splitIntoSections(context: SectionContext): Section[] {
  const { tree } = context;
  const sections: Section[] = [];
  const queue = listChildren(tree, null).map((root): SectionRequest => ({ root, source: null, firstReportIndex: 0 }));
  for (const request of queue) {
    const { root, source, firstReportIndex } = request;
    const { layout, descendants, continuedManagers } = fillSection(request, context);
    const section = { root, layout, source };
    sections.push(section);

    const nextReportIndex = firstReportIndex + descendants.filter(({ parentId }) => parentId === root.id).length;
    if (nextReportIndex < listChildren(tree, root.id).length) {
      queue.push({ root, source: section, firstReportIndex: nextReportIndex });
    }
    for (const manager of continuedManagers) queue.push({ root: manager, source: section, firstReportIndex: 0 });
  }

  const getSortKey = ({ root, source }: Section): number =>
    source ? getSubtreeExtent(tree, root.id).preorderIndex : -1;
  return sections.sort((left, right) => getSortKey(left) - getSortKey(right));
}
