import type { Point, Rect, Size } from '../layout/geometry';
import { BADGE_OVERHANG, MAX_MULTI_PAGE_SCALE, MAX_SCALE, MIN_SCALE, SOURCE_REFERENCE_HEIGHT } from './chartMetrics';
import type { Section } from './splitIntoSections';

const COLUMN_GAP = 28;
const ROW_GAP = 14;
const SCALE_STEP = 0.01;
/** The share of a page's unused height that goes above the chart. */
const TOP_SPACE_RATIO = 0.3;

export interface PackedPage {
  /** Points for each chart unit. */
  scale: number;
  /** `origin` is the page coordinate, in points, of the origin of the section's layout. */
  placements: readonly { section: Section; origin: Point }[];
}

interface SectionRow {
  sections: Section[];
  width: number;
  /** Height of the tallest layout. */
  layoutHeight: number;
  /** Space above the root cards. */
  topInset: number;
}

function getRowHeight(row: SectionRow): number {
  return row.topInset + row.layoutHeight + BADGE_OVERHANG;
}

function getTotalHeight(rows: readonly SectionRow[]): number {
  return rows.reduce((height, row) => height + ROW_GAP + getRowHeight(row), -ROW_GAP);
}

/** Wraps `sections` into rows of at most `maxWidth` chart units. A wider section gets a row of its own. */
function wrapIntoRows(sections: readonly Section[], maxWidth: number): SectionRow[] {
  const rows: SectionRow[] = [];
  let row: SectionRow | undefined;
  for (const section of sections) {
    const { width, height } = section.layout.bounds;
    if (!row || row.width + COLUMN_GAP + width > maxWidth) {
      row = { sections: [], width: -COLUMN_GAP, layoutHeight: 0, topInset: BADGE_OVERHANG };
      rows.push(row);
    }
    row.sections.push(section);
    row.width += COLUMN_GAP + width;
    row.layoutHeight = Math.max(row.layoutHeight, height);
    if (section.source) row.topInset = BADGE_OVERHANG + SOURCE_REFERENCE_HEIGHT;
  }
  return rows;
}

function fitsArea(sections: readonly Section[], area: Size, scale: number): boolean {
  const rows = wrapIntoRows(sections, area.width / scale);
  return getTotalHeight(rows) * scale <= area.height && rows.every((row) => row.width * scale <= area.width);
}

function findLargestScale(sections: readonly Section[], area: Size, maxScale: number): number {
  for (let scale = maxScale; scale > MIN_SCALE; scale -= SCALE_STEP) {
    if (fitsArea(sections, area, scale)) return scale;
  }
  return MIN_SCALE;
}

/** Arranges the sections of one page in centered rows, as large as they fit. */
function arrangePage(sections: readonly Section[], area: Rect, maxScale: number): PackedPage {
  const scale = findLargestScale(sections, area, maxScale);
  const rows = wrapIntoRows(sections, area.width / scale);
  const placements = [];
  let y = area.y + (area.height - getTotalHeight(rows) * scale) * TOP_SPACE_RATIO;
  for (const row of rows) {
    let x = area.x + (area.width - row.width * scale) / 2;
    for (const section of row.sections) {
      const { bounds } = section.layout;
      placements.push({ section, origin: { x: x - bounds.x * scale, y: y + row.topInset * scale } });
      x += (bounds.width + COLUMN_GAP) * scale;
    }
    y += (getRowHeight(row) + ROW_GAP) * scale;
  }
  return { scale, placements };
}

/** Distributes `sections` over pages in order. A section shares the previous one's page if both fit at `MIN_SCALE`. */
export function packSections(sections: readonly Section[], area: Rect): PackedPage[] {
  const pages: Section[][] = [];
  for (const section of sections) {
    const page = pages.at(-1);
    if (page && fitsArea([...page, section], area, MIN_SCALE)) page.push(section);
    else pages.push([section]);
  }
  const maxScale = pages.length > 1 ? MAX_MULTI_PAGE_SCALE : MAX_SCALE;
  return pages.map((page) => arrangePage(page, area, maxScale));
}
