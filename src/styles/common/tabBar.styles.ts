import { StyleSheet } from 'react-native';
import { CENTERED, CONTENT_COLUMN } from '../metrics';
import { defineStyles } from '../theme';

/** How far the create button rises above the bar. The container includes that strip, so all of the button is tappable. */
const BUTTON_OVERHANG = 20;

export const tabBarStyles = defineStyles(({ colors }) => ({
  container: { marginTop: -BUTTON_OVERHANG, pointerEvents: 'box-none' },
  background: {
    ...StyleSheet.absoluteFill,
    top: BUTTON_OVERHANG,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  content: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  tab: { ...CENTERED, flex: 1, gap: 2, height: 60, marginTop: BUTTON_OVERHANG },
}));
