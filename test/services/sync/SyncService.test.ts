import { createDataset, listRecords } from '../../../src/domain/records/dataset';
import { serializeDocument } from '../../../src/domain/records/document';
import { SyncError } from '../../../src/services/sync/SyncError';
import { NOW } from '../../builders/edits';
import { buildDataset, buildOrganization } from '../../builders/records';
import { connectDevice, openConnectedDevice, openDevice, parseRemoteDataset } from '../../builders/syncDevice';

const dataset = buildDataset();

test('the connection and lastSyncAt survive a restart', async () => {
  const { connection } = await openConnectedDevice();

  const restarted = await openDevice({ connection });

  expect(restarted.getSyncState()).toMatchObject({ connected: true, status: 'idle', lastSyncAt: NOW });
});

test('a declined sign-in sends no request', async () => {
  const device = await openDevice();
  device.account.nextAccountId = null;

  await connectDevice(device);

  expect(device.getSyncState().connected).toBe(false);
  expect(device.remote.requests).toEqual([]);
});

test('a sign-in that cannot be stored deletes its tokens', async () => {
  const { sync, account, connection } = await openDevice();
  connection.shouldFail = (sql) => sql === 'COMMIT';

  await expect(sync.connect()).rejects.toThrow('Injected failure');

  expect(account.hasTokens).toBe(false);
});

test.each([
  ['offline', 'idle'],
  ['unauthorized', 'error'],
  ['storageFull', 'error'],
] as const)('the error %s gives status %s and keeps lastSyncAt', async (lastError, status) => {
  const device = await openConnectedDevice();
  device.remote.failure = lastError;
  device.clock.now += 1000;

  await device.sync.requestSync();

  expect(device.getSyncState()).toMatchObject({ status, lastError, lastSyncAt: NOW });
});

test('requests during a round share one following round', async () => {
  const { sync, remote } = await openConnectedDevice();
  remote.requests.length = 0;
  const followingRounds: Promise<void>[] = [];
  remote.onRequest = () => {
    remote.onRequest = () => undefined;
    followingRounds.push(sync.requestSync(), sync.requestSync(), sync.requestSync());
    return undefined;
  };

  await sync.requestSync();
  await Promise.all(followingRounds);

  expect(remote.requests).toHaveLength(2);
});

test('disconnecting keeps the local records', async () => {
  const { sync, connection } = await openConnectedDevice({ dataset });

  await sync.disconnect();

  const restarted = await openDevice({ connection });
  expect(restarted.getSyncState().connected).toBe(false);
  expect(restarted.getDataset()).toEqual(dataset);
});

test('disconnecting deletes the tokens even if they cannot be revoked', async () => {
  const { sync, account } = await openConnectedDevice();
  account.revokeTokens = () => Promise.reject(new SyncError('offline', 'Injected failure'));

  await sync.disconnect();

  expect(account.hasTokens).toBe(false);
});

describe('connecting again', () => {
  const otherDataset = buildDataset({ organizations: [buildOrganization({ name: 'Other' })] });

  async function reconnectDevice(accountId: string, remoteDataset = otherDataset) {
    const device = await openConnectedDevice({ dataset });
    await device.sync.disconnect();
    device.account.nextAccountId = accountId;
    device.remote.writeFile(serializeDocument(listRecords(remoteDataset)));
    await connectDevice(device);
    return device;
  }

  test('the same account is merged without a question', async () => {
    const device = await reconnectDevice('account-1');

    expect(device.getDataset().organizations.size).toBe(2);
  });

  test('a different account with records changes neither side', async () => {
    const device = await reconnectDevice('account-2');

    expect(device.getSyncState()).toMatchObject({ status: 'conflict', lastError: 'differentAccount' });
    expect(device.getDataset()).toEqual(dataset);
    expect(parseRemoteDataset(device.remote)).toEqual(otherDataset);
  });

  test('a different account is merged after confirmation', async () => {
    const { sync, remote } = await reconnectDevice('account-2');

    await sync.resolveConflict('differentAccount');

    expect(parseRemoteDataset(remote).organizations.size).toBe(2);
  });

  test('a different account without records receives the local ones', async () => {
    const { remote } = await reconnectDevice('account-2', createDataset());

    expect(parseRemoteDataset(remote)).toEqual(dataset);
  });
});
