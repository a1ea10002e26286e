import { copyAsDraft } from '../../../src/domain/editing/organizationEdits';
import { deletePerson, updatePerson } from '../../../src/domain/editing/personEdits';
import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { createDataset } from '../../../src/domain/records/dataset';
import { buildCompany } from '../../builders/company';
import { runEdit } from '../../builders/edits';
import { exportBackup, exportWithoutNotes, importJson, parseRecords } from '../../builders/jsonFiles';
import { buildDataset, buildPerson, buildPosition } from '../../builders/records';
import {
  connectDevice,
  openConnectedDevice,
  openDevice,
  openDevicePair,
  readLatestSnapshot,
  setTitle,
  syncDevices,
  type SyncDevice,
} from '../../builders/syncDevice';

test('an imported version with the timestamp of the local one reaches the other device', async () => {
  const { dataset, manager, mei } = buildCompany();
  const records = parseRecords(exportBackup(runEdit(dataset, deletePerson, { personId: mei.id }).dataset));
  const { first, second } = await openDevicePair(dataset);

  await first.backups.applyImport(records);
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

describe.each(['applyImport', 'applyRestore'] as const)('after %s of an export without notes', (method) => {
  const person = buildPerson({ jobNote: 'Part time', contactId: 'installation:7' });
  const position = buildPosition({ notes: 'Retires in May', personId: person.id });
  const otherPosition = buildPosition();
  const dataset = buildDataset({ positions: [position, otherPosition], people: [person] });

  /** Opens `exporter`, which holds the complete records, and `importer`, which holds its export. Neither is connected. */
  async function openDevices() {
    const exporter = await openDevice({ dataset });
    const importer = await openDevice({ versions: exporter.remote.versions });
    await importer.backups[method](parseRecords(exportWithoutNotes(dataset)));
    return { exporter, importer };
  }

  async function connectDevices(first: SyncDevice, second: SyncDevice) {
    await connectDevice(first);
    await connectDevice(second);
    await syncDevices(first);
  }

  function setNotes({ store }: SyncDevice, notes: string) {
    return store.applyEdit(updatePosition, { positionId: position.id, fields: { notes } });
  }

  function getPosition(device: SyncDevice) {
    return device.getDataset().positions.get(position.id);
  }

  test('a position that is edited before the first sync keeps its notes', async () => {
    const { exporter, importer } = await openDevices();
    await setTitle(importer, position.id, 'President');

    await connectDevices(exporter, importer);

    expect(getPosition(exporter)).toMatchObject({ title: 'President', notes: 'Retires in May' });
  });

  test('a person who is edited before the first sync keeps the job note and the contact id', async () => {
    const { exporter, importer } = await openDevices();
    await importer.store.applyEdit(updatePerson, { personId: person.id, fields: { lastName: 'Okafor' } });

    await connectDevices(exporter, importer);

    expect(exporter.getDataset().people.get(person.id)).toMatchObject({
      lastName: 'Okafor',
      jobNote: 'Part time',
      contactId: 'installation:7',
    });
  });

  test('a draft that is copied before the first sync receives the notes of its source', async () => {
    const { exporter, importer } = await openDevices();
    await importer.store.applyEdit(copyAsDraft, { organizationId: position.orgId });

    await connectDevices(exporter, importer);

    const positions = [...importer.getDataset().positions.values()];
    expect(positions.find(({ sourcePositionId }) => sourcePositionId === position.id)?.notes).toBe('Retires in May');
  });

  test('receiving the notes is not an overwritten edit', async () => {
    const { exporter, importer } = await openDevices();
    await setTitle(importer, position.id, 'President');

    await connectDevices(exporter, importer);

    expect(importer.getSyncState().overwrittenEditCount).toBe(0);
  });

  test('notes that had not been uploaded when the edit arrives are in a snapshot', async () => {
    const { exporter, importer } = await openDevices();
    await setTitle(importer, position.id, 'President');

    await connectDevices(importer, exporter);

    expect((await readLatestSnapshot(exporter)).positions).toContainEqual(position);
  });

  test('notes that are entered before the first sync win', async () => {
    const { exporter, importer } = await openDevices();
    await setNotes(importer, 'Stays on');

    await connectDevices(exporter, importer);

    expect(getPosition(exporter)?.notes).toBe('Stays on');
  });

  test('the tombstone of a person who is deleted before the first sync gets no job note', async () => {
    const { exporter, importer } = await openDevices();
    await importer.store.applyEdit(deletePerson, { personId: person.id });

    await connectDevices(exporter, importer);

    expect(exporter.getDataset().people.get(person.id)).toMatchObject({ deleted: true, jobNote: '' });
  });

  test('received notes can be cleared', async () => {
    const { exporter, importer } = await openDevices();
    await connectDevices(exporter, importer);

    await setNotes(importer, '');
    await setTitle(exporter, otherPosition.id, 'Treasurer');
    await syncDevices(exporter, importer, exporter);

    expect(getPosition(exporter)?.notes).toBe('');
  });

  test('uploaded notes can be cleared', async () => {
    const { importer } = await openDevices();
    await setNotes(importer, 'Stays on');
    const otherDevice = await openDevice({ versions: importer.remote.versions });
    await connectDevices(importer, otherDevice);

    await setNotes(importer, '');
    await setTitle(otherDevice, otherPosition.id, 'Treasurer');
    await syncDevices(otherDevice, importer, otherDevice);

    expect(getPosition(otherDevice)?.notes).toBe('');
  });
});
