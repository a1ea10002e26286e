import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MAX_LENGTH } from '../../src/config/limits';
import { getTree } from '../../src/domain/records/resolveDataset';
import { buildCompany } from '../builders/company';
import { buildDataset, buildPosition, ORGANIZATION_ID } from '../builders/records';
import { fillField, pressButton, pressControl, renderApp } from '../support/app';
import { getCardFace, listCardLabels, openChart, tapCard } from '../support/chart';

const company = buildCompany();

async function openPositionSheet(title: string, dataset = company.dataset) {
  const app = await renderApp(dataset);
  await openChart();
  await tapCard(title);
  return app;
}

async function openSystemPicker() {
  if (Platform.OS === 'ios') await pressButton(/^Reports to/);
  return screen.UNSAFE_getByType(Picker);
}

test('edited text fields are trimmed and stored', async () => {
  const { readStoredData } = await openPositionSheet('Manager');
  await fillField('Title', ' Lead ');
  await fillField('Department', 'Design');
  await fillField('Notes', 'Part time');

  await pressButton('Save');

  expect(getTree(await readStoredData(), ORGANIZATION_ID).positions.get(company.manager.id)).toMatchObject({
    title: 'Lead',
    department: 'Design',
    notes: 'Part time',
  });
});

test('an empty title is refused beside its field', async () => {
  await openPositionSheet('Manager');
  await fillField('Title', '');

  await pressButton('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('a holder is unassigned in three taps', async () => {
  await openPositionSheet('Manager');
  await pressButton('Unassign');
  await pressButton('Save');

  expect(listCardLabels()).toContain('Manager, Open, 1 direct report');
});

test('a position with a new hire is added in five taps', async () => {
  await openPositionSheet('Accountant');
  await pressButton('Add subordinate');
  await fillField('Title', 'Clerk');
  await pressButton('Assign person');
  await fillField('Search or type a new name', 'Ben Adler');
  await pressButton(/^Add Ben Adler/);
  await pressButton('Save');

  expect(listCardLabels()).toContain('Clerk, Ben Adler');
});

test('choosing someone who holds another position offers a swap', async () => {
  await openPositionSheet('Manager');
  await pressButton('Change');
  await pressButton('Amara Okafor, Holds Director');

  await pressButton('Swap with Mei Tanaka');
  await pressButton('Save');

  expect(listCardLabels().slice(0, 2)).toEqual([
    'Director, Mei Tanaka, 2 direct reports',
    'Manager, Amara Okafor, 1 direct report',
  ]);
});

test('"Reports to" leaves out the subtree of the position', async () => {
  await openPositionSheet('Manager');

  const picker = await openSystemPicker();

  expect(picker.props.children.map((item) => item.props.label)).toEqual([
    'No one (top of the chart)',
    'Director · Amara Okafor',
    'Accountant · Open',
  ]);
});

test('a manager chosen in the system picker is saved', async () => {
  await openPositionSheet('Manager');

  fireEvent(await openSystemPicker(), 'valueChange', company.accountant.id);
  await pressButton('Save');

  expect(listCardLabels()).toContain('Accountant, Open, 1 direct report');
});

test('a long "Reports to" list can be searched', async () => {
  const positions = [...'ABCDEFGHIJKZ'].map((letter) => buildPosition({ title: `Role ${letter}` }));
  const { readStoredData } = await openPositionSheet('Role A', buildDataset({ positions }));

  await pressButton(/^Reports to/);
  await fillField('Name, title or department', 'z');
  await pressControl('radio', /^Role/);
  await pressButton('Save');

  expect(getTree(await readStoredData(), ORGANIZATION_ID).positions.get(positions[0].id)?.parentId).toBe(
    positions.at(-1)?.id,
  );
});

test('a dark swatch fills the card and turns its text white', async () => {
  await openPositionSheet('Manager');

  await pressControl('radio', 'Blue');
  await pressButton('Save');

  expect(getCardFace('Manager')).toHaveStyle({ backgroundColor: '#1864ab' });
  expect(screen.getByText('Manager')).toHaveStyle({ color: '#ffffff' });
});

test('a hex color can be applied to a branch', async () => {
  await openPositionSheet('Director');

  await pressControl('radio', 'Custom color');
  await fillField('Hex color', 'ABCDEF');
  await pressControl('switch', /^Apply to this branch/);
  await pressButton('Save');

  expect(getCardFace('Manager')).toHaveStyle({ backgroundColor: '#abcdef' });
});

test('an action that leaves the sheet saves the form first', async () => {
  await openPositionSheet('Accountant');
  await fillField('Title', 'Auditor');

  await pressButton('Duplicate');

  expect(screen.getAllByText('Auditor')).toHaveLength(2);
});

test('the form of a new subordinate names its manager in the header', async () => {
  await openPositionSheet('Manager');

  await pressButton('Add subordinate');

  expect(screen.getByText('Reporting to Manager')).toBeOnTheScreen();
});

test('the people picker explains why a name is too long to add', async () => {
  await openPositionSheet('Engineer');
  await pressButton('Assign person');

  await fillField('Search or type a new name', 'x'.repeat(MAX_LENGTH.personName + 1));

  expect(screen.getByText(/^A first or last name can have up to/)).toBeOnTheScreen();
});

test('"Insert manager above" puts the position under the new one', async () => {
  await openPositionSheet('Accountant');

  await pressButton('Insert manager above');
  await fillField('Title', 'Controller');
  await pressButton('Save');

  expect(listCardLabels()).toContain('Controller, Open, 1 direct report');
});

test('"Move left" changes the sibling order', async () => {
  await openPositionSheet('Accountant');

  await pressButton('Move left');
  await pressButton('Close');

  expect(listCardLabels()[1]).toBe('Accountant, Open');
});

test('"Delete subtree" removes the branch', async () => {
  await openPositionSheet('Manager');

  await pressButton('Delete position');
  await pressButton('Delete subtree');

  expect(listCardLabels()).toEqual(['Director, Amara Okafor, 1 direct report', 'Accountant, Open']);
});
