import { CENTERED, CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const outlineStyles = defineStyles(({ colors }) => ({
  searchArea: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.outline },
  searchColumn: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 10 },
  fill: { flex: 1 },
  row: {
    ...ROW,
    ...CONTENT_COLUMN,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  openRow: { backgroundColor: colors.warningContainer },
  markedRow: { backgroundColor: colors.accentContainer },
  gutter: { width: GUTTER },
  iconButton: { ...CENTERED, alignSelf: 'stretch', width: MIN_TOUCH_SIZE },
  summary: { ...ROW, flex: 1, gap: 12, minHeight: 58, paddingVertical: 8 },
}));
