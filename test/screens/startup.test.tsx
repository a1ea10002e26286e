import { screen } from '@testing-library/react-native';
import { buildDataset } from '../builders/records';
import { pressButton, renderApp } from '../support/app';
import { createTestServices } from '../support/createTestServices';

test('Retry opens the stored data after the database failed to open', async () => {
  const services = createTestServices();
  jest.spyOn(services, 'openConnection').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(buildDataset(), services);
  expect(screen.getByText("Couldn't open your charts")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Acme')).toBeOnTheScreen();
});

test('Retry returns to the stored data after a screen threw', async () => {
  const { services } = await renderApp(buildDataset());
  await pressButton('Draft');
  // React reports the caught error to the console.
  jest.spyOn(console, 'error').mockImplementation();
  const clock = jest.spyOn(services.system, 'getTime').mockImplementation(() => {
    throw new Error('Injected failure in getTime');
  });
  await pressButton('Show all');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  clock.mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('Acme')).toBeOnTheScreen();
});

test('unreadable settings do not block the start', async () => {
  const services = createTestServices();
  await services.settingsStorage.setItem('branchline.settings', '{');

  await renderApp(buildDataset(), services);

  expect(screen.getByText('Acme')).toBeOnTheScreen();
});
