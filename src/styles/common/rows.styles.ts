import { CONTENT_COLUMN, createSurfaceStyle, GUTTER, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const rowStyles = defineStyles(({ colors }) => ({
  row: { ...ROW, gap: 12, minHeight: 54, paddingHorizontal: 14, paddingVertical: 8 },
  content: { ...ROW, flex: 1, gap: 12 },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: 4 },
  stackedText: { alignSelf: 'stretch' },
  section: { gap: 8 },
  heading: { marginTop: 6, paddingHorizontal: 4 },
  footnote: { paddingHorizontal: 4 },
  group: { ...createSurfaceStyle(colors), overflow: 'hidden' },
  divider: { height: 1, marginLeft: 58 },
  item: { backgroundColor: colors.surface, borderColor: colors.outline, borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control },
  lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  listCell: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  listSection: { gap: 8, paddingTop: 12 },
  listHeader: { gap: 12, paddingTop: GUTTER },
  listFooter: { gap: 12, paddingTop: 12, paddingBottom: 28 },
  switchTrack: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.connector },
  switchTrackOn: { backgroundColor: colors.accent },
  switchThumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onAvatar },
}));

/** Distance that the switch thumb moves between off and on. */
export const SWITCH_TRAVEL = 18;
