import { CENTERED, CONTENT_COLUMN, createSurfaceStyle, GUTTER, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const organizationsStyles = defineStyles(({ colors }) => ({
  filterBar: { ...CONTENT_COLUMN, flexGrow: 0, flexShrink: 0 },
  filters: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 11, paddingBottom: 6 },
  list: { ...CONTENT_COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingTop: 1, paddingBottom: 36 },
  card: { ...createSurfaceStyle(colors, RADIUS.card), boxShadow: `0 1px 3px -1px ${colors.shadow}` },
  summary: { ...ROW, gap: 12, padding: GUTTER, paddingBottom: 14 },
  thumbnail: { ...CENTERED, width: 64, height: 64, borderRadius: RADIUS.control },
  details: { flex: 1, gap: 3 },
  nameRow: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8, rowGap: 3 },
  name: { maxWidth: '100%' },
  divider: { height: 1, marginHorizontal: GUTTER },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
  action: { ...ROW, flexGrow: 1, justifyContent: 'center', gap: 5, minHeight: 46, paddingHorizontal: 4 },
}));
