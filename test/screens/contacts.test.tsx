import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildContact } from '../builders/contacts';
import { buildDataset, buildPerson } from '../builders/records';
import { advanceTime, fillField, getControl, pressButton, pressControl } from '../support/app';
import { renderContactImport } from '../support/people';

const ELODIE = buildContact({ firstName: 'Élodie', lastName: 'Moreau' });
const MEI = buildContact({ email: 'mei@example.com' });
const CONTACTS = [ELODIE, MEI];

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

async function returnToForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await advanceTime();
}

describe('selection', () => {
  test('Select all leaves out a contact who is already in the people list', async () => {
    await renderContactImport({ contacts: CONTACTS }, buildDataset({ people: [buildPerson({ email: MEI.email })] }));

    await pressButton('Select all');

    expect(getControl('button', 'Import 1 contact')).toBeEnabled();
  });

  test('Select all applies only to the search results', async () => {
    await renderContactImport({ contacts: CONTACTS });
    await fillField('Search contacts', 'elodie');

    await pressButton('Select all');

    expect(getControl('button', 'Import 1 contact')).toBeEnabled();
  });

  test('Clear all empties the selection', async () => {
    await renderContactImport({ contacts: CONTACTS });
    await pressButton('Select all');

    await pressButton('Clear all');

    expect(getControl('button', 'Import')).toBeDisabled();
  });

  test('a search without results keeps the selection', async () => {
    await renderContactImport({ contacts: CONTACTS });
    await pressControl('checkbox', 'Élodie Moreau');

    await fillField('Search contacts', 'zoe');

    expect(screen.getByText('No contacts found')).toBeOnTheScreen();
    expect(getControl('button', 'Import 1 contact')).toBeEnabled();
  });

  test('the confirmation counts skipped duplicates', async () => {
    await renderContactImport({ contacts: [MEI, { ...MEI, id: 'second-account' }] });
    await pressButton('Select all');

    await pressButton('Import 2 contacts');

    expect(screen.getByText('1 person imported, 1 duplicate skipped')).toBeOnTheScreen();
  });

  test('a failed write keeps the selection', async () => {
    const { services } = await renderContactImport({ contacts: CONTACTS });
    await pressButton('Select all');
    services.connection.shouldFail = (sql) => sql === 'COMMIT';

    await pressButton('Import 2 contacts');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getControl('button', 'Import 2 contacts')).toBeEnabled();
  });
});

describe('states', () => {
  test('a pending read shows progress', async () => {
    await renderContactImport({ listOutcome: 'pending' });

    expect(screen.getByText('Reading your contacts…')).toBeOnTheScreen();
  });

  test('an empty address book is explained', async () => {
    await renderContactImport({ contacts: [] });

    expect(screen.getByText('No contacts on this phone')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const { services } = await renderContactImport({ contacts: CONTACTS, listOutcome: 'rejected' });
    services.contactSource.listOutcome = 'fulfilled';

    await pressButton('Try again');

    expect(screen.getByText('Élodie Moreau')).toBeOnTheScreen();
  });

  test('access granted in the system settings is detected on return', async () => {
    const { services } = await renderContactImport({ contacts: CONTACTS, access: 'denied' });
    services.contactSource.access = 'granted';

    await returnToForeground();

    expect(screen.getByText('Élodie Moreau')).toBeOnTheScreen();
  });

  test('a return to the foreground shows no second permission prompt', async () => {
    const { services } = await renderContactImport({ access: 'denied' });
    const requestAccess = jest.spyOn(services.contactSource, 'requestAccess');

    await returnToForeground();

    expect(requestAccess).not.toHaveBeenCalled();
  });

  test('with limited access, choosing more extends the list and keeps the selection', async () => {
    await renderContactImport({ access: 'limited', contacts: [ELODIE], unsharedContacts: [MEI] });
    await pressControl('checkbox', 'Élodie Moreau');

    await pressButton('Choose more');

    expect(getControl('checkbox', 'Élodie Moreau')).toBeChecked();
    expect(getControl('checkbox', /^Mei Tanaka/)).not.toBeChecked();
  });

  test('limited access without shared contacts offers the access picker', async () => {
    await renderContactImport({ access: 'limited', unsharedContacts: CONTACTS });

    await pressButton('Choose contacts');

    expect(screen.getByText('2 contacts')).toBeOnTheScreen();
  });

  test('the system settings open if the access picker fails', async () => {
    const { services } = await renderContactImport({ access: 'limited' });
    jest.spyOn(services.contactSource, 'presentAccessPicker').mockRejectedValue(new Error('Picker unavailable'));

    await pressButton('Choose contacts');

    expect(services.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
