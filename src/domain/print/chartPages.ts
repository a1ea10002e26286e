import type { PageSizeName } from '../../config/pageSizes';
import { listLegendEntries } from '../formatting/departmentLegend';
import type { PositionTree } from '../records/positionTree';
import type { PeopleById } from '../records/resolveDataset';
import { CardTextMeasurer } from './CardTextMeasurer';
import type { GroupShape, PageDrawing } from './drawing';
import { drawLegend } from './drawLegend';
import { drawSection, type CardDrawingOptions } from './drawSection';
import { packSections, type PackedPage } from './packSections';
import { getPageFormat, type PageFormat } from './pageFormat';
import { getContentArea } from './pageFrame';
import { buildPageReferences } from './pageReferences';
import { MAX_CARDS_PER_PAGE, splitIntoSections } from './splitIntoSections';

export interface ChartPageOptions extends Omit<CardDrawingOptions, 'measurer'> {
  pageSize: PageSizeName;
  /** By default, the layout is compact if the plain tree does not fit one page. */
  isCompact?: boolean;
  /** The document's number for the first chart page, from which the page references count. Defaults to 1. */
  firstPageNumber?: number;
}

export interface ChartPages {
  /** The orientation follows the chart's shape. It does not depend on `firstPageNumber` or `marks`. */
  format: PageFormat;
  isCompact: boolean;
  /** Page contents for `assembleDocument`. An empty tree has none. */
  pages: PageDrawing[];
}

interface Pagination extends Omit<ChartPages, 'pages'> {
  pages: PackedPage[];
  legend: PageDrawing;
  continuationCount: number;
  minScale: number;
}

function paginateChart(
  tree: PositionTree,
  measurer: CardTextMeasurer,
  format: PageFormat,
  isCompact: boolean,
): Pagination {
  const contentArea = getContentArea(format);
  const legend = drawLegend(listLegendEntries(tree), contentArea);
  const area = { ...contentArea, height: contentArea.height - legend.height };
  const sections = splitIntoSections({ tree, area, measurer, isCompact });
  const pages = packSections(sections, area);
  const continuationCount = sections.filter((section) => section.source).length;
  const minScale = pages.reduce((scale, page) => Math.min(scale, page.scale), Infinity);
  return { format, isCompact, pages, legend: legend.drawing, continuationCount, minScale };
}

/** Prefers fewer continuations, then fewer pages, then larger text, then landscape. */
function paginateInBestOrientation(
  tree: PositionTree,
  measurer: CardTextMeasurer,
  pageSize: PageSizeName,
  isCompact: boolean,
): Pagination {
  const landscape = paginateChart(tree, measurer, getPageFormat(pageSize, 'landscape'), isCompact);
  const portrait = paginateChart(tree, measurer, getPageFormat(pageSize, 'portrait'), isCompact);
  const order =
    portrait.continuationCount - landscape.continuationCount ||
    portrait.pages.length - landscape.pages.length ||
    landscape.minScale - portrait.minScale;
  return order < 0 ? portrait : landscape;
}

function selectPagination(tree: PositionTree, measurer: CardTextMeasurer, options: ChartPageOptions): Pagination {
  const { pageSize, isCompact } = options;
  if (isCompact === undefined && tree.positions.size <= MAX_CARDS_PER_PAGE) {
    const plain = paginateInBestOrientation(tree, measurer, pageSize, false);
    if (plain.pages.length <= 1 && plain.continuationCount === 0) return plain;
  }
  return paginateInBestOrientation(tree, measurer, pageSize, isCompact ?? true);
}

/** Draws every position of `tree`, collapsed or not, on as many pages as it needs. */
export function drawChartPages(tree: PositionTree, people: PeopleById, options: ChartPageOptions): ChartPages {
  const { highlightOpen, marks, firstPageNumber = 1 } = options;
  const measurer = new CardTextMeasurer(people);
  const { format, isCompact, pages, legend } = selectPagination(tree, measurer, options);
  const references = buildPageReferences(pages, firstPageNumber);

  function drawSections({ scale, placements }: PackedPage): PageDrawing {
    return placements.map(({ section, origin }): GroupShape => {
      const shapes = drawSection(section, references.get(section), { measurer, highlightOpen, marks });
      return { type: 'group', ...origin, scale, shapes };
    });
  }

  return { format, isCompact, pages: pages.map((page) => [...drawSections(page), ...legend]) };
}
