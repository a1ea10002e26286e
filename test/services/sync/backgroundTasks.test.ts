import { startBackgroundTasks } from '../../../src/services/session';
import { readDataset } from '../../../src/services/storage/recordRepository';
import { EDIT_DEBOUNCE_MS, RETRY_DELAY_MS } from '../../../src/services/sync/startSyncScheduler';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../../builders/records';
import { openConnectedDevice, openDevice, setTitle, type SyncDevice } from '../../builders/syncDevice';

const director = buildPosition();
const dataset = buildDataset({ positions: [director] });

beforeEach(() => jest.useFakeTimers());

async function startTasks(device: SyncDevice) {
  const stopTasks = startBackgroundTasks(device);
  await jest.advanceTimersByTimeAsync(0);
  return stopTasks;
}

/** Returns a connected device whose initial round has ended and has been cleared from `remote.requests`. */
async function startConnectedDevice() {
  const device = await openConnectedDevice({ dataset });
  const stopTasks = await startTasks(device);
  device.remote.requests.length = 0;
  return { ...device, deviceEvents: device.services.deviceEvents, stopTasks };
}

test('an edit from the previous launch is uploaded at start', async () => {
  const device = await openConnectedDevice({ dataset });
  await setTitle(device, director.id, 'Chair');

  await startTasks(device);

  expect(device.remote.versions).toHaveLength(2);
});

test('a series of edits is uploaded once, after the last one', async () => {
  const device = await startConnectedDevice();
  await setTitle(device, director.id, 'Chair');
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
  await setTitle(device, director.id, 'President');

  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

  expect(device.remote.requests).toEqual(['getLatestRev', 'put']);
});

test('a return to the foreground starts a round', async () => {
  const { remote, deviceEvents } = await startConnectedDevice();

  deviceEvents.emitForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(remote.requests).toHaveLength(1);
});

test('only the transition to online starts a round', async () => {
  const { remote, deviceEvents } = await startConnectedDevice();

  for (const isOnline of [false, true, true]) {
    deviceEvents.emitNetworkState(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(remote.requests).toHaveLength(1);
});

test.each([
  ['offline', 1],
  ['unauthorized', 0],
] as const)('the error %s causes %i retries within the retry delay', async (failure, retryCount) => {
  const { sync, remote } = await startConnectedDevice();
  remote.failure = failure;
  await sync.requestSync();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(remote.requests).toHaveLength(1 + retryCount);
});

test('nothing starts a round after the tasks are stopped', async () => {
  const device = await startConnectedDevice();
  await setTitle(device, director.id, 'Chair');

  device.stopTasks();
  await setTitle(device, director.id, 'President');
  device.deviceEvents.emitForeground();
  device.deviceEvents.emitNetworkState(true);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(device.remote.requests).toEqual([]);
});

test('tokens from an earlier installation are deleted at start', async () => {
  const device = await openDevice();
  device.account.hasTokens = true;

  await startTasks(device);

  expect(device.account.hasTokens).toBe(false);
});

test('the tokens of a connection are kept at start', async () => {
  const { account } = await startConnectedDevice();

  expect(account.hasTokens).toBe(true);
});

test('the positions of an organization deleted over 90 days ago are purged at start', async () => {
  const organizations = [buildOrganization({ id: ORGANIZATION_ID, deleted: true, updatedAt: '2026-10-01T00:00:00Z' })];
  const device = await openDevice({ dataset: buildDataset({ organizations, positions: [director] }) });

  await startTasks(device);

  expect(await readDataset(device.connection)).toEqual(buildDataset({ organizations }));
});
