import { StyleSheet } from 'react-native';
import { CENTERED, createSurfaceStyle, MIN_TOUCH_SIZE, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';
import { FONT_FAMILIES } from '../typography';

export const fieldStyles = defineStyles(({ colors }) => ({
  field: {
    ...createSurfaceStyle(colors),
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 7,
    justifyContent: 'center',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The field's border shows focus, so the input has no outline of its own.
  input: {
    minHeight: 24,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 120, paddingTop: 3, textAlignVertical: 'top' },
  error: { marginTop: 4, paddingHorizontal: 4 },
  select: { ...ROW, gap: 8 },
  selectText: { flex: 1, gap: 1 },
  searchBar: { ...ROW, gap: 8 },
  search: {
    ...ROW,
    ...createSurfaceStyle(colors),
    flex: 1,
    gap: 8,
    paddingLeft: 12,
    backgroundColor: colors.pageBackground,
  },
  searchInput: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  clearButton: { ...CENTERED, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  // TalkBack skips a view whose opacity is exactly 0.
  pickerOverlay: { ...StyleSheet.absoluteFill, opacity: 0.002 },
  pickerOverlayControl: { width: '100%', height: '100%' },
  wheelItem: { fontSize: 17, color: colors.onSurface },
  segments: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segmentFace: { ...CENTERED, flexGrow: 1, paddingHorizontal: 4, borderRadius: RADIUS.control - 2 },
  segmentSelected: { backgroundColor: colors.accent },
}));
