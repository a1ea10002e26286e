import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../../src/services/AppServices';
import { deviceEvents } from '../../src/services/device/deviceEvents';
import { deviceSystem } from '../../src/services/device/system';
import { browserFileExporter } from '../fakes/browserFileExporter';
import { browserFilePicker } from '../fakes/browserFilePicker';
import { browserLinkOpener } from '../fakes/browserLinkOpener';
import { browserMailComposer } from '../fakes/browserMailComposer';
import { createPreviewContactSource } from '../fakes/previewContactSource';
import { createPreviewSyncProvider } from './createPreviewSyncProvider';
import { openPreviewConnection } from './openPreviewConnection';

/** Returns real SQLite and AsyncStorage, and fakes for what a browser lacks. `parameters` selects their states. */
export function createPreviewServices(parameters: URLSearchParams): AppServices {
  return {
    system: deviceSystem,
    openConnection: () => openPreviewConnection(parameters),
    settingsStorage: AsyncStorage,
    setNativeColorScheme: (preference) => {
      document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
    haptics: { playFeedback: () => undefined },
    linkOpener: browserLinkOpener,
    contactSource: createPreviewContactSource(parameters.get('contacts')),
    filePicker: browserFilePicker,
    fileExporter: browserFileExporter,
    mailComposer: browserMailComposer,
    deviceEvents,
    syncProvider: createPreviewSyncProvider(parameters.get('dropbox')),
  };
}
