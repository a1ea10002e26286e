import { diffDatasets } from '../../src/domain/editing/changeSet';
import { createDataset } from '../../src/domain/records/dataset';
import { Database } from '../../src/services/storage/Database';
import { writeChangeSet } from '../../src/services/storage/recordRepository';
import { DatasetStore } from '../../src/services/store/DatasetStore';
import type { SystemServices } from '../../src/services/SystemServices';
import { TestDatabase } from '../fakes/TestDatabase';
import { NOW } from './edits';
import { createTestId } from './records';

export function createTestSystem(): SystemServices {
  return { getTime: () => NOW, createId: createTestId, logError: jest.fn() };
}

/** Writes `dataset` to `connection` and loads a store from it. */
export async function openTestStore({
  dataset = createDataset(),
  connection = new TestDatabase(),
  system = createTestSystem(),
} = {}) {
  const database = await Database.open(connection);
  await writeChangeSet(connection, diffDatasets(createDataset(), dataset));
  return { store: await DatasetStore.load(database, system), database, connection };
}
