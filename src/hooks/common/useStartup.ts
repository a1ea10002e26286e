import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { AppServices } from '../../services/AppServices';
import { openSession, startBackgroundTasks, type Session } from '../../services/session';
import type { SettingsStore } from '../../services/storage/SettingsStore';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

type Startup =
  { status: 'loading' } | { status: 'failed'; retryLoading: () => void } | { status: 'ready'; session: Session };

const LOADING: Startup = { status: 'loading' };

/** Loads the fonts, the settings and the database behind the splash screen, then starts sync and snapshots. */
export function useStartup(services: AppServices, settingsStore: SettingsStore): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState(LOADING);

  useEffect(() => {
    async function loadSession(): Promise<void> {
      try {
        const [session] = await Promise.all([openSession(services), settingsStore.load()]);
        setStartup({ status: 'ready', session });
      } catch (error) {
        services.system.logError('Opening the database failed', error);
        setStartup({ status: 'failed', retryLoading });
      }
    }
    function retryLoading(): void {
      setStartup(LOADING);
      void loadSession();
    }
    void loadSession();
  }, [services, settingsStore]);

  useEffect(() => (startup.status === 'ready' ? startBackgroundTasks(startup.session) : undefined), [startup]);

  // After a font error the app continues with the system font.
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && fontError === null);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return isLoading ? LOADING : startup;
}
