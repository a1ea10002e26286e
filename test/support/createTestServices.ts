import { FakeContactSource } from '../../dev/fakes/FakeContactSource';
import type { AppServices } from '../../src/services/AppServices';
import { createTestSystem } from '../builders/store';
import { FakeFileExporter } from '../fakes/FakeFileExporter';
import { FakeFilePicker } from '../fakes/FakeFilePicker';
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
  } satisfies AppServices;
  return { ...services, connection };
}
