import { getDocumentAsync } from 'expo-document-picker';
import { deviceFilePicker } from '../../../src/services/device/filePicker';

const ASSET = { uri: 'file:///cache/1234.csv', name: 'staff.csv', lastModified: 0 };
const mockReadBytes = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ size: 3, bytes: () => mockReadBytes(uri) })),
}));

beforeEach(() => {
  mockReadBytes.mockReset();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test('pickFile accepts every MIME type', async () => {
  await deviceFilePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
});

test('pickFile resolves with null if the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});

test('pickFile reports the name and size without reading the content', async () => {
  expect(await deviceFilePicker.pickFile()).toMatchObject({ name: 'staff.csv', byteCount: 3 });
  expect(mockReadBytes).not.toHaveBeenCalled();
});

test('readBytes reads the cached copy', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  mockReadBytes.mockResolvedValue(bytes);

  const file = await deviceFilePicker.pickFile();

  expect(await file?.readBytes()).toBe(bytes);
  expect(mockReadBytes).toHaveBeenCalledWith(ASSET.uri);
});
