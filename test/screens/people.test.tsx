import { screen } from '@testing-library/react-native';
import type { Person } from '../../src/domain/records/schemas';
import { buildCompany } from '../builders/company';
import { buildDataset, buildPerson, buildPosition } from '../builders/records';
import { fillField, pressButton, pressControl } from '../support/app';
import { CANVAS_SIZE, getCardPoint, layOutCanvas } from '../support/chart';
import { deleteCurrentPerson, renderPeopleTab } from '../support/people';

const PEOPLE = [
  buildPerson({ firstName: 'Zoe', lastName: 'Adler' }),
  buildPerson({ firstName: 'Élodie', lastName: 'Moreau' }),
  buildPerson({ firstName: 'emil', lastName: 'Weber' }),
];

async function renderPersonDetail(fields: Partial<Person> = {}, positionCount = 0) {
  const person = buildPerson(fields);
  const positions = Array.from({ length: positionCount }, () => buildPosition({ personId: person.id }));
  const app = await renderPeopleTab(buildDataset({ people: [person], positions }));
  await pressButton(/^Mei Tanaka/);
  return { ...app, person };
}

describe('people list', () => {
  test('people are grouped by letter regardless of case and accents', async () => {
    await renderPeopleTab(buildDataset({ people: PEOPLE }));

    const texts = screen.getAllByText(/^[A-Z]$|Adler|Moreau|Weber/).map((element) => element.props.children);

    expect(texts).toEqual(['E', 'Élodie Moreau', 'emil Weber', 'Z', 'Zoe Adler']);
  });

  test('search ignores case and accents', async () => {
    await renderPeopleTab(buildDataset({ people: PEOPLE }));

    await fillField('Search people', 'ELODIE');

    expect(screen.getByText('Élodie Moreau')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 people')).toBeOnTheScreen();
  });

  test('a search without results offers to add the typed name', async () => {
    await renderPeopleTab(buildDataset({ people: PEOPLE }));
    await fillField('Search people', 'Sam Reyes');

    await pressButton('Add as a new person');
    await pressButton('Save');

    expect(screen.getByLabelText('Sam Reyes, No position')).toBeOnTheScreen();
  });

  test('an earlier search does not hide a new person', async () => {
    await renderPeopleTab(buildDataset({ people: PEOPLE }));
    await fillField('Search people', 'Zoe');
    await pressButton('New person');
    await fillField('First name', 'Sam');

    await pressButton('Save');

    expect(screen.getByLabelText('Sam, No position')).toBeOnTheScreen();
  });

  test('a list of 5,000 people mounts fewer than 50 rows', async () => {
    await renderPeopleTab(buildDataset({ people: Array.from({ length: 5000 }, () => buildPerson()) }));

    expect(screen.getByText('5,000 people')).toBeOnTheScreen();
    expect(screen.getAllByText('Mei Tanaka').length).toBeLessThan(50);
  });
});

describe('person form', () => {
  test('a new person is listed after a restart', async () => {
    const { restartApp } = await renderPeopleTab();
    await pressButton('New person');
    await fillField('First name', ' Sam ');
    await fillField('Job note', 'Mobile');
    await pressButton('Save');

    await restartApp();
    await pressControl('tab', 'People');

    expect(screen.getByLabelText('Sam, Mobile, No position')).toBeOnTheScreen();
  });

  test('each invalid field shows its error', async () => {
    await renderPeopleTab();
    await pressButton('Add a person');
    await fillField('Email', 'sam@example');

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an email such as name@example.com.')).toBeOnTheScreen();
  });

  test('a cleared email is stored as null', async () => {
    const { person, readStoredData } = await renderPersonDetail({ email: 'mei@example.com' });
    await pressButton('Edit');
    await fillField('Email', '');

    await pressButton('Save');

    expect((await readStoredData()).people.get(person.id)?.email).toBeNull();
  });

  test('a failed write keeps the typed text', async () => {
    const { services } = await renderPersonDetail();
    await pressButton('Add phone');
    await fillField('Phone', '555 0142');
    services.connection.shouldFail = (sql) => sql === 'COMMIT';

    await pressButton('Save');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555 0142');
  });
});

describe('person detail', () => {
  test('the email opens the mail app', async () => {
    const { services } = await renderPersonDetail({ email: 'mei@example.com' });

    await pressControl('link', 'mei@example.com, Email');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('mailto:mei@example.com');
  });

  test('the phone number opens the phone app', async () => {
    const { services } = await renderPersonDetail({ phone: '+1 202 555 0142' });

    await pressControl('link', /Phone$/);

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:+12025550142');
  });

  test('a device without a phone app shows a message', async () => {
    const { services } = await renderPersonDetail({ phone: '555 0142' });
    services.linkOpener.openUrl.mockRejectedValue(new Error('No handler for tel:'));

    await pressControl('link', /Phone$/);

    expect(screen.getByText("Couldn't call this number from this device.")).toBeOnTheScreen();
  });

  test('a position opens its chart centered on that card', async () => {
    await renderPeopleTab(buildCompany().dataset);
    await pressButton(/^Mei Tanaka/);

    await pressButton('Manager, Acme, Standard');
    await layOutCanvas();

    expect(getCardPoint('Manager').x).toBeCloseTo(CANVAS_SIZE.width / 2);
  });

  test('a person with 500 positions mounts fewer than 50 rows', async () => {
    await renderPersonDetail({}, 500);

    expect(screen.getAllByLabelText('Position, Acme, Standard').length).toBeLessThan(50);
  });

  test('the delete confirmation counts the positions that become open', async () => {
    await renderPersonDetail({}, 2);

    await pressButton('Delete person');

    expect(screen.getByText('2 positions in 1 organization will become open.')).toBeOnTheScreen();
  });

  test('Undo in the toast restores a deleted person with their positions', async () => {
    await renderPersonDetail({ jobNote: 'Mobile' }, 2);
    await deleteCurrentPerson();

    await pressButton('Undo');

    expect(screen.getByLabelText('Mei Tanaka, Mobile, 2 positions')).toBeOnTheScreen();
  });
});
