import { FakeContactSource } from '../../dev/fakes/FakeContactSource';
import type { AppServices } from '../../src/services/AppServices';
import { createTestSystem } from '../builders/store';
import { FakeDeviceEvents } from '../fakes/FakeDeviceEvents';
import { FakeFileExporter } from '../fakes/FakeFileExporter';
import { FakeFilePicker } from '../fakes/FakeFilePicker';
import { FakeSyncAccount } from '../fakes/FakeSyncAccount';
import { FakeSyncRemote } from '../fakes/FakeSyncRemote';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { TestDatabase } from '../fakes/TestDatabase';

export function createTestServices(connection = new TestDatabase()) {
  const services = {
    system: createTestSystem(),
    openConnection: async () => connection,
    settingsStorage: new MemoryStorage(),
    setNativeColorScheme: jest.fn(),
    haptics: { playFeedback: jest.fn() },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    contactSource: new FakeContactSource(),
    filePicker: new FakeFilePicker(),
    fileExporter: new FakeFileExporter(),
    mailComposer: { composeMail: jest.fn().mockResolvedValue(true) },
    deviceEvents: new FakeDeviceEvents(),
    syncProvider: { account: new FakeSyncAccount(), remote: new FakeSyncRemote() },
  } satisfies AppServices;
  return { ...services, connection };
}
