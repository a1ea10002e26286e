import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { memoizeByIdentity } from '../utils/memoize';
import type { Theme } from './theme';
import { FONT_FAMILIES } from './typography';

export const getPaperTheme = memoizeByIdentity(({ isDark, colors }: Theme): MD3Theme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      background: colors.pageBackground,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.onSurface,
      onSurfaceVariant: colors.onSurfaceVariant,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.danger,
      backdrop: `${colors.scrim}80`,
    },
  };
});

export const getNavigationTheme = memoizeByIdentity(({ isDark, colors }: Theme): NavigationTheme => ({
  ...(isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.accent,
    background: colors.pageBackground,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outline,
    notification: colors.danger,
  },
}));
