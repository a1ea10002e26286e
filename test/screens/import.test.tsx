import { screen } from '@testing-library/react-native';
import { createDataset, listRecords, type Dataset } from '../../src/domain/records/dataset';
import { serializeDocument } from '../../src/domain/records/document';
import { buildDataset, buildPerson, buildPosition } from '../builders/records';
import { advanceTime, fillField, getControl, pressButton, pressControl, renderApp } from '../support/app';

const WRITE_DELAY_MS = 2000;
const STAFF_CSV = 'Name,Title,Manager,Office\nAnn Lee,CEO,,Oslo\nBo Chen,CFO,Ann Lee,Lima\nVacant,Clerk,Bo Chen,Lima';

/** Starts the app on `dataset` and picks a file from Settings. */
async function pickFile(name: string, content: string | Uint8Array, dataset = createDataset()) {
  const app = await renderApp(dataset);
  app.services.filePicker.setNextFile(name, content);
  await pressButton('Settings');
  await pressButton('Import a file');
  await advanceTime();
  return app;
}

function serializeDataset(dataset: Dataset) {
  return serializeDocument(listRecords(dataset));
}

describe('a JSON file', () => {
  test('is stored when imported from the empty state', async () => {
    const { services, restartApp } = await renderApp();
    services.filePicker.setNextFile('acme.json', serializeDataset(buildDataset({ positions: [buildPosition()] })));

    await pressButton('Import a file');
    await restartApp();

    expect(screen.getByLabelText(/^Open Acme, Standard, 1 position/)).toBeOnTheScreen();
  });

  test('reports what it added and updated', async () => {
    const person = buildPerson();
    const renamedPerson = { ...person, lastName: 'Ito', updatedAt: '2027-01-05T09:00:00.000Z' };
    const file = buildDataset({
      positions: [buildPosition(), buildPosition()],
      people: [renamedPerson, buildPerson()],
    });

    await pickFile('acme.json', serializeDataset(file), buildDataset({ people: [person] }));

    expect(screen.getByText('Added 2 positions and 1 person. Updated 1 person.')).toBeOnTheScreen();
  });

  test('reports that it holds nothing new', async () => {
    await pickFile('acme.json', serializeDataset(buildDataset()), buildDataset());

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  test('with one invalid record is rejected as a whole', async () => {
    const file = buildDataset({ positions: [buildPosition({ title: '' })] });

    const { readStoredData } = await pickFile('acme.json', serializeDataset(file));

    expect(screen.getByText(/^Position 1 in this file can't be read/)).toBeOnTheScreen();
    expect((await readStoredData()).organizations.size).toBe(0);
  });
});

test('a file in another encoding gets the advice to save it as CSV UTF-8', async () => {
  await pickFile('staff.csv', new Uint8Array(Buffer.from('Name,Title\nZoë,CEO', 'latin1')));

  expect(screen.getByText(/save it as "CSV UTF-8"/)).toBeOnTheScreen();
});

test('a failure of the file picker is shown', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('Copy failed'));

  await pressButton('Import a file');

  expect(screen.getByText(/^This file couldn't be opened/)).toBeOnTheScreen();
});

test.each([
  ['acme.json', serializeDataset(buildDataset({ positions: [buildPosition()] })), ['Import a file']],
  ['staff.csv', STAFF_CSV, ['Import a file', 'Import 3 positions']],
])('a failed write of %s is shown and stores nothing', async (name, content, buttonLabels) => {
  const { services, readStoredData } = await renderApp();
  services.filePicker.setNextFile(name, content);
  services.connection.shouldFail = (sql) => sql === 'COMMIT';

  for (const label of buttonLabels) await pressButton(label);

  expect(screen.getByText(/^Couldn't save, so nothing was changed/)).toBeOnTheScreen();
  expect((await readStoredData()).organizations.size).toBe(0);
});

describe('a spreadsheet', () => {
  test('is previewed before anything is written', async () => {
    const { readStoredData } = await pickFile('staff.csv', STAFF_CSV);

    for (const label of ['Positions: 3', 'People: 2', 'Open: 1', 'Levels: 3']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect((await readStoredData()).organizations.size).toBe(0);
  });

  test('is stored under the typed name', async () => {
    const { restartApp } = await pickFile('staff.csv', STAFF_CSV);

    await fillField('Organization name', 'Head office');
    await pressButton('Import 3 positions');
    expect(screen.queryByLabelText('Organization name')).toBeNull();
    await restartApp();

    expect(screen.getByLabelText(/^Open Head office, Standard, 3 positions, 1 open/)).toBeOnTheScreen();
  });

  test('needs an organization name', async () => {
    await pickFile('staff.csv', STAFF_CSV);

    await fillField('Organization name', ' ');
    await pressButton('Import 3 positions');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('is imported with the column that the user chose', async () => {
    const { readStoredData } = await pickFile('staff.csv', STAFF_CSV);

    await pressButton('Department, None');
    await pressControl('radio', 'Office, Oslo · Lima');
    await pressButton('Import 3 positions');

    const [tree] = (await readStoredData()).trees.values();
    expect(Array.from(tree?.positions.values() ?? [], ({ department }) => department)).toEqual([
      'Oslo',
      'Lima',
      'Lima',
    ]);
  });

  test('counts equal names separately once the switch is off', async () => {
    await pickFile('staff.csv', 'Name,Title\nAnn Lee,CEO\nAnn Lee,Clerk');

    await pressControl('switch', /^Same name, same person/);

    expect(screen.getByLabelText('People: 2')).toBeOnTheScreen();
  });

  test('finds the manager of a zero-padded reference once the switch is on', async () => {
    await pickFile('staff.csv', 'ID,Title,Manager\n1,CEO,\n2,CFO,1\n3,Clerk,002');

    await pressControl('switch', /^Match ID 007 with 7/);

    expect(screen.getByLabelText('Levels: 3')).toBeOnTheScreen();
  });

  test('mounts only the visible part of thousands of rows to check', async () => {
    await pickFile('staff.csv', `Title,Manager\n${'Clerk,Nobody\n'.repeat(5000)}`);

    expect(screen.getByText('5,000 rows to check')).toBeOnTheScreen();
    expect(screen.getAllByText(/No row matches "Nobody"/).length).toBeLessThan(50);
  });

  test('cannot be imported without a title or person column', async () => {
    await pickFile('prices.csv', 'Item,Price\nTea,3');

    expect(getControl('button', 'Import 1 position')).toBeDisabled();
  });

  test('that is rejected can be replaced by another file', async () => {
    const { services } = await pickFile('empty.csv', 'Name,Title');
    expect(screen.getByText(/^This spreadsheet has nothing to import/)).toBeOnTheScreen();

    services.filePicker.setNextFile('staff.csv', STAFF_CSV);
    await pressButton('Choose another file');

    expect(await screen.findByLabelText('Positions: 3')).toBeOnTheScreen();
  });

  test('does not open its chart if the user went back during the write', async () => {
    const { services } = await pickFile('staff.csv', STAFF_CSV);
    const executeSql = services.connection.execAsync.bind(services.connection);
    jest.spyOn(services.connection, 'execAsync').mockImplementationOnce(async (sql) => {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
      await executeSql(sql);
    });

    await pressButton('Import 3 positions');
    await pressButton('Back');
    await advanceTime(WRITE_DELAY_MS);

    expect(screen.getByText('3 positions imported')).toBeOnTheScreen();
    expect(screen.getByText('Your data')).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await pickFile('staff.csv', STAFF_CSV);
    await fillField('Organization name', 'Head office');

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.queryByLabelText('Organization name')).toBeNull();
  });
});
