import { diffDatasets } from '../../src/domain/editing/changeSet';
import { createDataset } from '../../src/domain/records/dataset';
import { openDeviceConnection } from '../../src/services/device/sqlite';
import { Database } from '../../src/services/storage/Database';
import { writeChangeSet } from '../../src/services/storage/recordRepository';
import type { SqlConnection } from '../../src/services/storage/SqlConnection';
import { createSeedRecords } from '../sample-data/seeds';

/** Writes the records of `seedName` once for each browser profile, so that edits to them survive a reload. */
async function writeSeedOnce(connection: SqlConnection, seedName: string): Promise<void> {
  const storageKey = `preview.seed.${seedName}`;
  if (localStorage.getItem(storageKey) !== null) return;
  const changeSet = diffDatasets(createDataset(), createDataset(createSeedRecords(seedName)));
  const database = await Database.open(connection);
  await database.runTransaction(() => writeChangeSet(connection, changeSet));
  localStorage.setItem(storageKey, 'written');
}

/** Opens the real database. The parameter `seed` adds sample data, and `database=broken` makes opening fail. */
export async function openPreviewConnection(parameters: URLSearchParams): Promise<SqlConnection> {
  if (parameters.get('database') === 'broken') throw new Error('Injected failure: database=broken');
  const connection = await openDeviceConnection();
  for (const seedName of parameters.getAll('seed')) await writeSeedOnce(connection, seedName);
  return connection;
}
