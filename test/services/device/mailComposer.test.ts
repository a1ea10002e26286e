import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { deviceMailComposer } from '../../../src/services/device/mailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn(async () => true) }));

test('composeMail attaches the file by its URI', async () => {
  const attachment = { uri: 'file:///cache/Acme.pdf', fileName: 'Acme.pdf', mimeType: 'application/pdf' };

  await deviceMailComposer.composeMail({ subject: 'Acme', attachment });

  expect(composeAsync).toHaveBeenLastCalledWith({ subject: 'Acme', attachments: [attachment.uri] });
});

test('composeMail resolves with true once the composer has opened', async () => {
  await expect(deviceMailComposer.composeMail({ subject: 'Acme' })).resolves.toBe(true);
});

test('composeMail resolves with false if mail is unavailable', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

  await expect(deviceMailComposer.composeMail({ subject: 'Acme' })).resolves.toBe(false);
});

test('composeMail resolves with false if the composer rejects', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('No mail account'));

  await expect(deviceMailComposer.composeMail({ subject: 'Acme' })).resolves.toBe(false);
});
