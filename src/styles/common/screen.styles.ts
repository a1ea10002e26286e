import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const screenStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.pageBackground },
  body: { flex: 1 },
  scrollContent: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, padding: GUTTER },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.outline },
  headerBar: { ...ROW, gap: 4, minHeight: 62, paddingHorizontal: GUTTER - 2, paddingVertical: 8 },
  tabTitles: { flex: 1, alignItems: 'flex-start', paddingLeft: 2, paddingVertical: 4 },
  stackTitles: { flex: 1, paddingHorizontal: 4 },
  centeredText: { textAlign: 'center' },
  headerActions: { ...ROW, gap: 4, minWidth: MIN_TOUCH_SIZE },
  headerContent: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.outline },
  footerContent: { ...CONTENT_COLUMN, gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12 },
}));
