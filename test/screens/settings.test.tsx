import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/config/colorTokens';
import { pressButton, pressControl, renderApp } from '../support/app';

test('the dark theme is remembered across a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Settings');
  await pressControl('radio', 'Dark');

  await restartApp();

  expect(screen.getByText('No organizations yet')).toHaveStyle({ color: DARK_COLORS.onSurface });
});

test('a help topic shows its text when it is pressed', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Help and privacy');
  expect(screen.queryByText(/no account, server/)).not.toBeOnTheScreen();

  await pressButton('What leaves your phone');

  expect(screen.getByText(/no account, server/)).toBeOnTheScreen();
});
