import { deletePerson } from '../../../src/domain/editing/personEdits';
import { importRecords } from '../../../src/domain/import/importRecords';
import { createDataset } from '../../../src/domain/records/dataset';
import { buildCompany } from '../../builders/company';
import { runEdit } from '../../builders/edits';
import { exportBackup, exportWithoutNotes, importJson, parseRecords } from '../../builders/jsonFiles';
import { buildDataset, buildPosition } from '../../builders/records';
import { openConnectedDevice, openDevicePair, syncDevices } from '../../builders/syncDevice';

test('an imported version with the timestamp of the local one reaches the other device', async () => {
  const { dataset, manager, mei } = buildCompany();
  const records = parseRecords(exportBackup(runEdit(dataset, deletePerson, { personId: mei.id }).dataset));
  const { first, second } = await openDevicePair(dataset);

  await first.backups.applyImport((current, { now }) => importRecords(current, records, now));
  await syncDevices(first, second);

  expect(second.getDataset().positions.get(manager.id)?.personId).toBeNull();
});

describe('a device that imports an export without notes and then connects', () => {
  const dataset = buildDataset({ positions: [buildPosition({ notes: 'Retires in May' })] });

  async function connectAfterImport() {
    const { remote } = await openConnectedDevice({ dataset });
    const importedDataset = importJson(createDataset(), exportWithoutNotes(dataset));
    return openConnectedDevice({ dataset: importedDataset, versions: remote.versions });
  }

  test('receives the complete records', async () => {
    expect((await connectAfterImport()).getDataset()).toEqual(dataset);
  });

  test('reports no overwritten edit', async () => {
    expect((await connectAfterImport()).getSyncState().overwrittenEditCount).toBe(0);
  });
});
