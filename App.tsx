import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { AppThemeProvider } from './src/context/AppThemeContext';
import { OverlayProvider } from './src/context/OverlayContext';
import { SessionContext } from './src/context/SessionContext';
import { SettingsContext } from './src/context/SettingsContext';
import { useStartup } from './src/hooks/common/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { AppServices } from './src/services/AppServices';
import { SettingsStore } from './src/services/storage/SettingsStore';

export function App({ services }: { services: AppServices }): ReactElement {
  const [settingsStore] = useState(() => new SettingsStore(services.settingsStorage, services.system));
  const startup = useStartup(services, settingsStore);
  const colorScheme = useStore(settingsStore.state, (settings) => settings.colorScheme);
  useEffect(() => services.setNativeColorScheme(colorScheme), [services, colorScheme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppThemeProvider preference={colorScheme}>
          {startup.status === 'failed' && <RecoveryScreen cause="database" onRetry={startup.retryLoading} />}
          {startup.status === 'ready' && (
            <ErrorBoundary renderFallback={(retry) => <RecoveryScreen cause="screen" onRetry={retry} />}>
              <SessionContext value={startup.session}>
                <SettingsContext value={settingsStore}>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </SettingsContext>
              </SessionContext>
            </ErrorBoundary>
          )}
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
