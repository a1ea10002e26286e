import { openSettings, openURL } from 'expo-linking';
import { deviceLinkOpener } from '../../../src/services/device/linkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('openUrl passes the URL unchanged', async () => {
  await deviceLinkOpener.openUrl('mailto:a%2Bb@example.com');

  expect(openURL).toHaveBeenCalledWith('mailto:a%2Bb@example.com');
});

test('openUrl rejects if no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(deviceLinkOpener.openUrl('tel:5550142')).rejects.toThrow('Unable to open URL');
});

test('openSystemSettings opens the settings of the app', async () => {
  await deviceLinkOpener.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
