import { screen } from '@testing-library/react-native';
import { DraftScenario } from '../builders/drafts';
import { pressButton, renderApp } from '../support/app';
import { dragCard, layOutCanvas, toggleCard } from '../support/chart';

const MESSAGE = 'Draft applied to Acme';

beforeEach(async () => {
  const scenario = new DraftScenario();
  scenario.updatePosition('Manager', { department: 'Sales' });
  await renderApp(scenario.dataset);
  await pressButton('Compare, Acme (draft)');
  await pressButton('Apply to Acme');
  await pressButton('Apply');
  await layOutCanvas();
});

test('the toast stays after a collapse, which is not an undo step', async () => {
  await toggleCard('Manager');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('the toast closes after a move, which its Undo would revert instead', async () => {
  await dragCard('Engineer', 'Director');

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('the toast closes with the chart, whose history ends', async () => {
  await pressButton('Back');

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('a later toast stays when the chart closes', async () => {
  await dragCard('Director', 'Manager');

  await pressButton('Back');

  expect(screen.getByText(/own subordinate/)).toBeOnTheScreen();
});
