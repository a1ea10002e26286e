import type { PageSizeName } from '../../config/pageSizes';
import { formatCount, formatNumber, truncateText } from '../../utils/text';
import type { OrganizationContent } from '../export/jsonExport';
import { extractSubtree, type PositionTree } from '../records/positionTree';
import { getTreeStatistics } from '../records/treeStatistics';
import { drawChartPages } from './chartPages';
import { assembleDocument, type PrintDocument } from './printDocument';

export interface ChartDocumentOptions {
  /** Milliseconds since the epoch. */
  printedAt: number;
  /** Limits the document to this position's subtree. */
  rootId?: string | null;
  pageSize?: PageSizeName;
  highlightOpen?: boolean;
  /** By default, the layout is compact if the plain tree does not fit one page. */
  isCompact?: boolean;
}

interface ChartDocument extends PrintDocument {
  isCompact: boolean;
}

/** Keeps the subtitle on one line at 6 pt or more. The root card shows the whole title. */
const MAX_BRANCH_TITLE_LENGTH = 56;

function formatSubtitle(tree: PositionTree, rootId: string | null): string {
  const { positionCount, openCount } = getTreeStatistics(tree);
  const root = rootId === null ? undefined : tree.positions.get(rootId);
  const parts = [formatCount(positionCount, 'position')];
  if (root) parts.unshift(`Branch: ${truncateText(root.title, MAX_BRANCH_TITLE_LENGTH)}`);
  if (openCount > 0) parts.push(`${formatNumber(openCount)} open`);
  return parts.join(' · ');
}

export function buildChartDocument(content: OrganizationContent, options: ChartDocumentOptions): ChartDocument {
  const { organization, people } = content;
  const { printedAt, rootId = null, pageSize = 'A4', highlightOpen = true, isCompact } = options;
  const tree = extractSubtree(content.tree, rootId);
  const chart = drawChartPages(tree, people, { pageSize, highlightOpen, isCompact });
  const heading = {
    title: organization.name,
    subtitle: formatSubtitle(tree, rootId),
    isDraft: organization.kind === 'draft',
    printedAt,
  };
  // A PDF needs a page, so an empty organization prints its frame alone.
  const contents = chart.pages.length > 0 ? chart.pages : [[]];
  return { ...assembleDocument(heading, chart.format, contents), isCompact: chart.isCompact };
}
