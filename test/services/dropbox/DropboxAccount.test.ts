import { inspect } from 'node:util';
import { DEFAULT_ACCOUNT_ID } from '../../../dev/fakes/dropbox/FakeDropbox';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../../dev/fakes/dropbox/oauthRoutes';
import { serializeBackup } from '../../../src/domain/export/jsonExport';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import { createDropboxClient, createSignedInClient } from '../../builders/dropbox';
import { buildDataset } from '../../builders/records';
import { listTableNames, openConnectedDevice } from '../../builders/syncDevice';

beforeEach(() => jest.useFakeTimers());

test('signIn resolves with the account id', async () => {
  expect(await createDropboxClient().account.signIn()).toBe(DEFAULT_ACCOUNT_ID);
});

test('a declined sign-in stores no token', async () => {
  const { account, dropbox, tokenStorage } = createDropboxClient();
  dropbox.signedInAccountId = null;

  expect(await account.signIn()).toBeNull();
  expect(tokenStorage.values.size).toBe(0);
});

test('an expired access token is refreshed each time', async () => {
  const { remote } = await createSignedInClient();
  jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS);
  const rev = await remote.put('text', null);
  jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS);

  expect(await remote.get()).toEqual({ text: 'text', rev });
});

test('a network failure during a refresh keeps the user signed in', async () => {
  const { remote, handleRequest } = await createSignedInClient();
  jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS);
  handleRequest
    .mockResolvedValueOnce(new Response('', { status: 401 }))
    .mockRejectedValueOnce(new Error('fetch failed'));
  await expect(remote.get()).rejects.toMatchObject({ code: 'offline' });

  expect(await remote.get()).toBeNull();
});

test('revoked access is unauthorized', async () => {
  const { remote, dropbox } = await createSignedInClient();
  dropbox.state.grants = [];

  await expect(remote.get()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a 401 that a refresh does not fix is unauthorized', async () => {
  const { remote, dropbox } = await createSignedInClient();
  dropbox.state.grants[0].scopes = [];

  await expect(remote.get()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('without stored tokens no request is sent', async () => {
  const { remote, handleRequest } = createDropboxClient();

  await expect(remote.get()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('disconnecting revokes and deletes the tokens, even after the access token has expired', async () => {
  const client = createDropboxClient();
  const { sync } = await openConnectedDevice({ provider: client });
  jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS);

  await sync.disconnect();

  expect(client.dropbox.state.grants).toEqual([]);
  expect(client.tokenStorage.values.size).toBe(0);
});

test('no token reaches SQLite, the settings, an export, the remote file or the log', async () => {
  const client = createDropboxClient();
  const { sync, services, connection, getDataset } = await openConnectedDevice({
    dataset: buildDataset(),
    provider: client,
  });
  client.handleRequest.mockImplementationOnce(
    async ({ headers }) => new Response(`Malformed header: ${headers.get('Authorization')}`, { status: 400 }),
  );

  await sync.requestSync();

  const tableNames = await listTableNames(connection);
  const outputs = {
    tables: await Promise.all(tableNames.map((name) => connection.getAllAsync(`SELECT * FROM ${name}`, []))),
    settings: services.settingsStorage.values,
    backup: serializeBackup(resolveDataset(getDataset())),
    remoteFiles: client.dropbox.state.files,
    log: jest.mocked(services.system.logError).mock.calls,
  };
  const tokenPattern = new RegExp([...client.tokenStorage.values.values()].join('|'));
  expect(outputs.log).toHaveLength(1);
  expect(inspect(outputs, { depth: null, maxStringLength: null })).not.toMatch(tokenPattern);
});
