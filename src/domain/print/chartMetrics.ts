import type { Font } from './drawing';

// Dimensions of a printed chart in chart units. Each page multiplies them by its scale to get points.

const MIN_FONT_POINTS = 6;
const MIN_OVERVIEW_FONT_POINTS = 7;
const MAX_FONT_POINTS = 13;
const MAX_MULTI_PAGE_FONT_POINTS = 9;

export const CHART_FONT: Font = { size: 10, weight: 'normal' };
export const CHART_BOLD_FONT: Font = { ...CHART_FONT, weight: 'bold' };

export const MIN_SCALE = MIN_FONT_POINTS / CHART_FONT.size;
/** The top section of a split chart is read most, so it takes further subtrees only down to this scale. */
export const MIN_OVERVIEW_SCALE = MIN_OVERVIEW_FONT_POINTS / CHART_FONT.size;
export const MAX_SCALE = MAX_FONT_POINTS / CHART_FONT.size;
/** Keeps the pages of one chart at a similar scale. */
export const MAX_MULTI_PAGE_SCALE = MAX_MULTI_PAGE_FONT_POINTS / CHART_FONT.size;

export const CARD_LINE_HEIGHT = 11.5;
/** Distance between the title and the name. */
export const CARD_TEXT_GAP = 2;

export const CHART_SPACING = { siblingGap: 10, levelGap: 28, stackGap: 8, stackIndent: 7, connectorRadius: 5 };

/** Space above and below a section for the badges that lie across the edges of its cards. */
export const BADGE_OVERHANG = 9;
/** Additional space above a section that has a "From page n" reference. */
export const SOURCE_REFERENCE_HEIGHT = 10;
