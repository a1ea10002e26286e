import { StyleSheet } from 'react-native';
import { CENTERED, CONTENT_COLUMN, GUTTER, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const sheetStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  keyboardArea: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  layers: { flex: 1, pointerEvents: 'box-none' },
  layer: StyleSheet.absoluteFill,
  closingLayer: { pointerEvents: 'none' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  sheetArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.pageBackground,
  },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.outline },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  titleBar: { ...ROW, gap: 12, paddingLeft: GUTTER, paddingRight: GUTTER - 2, paddingBottom: 10 },
  headerContent: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  icon: { ...CENTERED, width: 36, height: 36, borderRadius: RADIUS.pill, overflow: 'hidden' },
  scroll: { flexGrow: 0 },
  scrollContent: { gap: 10, padding: GUTTER },
}));
