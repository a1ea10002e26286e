import { CENTERED, createFloatingShadow, createSurfaceStyle, GUTTER, MIN_TOUCH_SIZE, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';
import { FONT_FAMILIES } from '../typography';

export const feedbackStyles = defineStyles(({ colors }) => ({
  banner: { ...ROW, gap: 10, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: RADIUS.control },
  flushBanner: { borderRadius: 0 },
  content: { ...ROW, flex: 1, gap: 12 },
  stackedContent: { flex: 1, alignItems: 'flex-start' },
  message: { maxWidth: '100%', paddingVertical: 10 },
  inlineMessage: { flex: 1 },
  action: { ...CENTERED, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
  toastArea: { width: '100%', maxWidth: 480, paddingHorizontal: GUTTER },
  toast: { ...createSurfaceStyle(colors, RADIUS.control + 1), ...createFloatingShadow(colors) },
  dialog: {
    ...createSurfaceStyle(colors, RADIUS.sheet),
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    alignSelf: 'center',
  },
  dialogContent: { gap: 10, paddingHorizontal: 20, paddingBottom: 20 },
  dialogMessage: { marginBottom: 8 },
}));
