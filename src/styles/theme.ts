import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName, type ColorTokens } from '../config/colorTokens';
import { memoizeByIdentity } from '../utils/memoize';

export interface Theme {
  isDark: boolean;
  colors: ColorTokens;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export type Tone = 'accent' | 'warning' | 'info' | 'draft' | 'danger' | 'neutral';

/** The color pairs of tags, icon tiles and banners. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  draft: { foreground: 'draft', background: 'draftContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
};

/** Declares a style sheet that is built once for each theme. Components read it with `useStyles`. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (theme: Theme) => Styles {
  return memoizeByIdentity((theme) => StyleSheet.create(createStyles(theme)));
}
