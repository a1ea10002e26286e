import { screen } from '@testing-library/react-native';
import { buildContact } from '../builders/contacts';
import { fillField, getControl, pressButton, pressControl } from '../support/app';
import { renderContactImport } from '../support/people';

async function importThreeContacts() {
  const firstNames = ['Ada', 'Ben', 'Cleo'];
  const app = await renderContactImport({ contacts: firstNames.map((firstName) => buildContact({ firstName })) });
  for (const firstName of firstNames) await pressControl('checkbox', `${firstName} Tanaka`);
  await pressButton('Import 3 contacts');
  return app;
}

test('check 2: three imported contacts appear in the people list', async () => {
  await importThreeContacts();

  expect(screen.getAllByLabelText(/^(Ada|Ben|Cleo) Tanaka, No position$/)).toHaveLength(3);
});

test('check 2: imported contacts are marked and cannot be imported again after a restart', async () => {
  const { restartApp } = await importThreeContacts();

  await restartApp();
  await pressControl('tab', 'People');
  await pressButton('Import contacts');
  await pressButton('Select all');

  expect(screen.getAllByText('Imported')).toHaveLength(3);
  expect(getControl('button', 'Import')).toBeDisabled();
});

test('check 3: denied permission shows the explanation and a link to the system settings', async () => {
  const { services } = await renderContactImport({ access: 'denied' });

  await pressButton('Open phone settings');

  expect(screen.getByText(/^To import people, allow Contacts/)).toBeOnTheScreen();
  expect(services.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('check 3: a person can be added manually while permission is denied', async () => {
  await renderContactImport({ access: 'denied' });

  await pressButton('Add a person manually');
  await fillField('First name', 'Sam');
  await pressButton('Save');

  expect(screen.getByLabelText('Sam, No position')).toBeOnTheScreen();
});
