import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { pressButton } from '../support/app';
import { dragCard, dragCardToPoint, getCardPoint, listCardLabels, openChart, pinchChart } from '../support/chart';
import { INITIAL_LABELS, openCompanyChart } from '../support/companyChart';

test('a drop on empty canvas cancels the move', async () => {
  await openCompanyChart();

  await dragCardToPoint('Engineer', { x: 300, y: 620 });

  expect(listCardLabels()).toEqual(INITIAL_LABELS);
});

test('a drag that the system interrupts cancels the move', async () => {
  await openCompanyChart();

  await dragCardToPoint('Engineer', getCardPoint('Accountant'), State.CANCELLED);

  expect(listCardLabels()).toEqual(INITIAL_LABELS);
});

test.each([0.4, 1.3])('a drop hits its target at zoom %d', async (scale) => {
  await openCompanyChart();
  await pinchChart(scale, { x: 150, y: 250 });

  await dragCard('Engineer', 'Accountant');

  expect(listCardLabels()).toContain('Accountant, Open, 1 direct report');
});

test('haptics mark the lift and the drop', async () => {
  const { services } = await openCompanyChart();

  await dragCard('Engineer', 'Accountant');

  expect(services.haptics.playFeedback.mock.calls.flat()).toEqual(['lift', 'drop']);
});

test('Undo reverts a move, and Redo repeats it', async () => {
  await openCompanyChart();
  await dragCard('Engineer', 'Accountant');

  await pressButton('Undo');
  expect(listCardLabels()).toEqual(INITIAL_LABELS);

  await pressButton('Redo');
  expect(listCardLabels()).toContain('Accountant, Open, 1 direct report');
});

test('the dismissed hint stays hidden after a restart', async () => {
  const { restartApp } = await openCompanyChart();
  await pressButton('Got it');

  await restartApp();
  await openChart();

  expect(screen.queryByText(/^Touch and hold/)).not.toBeOnTheScreen();
});
