import { proposeOrganizationName } from '../../../src/domain/import/spreadsheet/importSpreadsheet';
import { buildPerson } from '../../builders/records';
import { importLines } from '../../builders/spreadsheets';

describe('reporting lines', () => {
  const HEADER = 'ID,Title,Manager';

  test.each(['7', 'ZOE@example.com', 'zoe  lee', '"Lee, Zoë"', 'Zoë Lee (7)', 'Z <zoe@example.com>', 'ceo'])(
    'resolves the manager reference %s',
    (reference) => {
      const lines = ['ID,Name,Title,Email,Manager', `8,Bo,CFO,,${reference}`, '7,Zoë Lee,CEO,zoe@example.com,'];

      expect(importLines(lines).outline).toEqual(['CEO: Zoë Lee', '  CFO: Bo']);
    },
  );

  test.each(['1200.0', '1,200', '1.200', '1 200', '1,200.00'])('resolves the id formatted as %s', (id) => {
    expect(importLines([HEADER, `"${id}",CEO,`, '2,CFO,1200']).outline).toEqual(['CEO: (open)', '  CFO: (open)']);
  });

  test('a missing manager makes a root', () => {
    const lines = [HEADER, '1,CEO,N/A', '2,CFO,9'];

    expect(importLines(lines).outline).toEqual(['CEO: (open)', 'CFO: (open)']);
  });

  test('the first row of a cycle becomes a root', () => {
    const lines = [HEADER, '1,CEO,2', '2,CFO,1'];

    expect(importLines(lines).outline).toEqual(['CEO: (open)', '  CFO: (open)']);
  });

  test('a repeated id refers to its first row', () => {
    const lines = [HEADER, '1,CEO,', '1,Chair,', '2,CFO,1'];

    expect(importLines(lines).outline).toEqual(['CEO: (open)', '  CFO: (open)', 'Chair: (open)']);
  });

  test('ids that differ in leading zeros are distinct', () => {
    const { outline } = importLines([HEADER, '7,CEO,', '007,Chair,', '8,CFO,007']);

    expect(outline).toEqual(['CEO: (open)', 'Chair: (open)', '  CFO: (open)']);
  });

  test('leading zeros are ignored if most references need it', () => {
    const { outline } = importLines([HEADER, '1,CEO,', '2,CFO,001', '3,Clerk,002']);

    expect(outline).toEqual(['CEO: (open)', '  CFO: (open)', '    Clerk: (open)']);
  });

  test('an isolated zero-padded reference resolves only with ignoreLeadingZeros', () => {
    const lines = [HEADER, '1,CEO,', '2,CFO,1', '3,CTO,001'];

    expect(importLines(lines).outline).toContain('CTO: (open)');
    expect(importLines(lines, { ignoreLeadingZeros: true }).outline).toContain('  CTO: (open)');
  });
});

describe('values', () => {
  test.each(['', 'Vacant', 'OPEN', 'tbd', 'TBH', '(vacant)', 'Open position'])(
    'the name %j is an open position',
    (name) => {
      const lines = ['Name,Title', `${name},CEO`];

      expect(importLines(lines).outline).toEqual(['CEO: (open)']);
    },
  );

  test('a vacancy marker in both name columns is an open position', () => {
    expect(importLines(['First Name,Last Name,Title', 'TBD,TBD,CEO']).people).toEqual([]);
  });

  test.each([
    ['De Haan, Lex', { firstName: 'Lex', lastName: 'De Haan' }],
    ['Ann Lee, Jr.', { firstName: 'Ann', lastName: 'Lee, Jr.' }],
    ['Rihanna', { firstName: 'Rihanna', lastName: '' }],
  ])('splits the name %j', (name, expected) => {
    expect(importLines(['Name,Title', `"${name}",CEO`]).people).toMatchObject([expected]);
  });

  test('an empty title gets a placeholder', () => {
    const lines = ['Name,Title', 'Ann,'];

    expect(importLines(lines).outline).toEqual(['Untitled position: Ann']);
  });

  test('a long title is shortened and kept whole in the notes', () => {
    const title = 'x'.repeat(81);
    const lines = ['Title,Notes', `${title},Part time`];

    expect(importLines(lines).positions).toMatchObject([
      { title: `${'x'.repeat(79)}…`, notes: `Full title: ${title}\nPart time` },
    ]);
  });

  test('an invalid email is left out', () => {
    const lines = ['Name,Title,Email', 'Ann,CEO,ALEE'];

    expect(importLines(lines).people).toMatchObject([{ email: null }]);
  });

  test('a line break in a title becomes a space', () => {
    expect(importLines(['Name,Title', 'Ann,"Chief\nExecutive"']).outline).toEqual(['Chief Executive: Ann']);
  });
});

describe('people', () => {
  const HEADER = 'Name,Email';

  test.each([
    ['the same name and email', ['Ann Lee,ann@example.com', 'ANN LEE,Ann@Example.com'], 1],
    ['a shared mailbox', ['Ann Lee,team@example.com', 'Bo Chen,team@example.com'], 2],
    ['the same name and different emails', ['Ann Lee,ann@example.com', 'Ann Lee,lee@example.com'], 2],
    ['the same name and one email', ['Ann Lee,ann@example.com', 'Ann Lee,'], 2],
    ['the same name and different invalid emails', ['Ann Lee,ALEE', 'Ann Lee,ALEE2'], 2],
    ['the same name and no email', ['Ann Lee,', 'Ann Lee,'], 1],
    ['withheld names', ['N/D,team@example.com', 'N/D,team@example.com'], 2],
  ])('counts the people of two rows with %s', (_, rows, expectedCount) => {
    expect(importLines([HEADER, ...rows]).people).toHaveLength(expectedCount);
  });

  test('equal names are different people without mergeEqualNames', () => {
    expect(importLines([HEADER, 'Ann Lee,', 'Ann Lee,'], { mergeEqualNames: false }).people).toHaveLength(2);
  });

  test('an existing person with the same name and email is assigned unchanged', () => {
    const person = buildPerson({ email: 'mei@example.com', jobNote: 'Part time' });

    const { people, positions } = importLines([HEADER, 'Mei Tanaka,mei@example.com'], { existingPeople: [person] });

    expect(people).toEqual([person]);
    expect(positions).toMatchObject([{ personId: person.id }]);
  });

  test('an existing person with only the same email is not assigned', () => {
    const existingPeople = [buildPerson({ email: 'team@example.com' })];

    expect(importLines([HEADER, 'Ann Lee,team@example.com'], { existingPeople }).people).toHaveLength(2);
  });
});

test.each([
  ['staff-list.csv', 'Staff list'],
  ['HR_export 2027-01-08.CSV', 'HR export 2027-01-08'],
  ['.csv', 'Imported organization'],
])('proposeOrganizationName(%j) is %j', (fileName, expected) => {
  expect(proposeOrganizationName(fileName)).toBe(expected);
});
