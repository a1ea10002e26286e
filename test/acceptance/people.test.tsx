import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../src/config/colorTokens';
import { buildDataset, buildPerson, buildPosition } from '../builders/records';
import { pressButton, pressControl, renderApp } from '../support/app';
import { getCardFace, listCardLabels, openChart } from '../support/chart';
import { deleteCurrentPerson, renderPeopleTab } from '../support/people';

test('check 1: a fresh install shows the empty organization list', async () => {
  await renderApp();

  expect(screen.getByText('No organizations yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Create organization')).toBeOnTheScreen();
});

test('check 1: a fresh install shows the empty people list', async () => {
  await renderPeopleTab();

  expect(screen.getByText('No people yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a person')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import from contacts')).toBeOnTheScreen();
});

test('check 9: both positions of a deleted person show as open and highlighted', async () => {
  const person = buildPerson();
  const positions = ['Director', 'Treasurer'].map((title) => buildPosition({ title, personId: person.id }));
  await renderPeopleTab(buildDataset({ people: [person], positions }));
  await pressButton('Mei Tanaka, 2 positions');

  await deleteCurrentPerson();
  await pressControl('tab', 'Organizations');
  await openChart();

  const expectedStyle = { borderStyle: 'dashed', backgroundColor: LIGHT_COLORS.warningContainer } as const;
  expect(listCardLabels()).toEqual(['Director, Open', 'Treasurer, Open']);
  expect(getCardFace('Director')).toHaveStyle(expectedStyle);
  expect(getCardFace('Treasurer')).toHaveStyle(expectedStyle);
});
