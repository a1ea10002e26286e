import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, ROW } from '../metrics';
import { defineStyles } from '../theme';

/** Fits a two-line detail, so that the chart keeps its size from one change to the next. */
const STEPPER_HEIGHT = 70;

export const compareStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  controls: { ...CONTENT_COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  chartPane: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.pageBackground,
  },
  stepper: { ...ROW, gap: 8, minHeight: STEPPER_HEIGHT, marginVertical: -6 },
  centeredText: { textAlign: 'center' },
  shareProgress: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
