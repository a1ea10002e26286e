export const CHART_METRICS = {
  cardWidth: 148,
  cardHeight: 96,
  siblingGap: 16,
  levelGap: 64,
  stackGap: 30,
  stackIndent: 14,
  connectorRadius: 10,
} as const;

export const CARD_AVATAR_SIZE = 38;
/** Cards in one column of the compact layout. */
export const MAX_STACK_SIZE = 10;
export const MAX_MOUNTED_CARDS = 150;

/** Below this zoom the text is illegible, and cards are drawn as plain shapes. */
export const MIN_DETAIL_SCALE = 0.35;
/** The zoom at which a chart that does not fit opens, and at which a found card is shown. */
export const READING_SCALE = 0.76;
/** iOS rasterizes text at its layout size, so a higher zoom blurs it. */
export const MAX_SCALE = 1.4;

export const TRANSITION_DURATION_MS = 250;
export const LONG_PRESS_DURATION_MS = 350;
