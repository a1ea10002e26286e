import { updatePosition } from '../../src/domain/editing/positionEdits';
import { createDataset, type Dataset } from '../../src/domain/records/dataset';
import { parseDocument } from '../../src/domain/records/document';
import { openSession } from '../../src/services/session';
import type { RemoteFile, SyncProvider } from '../../src/services/sync/SyncProvider';
import { FakeSyncAccount } from '../fakes/FakeSyncAccount';
import { FakeSyncRemote } from '../fakes/FakeSyncRemote';
import { TestDatabase } from '../fakes/TestDatabase';
import { createTestServices } from '../support/createTestServices';
import { NOW } from './edits';
import { createTestSystem, openTestStore } from './store';

interface DeviceOptions {
  dataset?: Dataset;
  connection?: TestDatabase;
  /** The remote file, which devices share by passing the same array. */
  versions?: RemoteFile[];
  /** Replaces the in-memory `remote` and `account`. */
  provider?: SyncProvider;
}

export type SyncDevice = Awaited<ReturnType<typeof openDevice>>;

/** Opens the real session of one phone, without screens and without the scheduler. */
export async function openDevice(options: DeviceOptions = {}) {
  const { dataset = createDataset(), connection = new TestDatabase(), versions, provider } = options;
  await openTestStore({ dataset, connection });
  const clock = { now: NOW };
  const remote = new FakeSyncRemote(versions);
  const account = new FakeSyncAccount();
  const services = {
    ...createTestServices(connection),
    system: { ...createTestSystem(), getTime: () => clock.now },
    syncProvider: provider ?? { account, remote },
  };
  const session = await openSession(services);
  return {
    ...session,
    services,
    connection,
    clock,
    remote,
    account,
    getDataset: () => session.store.state.getState().dataset,
    getSyncState: () => session.sync.state.getState(),
  };
}

/** Signs in and waits for the first round. */
export async function connectDevice({ sync }: SyncDevice) {
  await sync.connect();
  await sync.requestSync();
}

export async function openConnectedDevice(options: DeviceOptions = {}) {
  const device = await openDevice(options);
  await connectDevice(device);
  return device;
}

/** Opens two connected devices that both hold `dataset`. The clock of `second` is one minute ahead. */
export async function openDevicePair(dataset: Dataset) {
  const first = await openConnectedDevice({ dataset });
  const second = await openConnectedDevice({ versions: first.remote.versions });
  second.clock.now += 60_000;
  return { first, second };
}

/** Runs one round on each of `devices`, in order. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const { sync } of devices) await sync.requestSync();
}

/** Waits for the rounds and snapshots that no caller awaits. With the fakes, they consist of microtasks only. */
export function waitForQueuedWork() {
  return new Promise(setImmediate);
}

export function setTitle({ store }: SyncDevice, positionId: string, title: string) {
  return store.applyEdit(updatePosition, { positionId, fields: { title } });
}

export function getTitle(dataset: Dataset, positionId: string) {
  return dataset.positions.get(positionId)?.title;
}

export function parseRemoteDataset({ versions }: FakeSyncRemote) {
  const result = parseDocument(versions.at(-1)?.text ?? '');
  if (!result.ok) throw new Error(`Parsing the remote file failed with ${result.error.code}`);
  return result.dataset;
}

/** Reads the records of the newest snapshot. */
export async function readLatestSnapshot({ backups }: SyncDevice) {
  const [snapshot] = await backups.listSnapshots();
  const result = snapshot && (await backups.readSnapshot(snapshot.id));
  if (!result?.ok) throw new Error('Found no readable snapshot');
  return result.records;
}

export async function listTableNames(connection: TestDatabase) {
  const rows = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  return rows.map(({ name }) => name);
}
