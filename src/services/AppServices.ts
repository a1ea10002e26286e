import type { ColorSchemePreference } from '../domain/records/settings';
import type { ContactSource } from './device/contactSource';
import type { DeviceEvents } from './device/deviceEvents';
import type { FileExporter } from './device/fileExporter';
import type { FilePicker } from './device/filePicker';
import type { Haptics } from './device/haptics';
import type { LinkOpener } from './device/linkOpener';
import type { MailComposer } from './device/mailComposer';
import type { KeyValueStorage } from './storage/SettingsStore';
import type { SqlConnection } from './storage/SqlConnection';
import type { SyncProvider } from './sync/SyncProvider';
import type { SystemServices } from './SystemServices';

/** Everything outside the JavaScript process. Each entry point passes its own implementations to `App`. */
export interface AppServices {
  system: SystemServices;
  openConnection: () => Promise<SqlConnection>;
  settingsStorage: KeyValueStorage;
  /** Makes native controls, such as pickers and the share sheet, follow the app's theme. */
  setNativeColorScheme: (preference: ColorSchemePreference) => void;
  haptics: Haptics;
  linkOpener: LinkOpener;
  contactSource: ContactSource;
  filePicker: FilePicker;
  fileExporter: FileExporter;
  mailComposer: MailComposer;
  deviceEvents: DeviceEvents;
  /** `null` in a build without a Dropbox app key. */
  syncProvider: SyncProvider | null;
}
