import { LIGHT_COLORS } from '../../config/colorTokens';
import type { Rect } from '../layout/geometry';
import { drawBadge, measureBadge, type Badge } from '../print/badge';
import type { Font, GroupShape, PageDrawing, PrimitiveShape } from '../print/drawing';
import { fitFont, getBaseline, wrapText } from '../print/textLayout';
import type { EntryText } from './changeText';
import type { Figure } from './comparisonSummary';

export interface SummarySection {
  heading: Badge;
  entries: readonly EntryText[];
}

/** Shapes that stay on one page. Their origin is the block's top left corner. */
interface Block {
  height: number;
  shapes: PrimitiveShape[];
}

const FIGURE_FONT: Font = { size: 17, weight: 'bold' };
const LABEL_FONT: Font = { size: 9.5, weight: 'bold' };
const DETAIL_FONT: Font = { size: 9.5, weight: 'normal' };
const HEADING_FONT: Font = { size: 10.5, weight: 'bold' };

const FIGURES_HEIGHT = 56;
const FIGURE_VALUE_BASELINE = 27;
const FIGURE_LABEL_BASELINE = 43;
const HEADING_HEIGHT = 34;
const HEADING_CENTER_Y = 23;
const LINE_HEIGHT = 12.5;
const CELL_PADDING = 5;
const LABEL_COLUMN_RATIO = 0.42;

function drawFigures(figures: readonly Figure[], width: number): Block {
  const cellWidth = width / figures.length;
  const texts = figures.flatMap(({ label, value, color }, index): PrimitiveShape[] => {
    const placement = { type: 'text', x: (index + 0.5) * cellWidth, anchor: 'middle' } as const;
    const valueFont = fitFont(value, FIGURE_FONT, cellWidth - 2 * CELL_PADDING);
    return [
      { ...placement, text: value, y: FIGURE_VALUE_BASELINE, font: valueFont, color: LIGHT_COLORS[color] },
      { ...placement, text: label, y: FIGURE_LABEL_BASELINE, font: DETAIL_FONT, color: LIGHT_COLORS.onSurfaceMuted },
    ];
  });
  const rect = { x: 0, y: 0, width, height: FIGURES_HEIGHT };
  const stroke = { color: LIGHT_COLORS.outline, width: 0.75 };
  const panel: PrimitiveShape = { type: 'rect', ...rect, radius: 8, fill: LIGHT_COLORS.pageBackground, stroke };
  return { height: FIGURES_HEIGHT, shapes: [panel, ...texts] };
}

function drawHeading(heading: Badge): Block {
  const center = { x: measureBadge(heading.label, HEADING_FONT) / 2, y: HEADING_CENTER_Y };
  return { height: HEADING_HEIGHT, shapes: drawBadge(heading, center, HEADING_FONT) };
}

function drawCell(content: string, x: number, width: number, font: Font, color: string): PrimitiveShape[] {
  return wrapText(content, font, width - 2 * CELL_PADDING).map((text, index) => {
    const y = getBaseline(CELL_PADDING + (index + 0.5) * LINE_HEIGHT, font);
    return { type: 'text', text, x: x + CELL_PADDING, y, font, color, anchor: 'start' };
  });
}

function drawEntry({ label, detail }: EntryText, width: number): Block {
  const labelWidth = width * LABEL_COLUMN_RATIO;
  const labelLines = drawCell(label, 0, labelWidth, LABEL_FONT, LIGHT_COLORS.onSurface);
  const detailLines = drawCell(detail, labelWidth, width - labelWidth, DETAIL_FONT, LIGHT_COLORS.onSurfaceVariant);
  const height = Math.max(labelLines.length, detailLines.length) * LINE_HEIGHT + 2 * CELL_PADDING;
  const stroke = { color: LIGHT_COLORS.outline, width: 0.5 };
  return { height, shapes: [...labelLines, ...detailLines, { type: 'path', data: `M0 ${height}H${width}`, stroke }] };
}

/** Draws `figures` and a two-column table of `sections` inside `area`. A heading repeats after a page break. */
export function drawSummaryPages(
  figures: readonly Figure[],
  sections: readonly SummarySection[],
  area: Rect,
): PageDrawing[] {
  let page: GroupShape[] = [];
  const pages = [page];
  let usedHeight = 0;

  function appendBlock({ height, shapes }: Block): void {
    page.push({ type: 'group', x: area.x, y: area.y + usedHeight, scale: 1, shapes });
    usedHeight += height;
  }

  appendBlock(drawFigures(figures, area.width));
  for (const { heading, entries } of sections) {
    for (const [index, entry] of entries.entries()) {
      const row = drawEntry(entry, area.width);
      const isPageFull = usedHeight + (index === 0 ? HEADING_HEIGHT : 0) + row.height > area.height;
      if (isPageFull) {
        page = [];
        pages.push(page);
        usedHeight = 0;
      }
      if (index === 0 || isPageFull) appendBlock(drawHeading(heading));
      appendBlock(row);
    }
  }
  return pages;
}
