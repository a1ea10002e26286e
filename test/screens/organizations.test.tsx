import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { buildDataset, buildOrganization, buildPerson, buildPosition, ORGANIZATION_ID } from '../builders/records';
import { fillField, pressButton, pressControl, renderApp } from '../support/app';

async function openOrganizationForm() {
  await pressButton('More, Acme');
  await pressButton('Rename or change kind');
}

async function deleteOrganization() {
  await pressButton('More, Acme');
  await pressButton('Delete organization');
  await pressButton('Delete');
}

afterEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
});

test('a card shows the kind, the counts and the last-edited date', async () => {
  const person = buildPerson();
  const positions = [buildPosition({ personId: person.id }), buildPosition({ updatedAt: '2027-01-07T12:00:00.000Z' })];

  await renderApp(buildDataset({ positions, people: [person] }));

  expect(screen.getByLabelText('Open Acme, Standard, 2 positions, 1 open, Edited yesterday')).toBeOnTheScreen();
});

test('a created organization is listed after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Create organization');
  await fillField('Name', '  Spring plan ');
  await pressControl('radio', /^Draft/);
  await pressButton('Create');

  await restartApp();

  expect(screen.getByLabelText(/^Open Spring plan, Draft, 0 positions/)).toBeOnTheScreen();
});

test('a blank name is refused beside its field', async () => {
  await renderApp();
  await pressButton('Create organization');
  await fillField('Name', '   ');

  await pressButton('Create');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a field error is announced to screen readers', async () => {
  await renderApp();
  await pressButton('Create organization');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Create');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('closing a changed form asks first', async () => {
  await renderApp();
  await pressButton('Create organization');
  await fillField('Name', 'Acme');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Acme');
});

test('the name and the kind can be changed', async () => {
  const { readStoredData } = await renderApp(buildDataset());
  await openOrganizationForm();
  await fillField('Name', 'Fun run');
  await pressControl('radio', /^Temporary/);

  await pressButton('Save');

  expect((await readStoredData()).organizations.get(ORGANIZATION_ID)).toMatchObject({
    name: 'Fun run',
    kind: 'temporary',
  });
});

test('a failed write shows a message and keeps the typed name', async () => {
  const { services } = await renderApp(buildDataset());
  await openOrganizationForm();
  await fillField('Name', 'Fun run');
  services.connection.shouldFail = (sql) => sql === 'COMMIT';

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save, so nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fun run');
});

test('the kind filter hides the other kinds', async () => {
  await renderApp(
    buildDataset({ organizations: [buildOrganization(), buildOrganization({ name: 'Fun run', kind: 'temporary' })] }),
  );

  await pressButton('Temporary');

  expect(screen.getByText('Fun run')).toBeOnTheScreen();
  expect(screen.queryByText('Acme')).not.toBeOnTheScreen();
});

test('deleting the only organization shows the empty state', async () => {
  await renderApp(buildDataset());

  await deleteOrganization();

  expect(screen.getByText('No organizations yet')).toBeOnTheScreen();
});

test('Undo in the toast restores a deleted organization with its positions', async () => {
  await renderApp(buildDataset({ positions: [buildPosition()] }));
  await deleteOrganization();

  await pressButton('Undo');

  expect(screen.getByLabelText(/^Open Acme, Standard, 1 position,/)).toBeOnTheScreen();
});

test('with a screen reader, only iOS offers Undo in a dialog', async () => {
  await renderApp(buildDataset());
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  await deleteOrganization();

  expect(screen.queryAllByText('You can still undo this.')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('with a screen reader, Undo restores a deleted organization', async () => {
  await renderApp(buildDataset());
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await deleteOrganization();

  await pressButton('Undo');

  expect(screen.getByLabelText(/^Open Acme,/)).toBeOnTheScreen();
});
