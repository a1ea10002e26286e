import type { ViewStyle } from 'react-native';
import type { ColorTokens } from '../config/colorTokens';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const RADIUS = { tile: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Centers content at a readable width on tablets and in landscape. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const satisfies ViewStyle;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const satisfies ViewStyle;
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const satisfies ViewStyle;

/** Returns the fill and outline that cards, rows and inputs share. */
export function createSurfaceStyle(colors: ColorTokens, borderRadius: number = RADIUS.control): ViewStyle {
  return { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1, borderRadius };
}

/** Returns the shadow of a control that floats above content. */
export function createFloatingShadow(colors: ColorTokens): ViewStyle {
  return { boxShadow: `0 4px 14px ${colors.shadow}` };
}
