import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { ColorSchemePreference } from '../domain/records/settings';
import { getPaperTheme } from '../styles/libraryThemes';
import { DARK_THEME, LIGHT_THEME } from '../styles/theme';

export const AppThemeContext = createContext(LIGHT_THEME);

export function AppThemeProvider({
  preference,
  children,
}: {
  preference: ColorSchemePreference;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={getPaperTheme(theme)}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
