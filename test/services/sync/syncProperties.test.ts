import fc from 'fast-check';
import { listResolvedRecords } from '../../../src/domain/backup/backup';
import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { deletePosition } from '../../../src/domain/editing/structureEdits';
import { createDataset, type Dataset } from '../../../src/domain/records/dataset';
import { serializeContent } from '../../../src/domain/records/recordContent';
import type { Position } from '../../../src/domain/records/schemas';
import { readDataset } from '../../../src/services/storage/recordRepository';
import { getPropertyOptions } from '../../builders/arbitraries';
import { listRecordVersions } from '../../builders/datasetArbitraries';
import { getTitle, parseRemoteDataset, setTitle, syncDevices, type SyncDevice } from '../../builders/syncDevice';
import { HISTORY_KEY, historyArbitrary, simulateHistory, syncTwice } from '../../builders/syncSimulation';

const options = getPropertyOptions(40);
const TIMEOUT_PER_RUN_MS = 1500;
jest.setTimeout(options.numRuns * TIMEOUT_PER_RUN_MS);

const EXPECTED_TITLE = 'Expected title';

/** Runs `checkDevices` after each random history. `choice` is a random non-negative integer. */
function assertAfterAnyHistory(checkDevices: (devices: SyncDevice[], choice: number) => Promise<void>) {
  const property = fc.asyncProperty(historyArbitrary, fc.nat(999), async (history, choice) =>
    checkDevices(await simulateHistory(history), choice),
  );
  return fc.assert(property, options);
}

/** Picks a visible position that has a parent. A history that leaves none is skipped. */
function pickSubordinate(device: SyncDevice, choice: number) {
  const positions = listResolvedRecords(device.getDataset()).positions.filter(({ parentId }) => parentId !== null);
  fc.pre(positions.length > 0);
  return positions[choice % positions.length];
}

async function expectTitleAfterSync(devices: SyncDevice[], { id }: Position) {
  await syncTwice(devices);
  for (const device of devices) expect(getTitle(device.getDataset(), id)).toBe(EXPECTED_TITLE);
}

function listVisibleContent(dataset: Dataset) {
  return Object.values(listResolvedRecords(dataset)).flat().map(serializeContent).sort();
}

test('the database of each device equals the remote file after two rounds without edits', () =>
  assertAfterAnyHistory(async (devices) => {
    await syncTwice(devices);

    for (const { connection, remote } of devices) {
      expect(listRecordVersions(await readDataset(connection))).toEqual(listRecordVersions(parseRemoteDataset(remote)));
    }
  }));

test('an edit wins over each version that its device had seen', () =>
  assertAfterAnyHistory(async (devices, choice) => {
    const [first, second] = devices;
    await syncTwice(devices);
    const position = pickSubordinate(first, choice);
    await setTitle(first, position.id, 'Seen title');
    await syncDevices(first, second);

    await setTitle(second, position.id, EXPECTED_TITLE);

    await expectTitleAfterSync(devices, position);
  }));

test.each(['get', 'put'])('an edit survives a round whose %s request is in flight', (inFlightMethod) =>
  assertAfterAnyHistory(async (devices, choice) => {
    const [device] = devices;
    await syncTwice(devices);
    const position = pickSubordinate(device, choice);
    // A new rev forces the download, and an unsynced edit forces the upload.
    device.remote.writeFile(device.remote.versions.at(-1)!.text);
    await setTitle(device, position.id, 'Earlier title');
    device.remote.onRequest = async (method) => {
      if (method !== inFlightMethod) return;
      device.remote.onRequest = () => undefined;
      await setTitle(device, position.id, EXPECTED_TITLE);
    };

    await syncDevices(device);

    await expectTitleAfterSync(devices, position);
  }),
);

test('an automatic write loses to a user edit of the same version', () =>
  assertAfterAnyHistory(async (devices, choice) => {
    const [first, second] = devices;
    await syncTwice(devices);
    const position = pickSubordinate(first, choice);
    await setTitle(second, position.id, EXPECTED_TITLE);

    await first.store.applyEdit(deletePosition, { positionId: position.parentId!, mode: 'moveChildrenUp' });

    await expectTitleAfterSync(devices, position);
  }));

test('an undo loses to a user edit of the same version', () =>
  assertAfterAnyHistory(async (devices, choice) => {
    const [first, second] = devices;
    await syncTwice(devices);
    const position = pickSubordinate(first, choice);
    await first.store.applyEdit(updatePosition, { positionId: position.id, fields: { title: 'Undone' } }, HISTORY_KEY);
    await syncDevices(first, second);
    await setTitle(second, position.id, EXPECTED_TITLE);

    expect(await first.store.revertEdit(HISTORY_KEY, 'undo')).toMatchObject({ ok: true });

    await expectTitleAfterSync(devices, position);
  }));

test('the view of each device equals a restored revision after a sync', () =>
  assertAfterAnyHistory(async (devices, choice) => {
    const [{ backups, remote }, ...otherDevices] = devices;
    await syncDevices(...otherDevices);
    const revision = await backups.readRevision(remote.versions[choice % remote.versions.length].rev);
    if (!revision?.ok) throw new Error('Reading the revision failed');

    await backups.applyRestore(revision.records);
    await syncDevices(...devices);

    const expectedContent = listVisibleContent(createDataset(revision.records));
    for (const device of devices) expect(listVisibleContent(device.getDataset())).toEqual(expectedContent);
  }));
