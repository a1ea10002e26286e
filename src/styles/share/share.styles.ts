import { StyleSheet } from 'react-native';
import { LIGHT_COLORS } from '../../config/colorTokens';
import { CENTERED, createFloatingShadow, GUTTER, MIN_TOUCH_SIZE, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

const PAGE_HEIGHT = 184;
/** The height of the PDF preview and its options. Each format fills it, so the format control does not move. */
const FORMAT_CONTENT_HEIGHT = 418;

export const shareStyles = defineStyles(({ colors }) => ({
  formatContent: { gap: 10 },
  uniformHeight: { minHeight: FORMAT_CONTENT_HEIGHT },
  panel: { ...CENTERED, flexGrow: 1, borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  messagePanel: { gap: 4, padding: GUTTER },
  messageIcon: {
    ...CENTERED,
    width: 64,
    height: 64,
    marginBottom: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  centeredText: { textAlign: 'center' },
  page: {
    ...createFloatingShadow(colors),
    height: PAGE_HEIGHT,
    marginTop: 12,
    backgroundColor: LIGHT_COLORS.surface,
  },
  loadingOverlay: { ...StyleSheet.absoluteFill, ...CENTERED },
  pager: { ...ROW, alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE },
  pagerButton: { ...CENTERED, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  pagerCaption: { flex: 1, textAlign: 'center' },
}));
