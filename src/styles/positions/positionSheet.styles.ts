import { CENTERED, createSurfaceStyle, MIN_TOUCH_SIZE, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const positionSheetStyles = defineStyles(({ colors }) => ({
  holderCard: {
    ...ROW,
    ...createSurfaceStyle(colors),
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  holder: { ...ROW, maxWidth: '100%', gap: 10 },
  holderText: { flexShrink: 1 },
  holderButtons: { flexGrow: 1, justifyContent: 'flex-end' },
  buttons: { ...ROW, gap: 4 },
  fill: { flex: 1 },
  styleEditor: { ...createSurfaceStyle(colors), gap: 8, padding: 12 },
  preview: {
    ...CENTERED,
    paddingTop: 30,
    paddingBottom: 14,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.pageBackground,
  },
  previewNote: { textAlign: 'center' },
  styleControls: { ...ROW, gap: 8 },
  boldButton: {
    ...CENTERED,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  boldButtonOn: { backgroundColor: colors.accent },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchTarget: { ...CENTERED, width: '14.28%', minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  swatchRing: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selectedSwatchRing: { borderColor: colors.accent },
  swatch: {
    ...CENTERED,
    width: 30,
    height: 30,
    borderWidth: 1,
    borderColor: colors.connector,
    borderRadius: RADIUS.pill,
  },
}));
