import { readFileSync } from 'node:fs';
import { serializeBackup } from '../../../src/domain/export/jsonExport';
import { parseJsonImport } from '../../../src/domain/import/parseJsonImport';
import { COLLECTION_NAMES } from '../../../src/domain/records/dataset';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import { openSession, type Session } from '../../../src/services/session';
import { createTestServices } from '../../support/createTestServices';

// The fixtures hold the same records as version 1 stored them. They never change: a new format adds its own.
const DATABASE_DUMP = readFileSync('test/fixtures/database-v1.sql', 'utf8');
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { organizations, positions, people } = JSON.parse(BACKUP_TEXT);
const EXPECTED_RECORDS = { organizations, positions, people };

async function openDump() {
  const services = createTestServices();
  await services.connection.execAsync(DATABASE_DUMP);
  return openSession(services);
}

function exportRecords({ store }: Session) {
  return JSON.parse(serializeBackup(resolveDataset(store.state.getState().dataset)));
}

describe('a version 1 database', () => {
  test('opens with every record', async () => {
    expect(exportRecords(await openDump())).toMatchObject(EXPECTED_RECORDS);
  });

  test('keeps a tombstone of each record type', async () => {
    const { dataset } = (await openDump()).store.state.getState();

    expect(COLLECTION_NAMES.map((name) => [...dataset[name].values()].filter(({ deleted }) => deleted).length)).toEqual(
      [1, 1, 1],
    );
  });

  test('keeps its sync state', async () => {
    expect((await openDump()).sync.state.getState()).toMatchObject({
      connected: true,
      lastSyncAt: Date.parse('2027-01-05T09:11:00Z'),
      overwrittenEditCount: 1,
    });
  });

  test('keeps its snapshot', async () => {
    expect(await (await openDump()).backups.readSnapshot(1)).toMatchObject({ ok: true, records: EXPECTED_RECORDS });
  });
});

test('a version 1 backup imports with every record', async () => {
  const session = await openSession(createTestServices());
  const result = parseJsonImport(BACKUP_TEXT);
  if (!result.ok) throw new Error(`parseJsonImport failed with ${result.error.code}`);

  await session.backups.applyImport(result.records);

  expect(exportRecords(session)).toMatchObject(EXPECTED_RECORDS);
});
