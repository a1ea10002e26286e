import { MAX_IMPORT_BYTES } from '../../../src/config/limits';
import { isJsonFile, readFileText } from '../../../src/domain/import/readFileText';
import { buildPickedFile } from '../../fakes/FakeFilePicker';

function readContent(bytes: Uint8Array) {
  return readFileText(buildPickedFile('staff.csv', bytes));
}

test('readFileText decodes UTF-8 and removes the byte order mark', async () => {
  expect(await readContent(Buffer.from('\ufeffZoë,김민준'))).toEqual({ ok: true, text: 'Zoë,김민준' });
});

test('readFileText refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();

  const result = await readFileText({ name: 'staff.csv', byteCount: MAX_IMPORT_BYTES + 1, readBytes });

  expect(result).toEqual({ ok: false, error: { code: 'fileTooLarge' } });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  ['Latin-1', Buffer.from('Zoë,CEO', 'latin1')],
  ['UTF-16 with a byte order mark', Buffer.from('\ufeffName', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('Name', 'utf16le')],
  ['the ZIP header of a workbook', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00])],
])('readFileText refuses %s', async (_, bytes) => {
  expect(await readContent(bytes)).toEqual({ ok: false, error: { code: 'notUtf8' } });
});

test('readFileText refuses a file of white space', async () => {
  expect(await readContent(Buffer.from(' \r\n'))).toEqual({ ok: false, error: { code: 'emptyFile' } });
});

test('readFileText reports a failed read', async () => {
  const file = { name: 'staff.csv', byteCount: 1, readBytes: () => Promise.reject(new Error('ENOENT')) };

  expect(await readFileText(file)).toEqual({ ok: false, error: { code: 'readFailed' } });
});

test.each([
  ['backup.JSON', '[]', true],
  ['backup.txt', '\n{"schemaVersion":1}', true],
  ['staff.csv', 'Name,Title', false],
])('isJsonFile(%j, %j) is %j', (fileName, text, expected) => {
  expect(isJsonFile(fileName, text)).toBe(expected);
});
