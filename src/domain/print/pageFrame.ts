import { LIGHT_COLORS } from '../../config/colorTokens';
import { formatDate } from '../../utils/dates';
import type { Rect, Size } from '../layout/geometry';
import { drawBadge, measureBadge, type Badge } from './badge';
import type { Font, PrimitiveShape } from './drawing';
import { fitFont, normalizeText } from './textLayout';

export interface DocumentHeading {
  title: string;
  subtitle: string;
  isDraft: boolean;
  /** Milliseconds since the epoch. */
  printedAt: number;
}

const MARGIN = 28;
const TITLE_BASELINE = 40;
const SUBTITLE_BASELINE = 54;
const HEADER_RULE_Y = 62;
const CONTENT_TOP = 72;
const FOOTER_HEIGHT = 42;
const FOOTER_BASELINE_INSET = 26;

const TITLE_FONT: Font = { size: 16, weight: 'bold' };
const DETAIL_FONT: Font = { size: 8.5, weight: 'normal' };
const DRAFT_FONT: Font = { size: 12, weight: 'bold' };
const DRAFT_BADGE: Badge = { label: 'Draft', color: LIGHT_COLORS.draft, fill: LIGHT_COLORS.draftContainer };
const DRAFT_BADGE_WIDTH = measureBadge(DRAFT_BADGE.label, DRAFT_FONT);
const DRAFT_BADGE_GAP = 8;

/** Returns the part of a page between its header, its footer and its side margins. */
export function getContentArea(page: Size): Rect {
  return {
    x: MARGIN,
    y: CONTENT_TOP,
    width: page.width - 2 * MARGIN,
    height: page.height - CONTENT_TOP - FOOTER_HEIGHT,
  };
}

function drawHeaderLine(rawText: string, y: number, font: Font, color: string, maxWidth: number): PrimitiveShape {
  const text = normalizeText(rawText);
  return { type: 'text', text, x: MARGIN, y, font: fitFont(text, font, maxWidth), color, anchor: 'start' };
}

function drawHeader({ title, subtitle, isDraft }: DocumentHeading, page: Size): PrimitiveShape[] {
  const right = page.width - MARGIN;
  const textWidth = right - MARGIN - DRAFT_BADGE_WIDTH - DRAFT_BADGE_GAP;
  const badgeCenter = { x: right - DRAFT_BADGE_WIDTH / 2, y: TITLE_BASELINE };
  return [
    drawHeaderLine(title, TITLE_BASELINE, TITLE_FONT, LIGHT_COLORS.onSurface, textWidth),
    drawHeaderLine(subtitle, SUBTITLE_BASELINE, DETAIL_FONT, LIGHT_COLORS.onSurfaceMuted, textWidth),
    { type: 'path', data: `M${MARGIN} ${HEADER_RULE_Y}H${right}`, stroke: { color: LIGHT_COLORS.accent, width: 0.75 } },
    ...(isDraft ? drawBadge(DRAFT_BADGE, badgeCenter, DRAFT_FONT) : []),
  ];
}

/** Draws the header and the footer. `pageNumber` starts at 1. */
export function drawPageFrame(
  heading: DocumentHeading,
  page: Size,
  pageNumber: number,
  pageCount: number,
): PrimitiveShape[] {
  const footerStyle = { y: page.height - FOOTER_BASELINE_INSET, font: DETAIL_FONT, color: LIGHT_COLORS.onSurfaceMuted };
  return [
    ...drawHeader(heading, page),
    { type: 'text', ...footerStyle, text: formatDate(heading.printedAt), x: MARGIN, anchor: 'start' },
    { type: 'text', ...footerStyle, text: `Page ${pageNumber} of ${pageCount}`, x: page.width - MARGIN, anchor: 'end' },
  ];
}
