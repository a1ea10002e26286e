import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';
import type { AppServices } from '../AppServices';
import { createDropboxProvider } from '../dropbox/createDropboxProvider';
import type { SyncProvider } from '../sync/SyncProvider';
import { deviceContactSource } from './contactSource';
import { deviceEvents } from './deviceEvents';
import { requestDropboxAuthorization } from './dropboxAuthorization';
import { createDeviceFileExporter } from './fileExporter';
import { deviceFilePicker } from './filePicker';
import { deviceHaptics } from './haptics';
import { deviceLinkOpener } from './linkOpener';
import { deviceMailComposer } from './mailComposer';
import { openDeviceConnection } from './sqlite';
import { deviceSystem } from './system';

function createDeviceSyncProvider(): SyncProvider | null {
  const appKey = process.env.EXPO_PUBLIC_DROPBOX_APP_KEY;
  if (!appKey) return null;
  return createDropboxProvider({
    appKey,
    fetch,
    tokenStorage: SecureStore,
    requestAuthorization: requestDropboxAuthorization,
  });
}

export function createDeviceServices(): AppServices {
  return {
    system: deviceSystem,
    openConnection: openDeviceConnection,
    settingsStorage: AsyncStorage,
    setNativeColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    contactSource: deviceContactSource,
    filePicker: deviceFilePicker,
    fileExporter: createDeviceFileExporter(),
    mailComposer: deviceMailComposer,
    deviceEvents,
    syncProvider: createDeviceSyncProvider(),
  };
}
