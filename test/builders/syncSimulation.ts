import fc from 'fast-check';
import { listResolvedRecords } from '../../src/domain/backup/backup';
import type { Edit } from '../../src/domain/editing/edit';
import { copyAsDraft, deleteOrganization, updateOrganization } from '../../src/domain/editing/organizationEdits';
import { deletePerson } from '../../src/domain/editing/personEdits';
import { createPosition, updatePosition } from '../../src/domain/editing/positionEdits';
import { setCollapsed } from '../../src/domain/editing/setCollapsed';
import { deletePosition, movePosition, reorderPosition } from '../../src/domain/editing/structureEdits';
import type { RemoteFile } from '../../src/services/sync/SyncProvider';
import { TestDatabase } from '../fakes/TestDatabase';
import { buildDataset, buildPerson, buildPosition, ORGANIZATION_ID } from './records';
import { listTableNames, openConnectedDevice, syncDevices, type SyncDevice } from './syncDevice';

// Runs random histories of edits and unreliable syncs on three devices with the real store and sync code.

export const HISTORY_KEY = 'simulation';

const connections = [new TestDatabase(), new TestDatabase(), new TestDatabase()];

function buildInitialDataset() {
  const people = [buildPerson(), buildPerson()];
  const positions = [buildPosition()];
  for (let index = 0; index < 8; index += 1) {
    positions.push(
      buildPosition({ parentId: positions[Math.floor(index / 2)].id, personId: people[index]?.id ?? null }),
    );
  }
  return buildDataset({ positions, people });
}

/** Returns the edits that `device` can make, by name. `choices` selects the records that they apply to. */
function createEdits({ store, getDataset }: SyncDevice, choices: readonly [number, number]) {
  const { organizations, positions, people } = listResolvedRecords(getDataset());
  const pickId = (records: readonly { id: string }[], choice: number) => records[choice % records.length]?.id ?? '';
  const applyEdit = <Input>(edit: Edit<Input>, input: Input) => store.applyEdit(edit, input, HISTORY_KEY);
  const organizationId = pickId(organizations, choices[0]);
  const positionId = pickId(positions, choices[0]);
  const parentId = pickId(positions, choices[1]);
  const personId = pickId(people, choices[1]);
  const text = `Text ${choices[1]}`;
  const newPerson = { type: 'newPerson', name: { firstName: text, lastName: '' } } as const;
  const existingPerson = { type: 'existingPerson', personId, transferMode: 'swap' } as const;
  return {
    createPosition: () =>
      applyEdit(createPosition, { organizationId: ORGANIZATION_ID, fields: { title: text, parentId } }),
    renamePosition: () => applyEdit(updatePosition, { positionId, fields: { title: text } }),
    movePosition: () => applyEdit(movePosition, { positionId, parentId }),
    reorderPosition: () => applyEdit(reorderPosition, { positionId, offset: 1 }),
    collapsePosition: () => applyEdit(setCollapsed, new Map([[positionId, true]])),
    deletePosition: () => applyEdit(deletePosition, { positionId, mode: 'moveChildrenUp' }),
    deleteSubtree: () => applyEdit(deletePosition, { positionId, mode: 'deleteSubtree' }),
    assignNewPerson: () => applyEdit(updatePosition, { positionId, assignment: newPerson }),
    assignPerson: () => applyEdit(updatePosition, { positionId, assignment: existingPerson }),
    deletePerson: () => applyEdit(deletePerson, { personId }),
    renameOrganization: () => applyEdit(updateOrganization, { organizationId, fields: { name: text } }),
    copyOrganization: () => applyEdit(copyAsDraft, { organizationId }),
    // The first organization is never deleted, so that later edits have positions to work on.
    deleteDraft: () => applyEdit(deleteOrganization, { organizationId: pickId(organizations.slice(1), choices[0]) }),
    undoEdit: () => store.revertEdit(HISTORY_KEY, 'undo'),
    redoEdit: () => store.revertEdit(HISTORY_KEY, 'redo'),
  };
}

const editArbitrary = fc.record({ editChoice: fc.nat(999), choices: fc.tuple(fc.nat(99), fc.nat(99)) });

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(connections.length - 1),
  elapsedMs: fc.constantFrom(0, 1, 1000, 60_000),
  action: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'offline', 'lostResponse', 'editDuringSync', 'uploadRace'),
  edit: editArbitrary,
});

export const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, -2000, 3_600_000, -30 * 86_400_000), {
    minLength: connections.length,
    maxLength: connections.length,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = History['steps'][number];

function applyRandomEdit(device: SyncDevice, { editChoice, choices }: Step['edit']) {
  const edits = Object.values(createEdits(device, choices));
  return edits[editChoice % edits.length]();
}

async function runStep(devices: SyncDevice[], { deviceIndex, elapsedMs, action, edit }: Step) {
  for (const { clock } of devices) clock.now += elapsedMs;
  const device = devices[deviceIndex];
  const { remote, sync } = device;
  if (action === 'edit') {
    await applyRandomEdit(device, edit);
    return;
  }
  remote.failure = action === 'offline' ? 'offline' : null;
  remote.losesUploadResponse = action === 'lostResponse';
  remote.onRequest = async (method) => {
    if (action === 'editDuringSync') await applyRandomEdit(device, edit);
    if (action === 'uploadRace' && method === 'put') await syncDevices(devices[(deviceIndex + 1) % devices.length]);
  };
  await sync.requestSync();
  remote.failure = null;
  remote.losesUploadResponse = false;
  remote.onRequest = () => undefined;
}

/** WebAssembly memory is not garbage-collected, so the runs of a property reuse the same databases. */
async function clearTables(connection: TestDatabase) {
  for (const name of await listTableNames(connection)) await connection.execAsync(`DELETE FROM ${name}`);
}

/** Returns the three devices as the history leaves them, usually with unsynced edits. */
export async function simulateHistory({ clockSkewsMs, steps }: History) {
  const dataset = buildInitialDataset();
  const versions: RemoteFile[] = [];
  const devices: SyncDevice[] = [];
  for (const [index, connection] of connections.entries()) {
    await clearTables(connection);
    const device = await openConnectedDevice({ dataset, connection, versions });
    device.clock.now += clockSkewsMs[index];
    devices.push(device);
  }
  for (const step of steps) await runStep(devices, step);
  return devices;
}

export function syncTwice(devices: SyncDevice[]) {
  return syncDevices(...devices, ...devices);
}
