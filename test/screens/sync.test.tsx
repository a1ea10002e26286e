import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createOrganization, updateOrganization } from '../../src/domain/editing/organizationEdits';
import { listRecords } from '../../src/domain/records/dataset';
import { serializeDocument } from '../../src/domain/records/document';
import { SyncError } from '../../src/services/sync/SyncError';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../builders/records';
import { parseRemoteDataset } from '../builders/syncDevice';
import { advanceTime, fillField, pressButton, renderApp } from '../support/app';
import { createTestServices } from '../support/createTestServices';
import { renderConnectedApp } from '../support/sync';

const dataset = buildDataset({ positions: [buildPosition({ title: 'Director' })] });
const otherDocument = serializeDocument(
  listRecords(buildDataset({ organizations: [buildOrganization({ name: 'Other' })] })),
);

async function renameOrganization(name: string) {
  await pressButton('More, Acme');
  await pressButton('Rename or change kind');
  await fillField('Name', name);
  await pressButton('Save');
}

async function openRestoreScreen() {
  await pressButton('Settings');
  await pressButton('Restore from backup');
}

async function listStoredNames({ readStoredData }: Awaited<ReturnType<typeof renderApp>>) {
  return Array.from((await readStoredData()).organizations.values(), ({ name }) => name);
}

describe('sync', () => {
  test('without a connection, the header says that the data is on this phone', async () => {
    await renderApp();

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  test('after connecting, the header shows the time of the sync', async () => {
    await renderConnectedApp(dataset);

    await pressButton('Back');

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  test('a build without an app key says that sync is unavailable', async () => {
    render(<App services={{ ...createTestServices(), syncProvider: null }} />);
    await advanceTime();

    await pressButton('Settings');

    expect(screen.getByText(/^Sync is unavailable/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Connect')).not.toBeOnTheScreen();
  });

  test('connecting while offline shows a message', async () => {
    const { services } = await renderApp();
    services.syncProvider.account.signIn = () => Promise.reject(new SyncError('offline', 'Injected failure'));
    await pressButton('Settings');

    await pressButton('Connect');

    expect(screen.getByText(/^Couldn't reach Dropbox/)).toBeOnTheScreen();
  });

  test('Reconnect resumes sync after an authentication failure', async () => {
    const { remote } = await renderConnectedApp(dataset);
    remote.failure = 'unauthorized';
    await pressButton('Sync now');
    remote.failure = null;

    await pressButton('Reconnect');

    expect(screen.queryByText(/signed you out/)).not.toBeOnTheScreen();
    expect(screen.getByText(/^Synced today/)).toBeOnTheScreen();
  });

  test('Disconnect signs out after a confirmation', async () => {
    const { account } = await renderConnectedApp(dataset);

    await pressButton('Disconnect');
    await pressButton('Disconnect Dropbox');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(account.hasTokens).toBe(false);
  });

  test('a damaged remote file is replaced only after a confirmation', async () => {
    const { remote } = await renderConnectedApp(dataset);
    remote.writeFile('damaged');
    await pressButton('Sync now');
    await pressButton('Replace');
    await pressButton('Cancel');
    expect(remote.versions.at(-1)?.text).toBe('damaged');

    await pressButton('Replace');
    await pressButton('Replace file');

    expect(parseRemoteDataset(remote)).toEqual(dataset);
  });

  test('a different account is combined when the user chooses so', async () => {
    const app = await renderConnectedApp(dataset);
    await pressButton('Disconnect');
    await pressButton('Disconnect Dropbox');
    app.account.nextAccountId = 'account-2';
    app.remote.writeFile(otherDocument);
    await pressButton('Connect');

    await pressButton('Decide');
    await pressButton('Combine');

    expect(await listStoredNames(app)).toEqual(['Acme', 'Other']);
  });
});

describe('an overwritten edit', () => {
  async function reviewOverwrittenEdit() {
    const app = await renderConnectedApp(dataset);
    await pressButton('Back');
    await renameOrganization('Mine');
    await app.otherDevice.store.applyEdit(updateOrganization, {
      organizationId: ORGANIZATION_ID,
      fields: { name: 'Theirs' },
    });
    await app.receiveRemoteEdits();
    await pressButton('Review');
    return app;
  }

  test('the notice leads to the snapshot that holds it', async () => {
    const app = await reviewOverwrittenEdit();

    await pressButton(/Before a sync/);
    await pressButton('Restore');

    expect(await listStoredNames(app)).toEqual(['Mine']);
  });

  test('the notice can be dismissed', async () => {
    await reviewOverwrittenEdit();

    await pressButton('Dismiss');

    expect(screen.queryByText(/Your version is in/)).not.toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function chooseBackupFile(text: string) {
    const app = await renderApp(dataset);
    app.services.filePicker.setNextFile('backup.json', text);
    await openRestoreScreen();
    await pressButton(/^Choose a backup file/);
    return app;
  }

  test('the daily snapshot reverts an edit without Dropbox', async () => {
    const app = await renderApp(dataset);
    await renameOrganization('Mistake');
    await openRestoreScreen();

    await pressButton(/Before the day's edits/);
    await pressButton('Restore');

    expect(await listStoredNames(app)).toEqual(['Acme']);
  });

  test('a restored Dropbox revision reaches the other device', async () => {
    const { otherDevice, receiveRemoteEdits } = await renderConnectedApp(dataset);
    await otherDevice.store.applyEdit(createOrganization, { name: 'Mistake', kind: 'standard' });
    await receiveRemoteEdits();
    await pressButton('Restore from backup');

    await pressButton(/Earlier version/);
    await pressButton('Restore');
    await otherDevice.sync.requestSync();

    expect(listRecords(otherDevice.getDataset()).organizations).toMatchObject([
      { name: 'Acme', deleted: false },
      { name: 'Mistake', deleted: true },
    ]);
  });

  test('a restore adds its revision to the list', async () => {
    const { services } = await renderConnectedApp(dataset);
    services.filePicker.setNextFile('backup.json', otherDocument);
    await pressButton('Restore from backup');
    await pressButton(/^Choose a backup file/);

    await pressButton('Restore');

    expect(screen.getByLabelText(/Earlier version/)).toBeOnTheScreen();
  });

  test('Retry lists the revisions after a failure', async () => {
    const { remote } = await renderConnectedApp(dataset);
    remote.failure = 'offline';
    await pressButton('Restore from backup');
    remote.failure = null;

    await pressButton('Retry');

    expect(screen.getByLabelText(/Latest version/)).toBeOnTheScreen();
  });

  test('the preview of a file counts what will be removed, and changes nothing', async () => {
    const app = await chooseBackupFile(otherDocument);

    expect(screen.getByText('1 organization and 1 position')).toBeOnTheScreen();
    expect(await listStoredNames(app)).toEqual(['Acme']);
  });

  test('a file replaces the records after the confirmation', async () => {
    const app = await chooseBackupFile(otherDocument);

    await pressButton('Restore');

    expect(await listStoredNames(app)).toEqual(['Other']);
  });

  test('a file from a newer version is refused with the reason', async () => {
    await chooseBackupFile('{"schemaVersion":2}');

    expect(screen.getByText(/made by a newer version/)).toBeOnTheScreen();
  });

  test('a failed write shows a message and keeps the preview open', async () => {
    const { services } = await chooseBackupFile(otherDocument);
    services.connection.shouldFail = (sql) => sql === 'COMMIT';

    await pressButton('Restore');

    expect(screen.getByText(/Couldn't save, so nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByText('Will be removed')).toBeOnTheScreen();
  });
});
