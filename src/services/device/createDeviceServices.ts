import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import type { AppServices } from '../AppServices';
import { deviceContactSource } from './contactSource';
import { createDeviceFileExporter } from './fileExporter';
import { deviceFilePicker } from './filePicker';
import { deviceHaptics } from './haptics';
import { deviceLinkOpener } from './linkOpener';
import { deviceMailComposer } from './mailComposer';
import { openDeviceConnection } from './sqlite';
import { deviceSystem } from './system';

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
  };
}
