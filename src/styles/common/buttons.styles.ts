import { StyleSheet } from 'react-native';
import {
  CENTERED,
  CONTROL_HEIGHT,
  createFloatingShadow,
  createSurfaceStyle,
  MIN_TOUCH_SIZE,
  RADIUS,
  ROW,
} from '../metrics';
import { defineStyles } from '../theme';

export const buttonStyles = defineStyles(({ colors }) => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  gradient: StyleSheet.absoluteFill,
  button: {
    ...ROW,
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: createSurfaceStyle(colors),
  danger: { ...createSurfaceStyle(colors), backgroundColor: colors.dangerContainer, borderColor: colors.danger },
  label: { flexShrink: 1, textAlign: 'center' },
  buttonRow: { flexDirection: 'row', gap: 12 },
  touchTarget: { ...CENTERED, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  round: {
    ...CENTERED,
    ...createSurfaceStyle(colors, RADIUS.pill),
    width: 40,
    height: 40,
    backgroundColor: colors.pageBackground,
  },
  createShadow: { ...createFloatingShadow(colors), borderRadius: RADIUS.pill },
  create: { ...CENTERED, width: 56, height: 56, borderRadius: RADIUS.pill, overflow: 'hidden' },
  chip: { ...ROW, ...createSurfaceStyle(colors, RADIUS.pill), gap: 4, minHeight: 34, paddingHorizontal: 12 },
  chipSelected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
