import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDeviceFileExporter } from '../../../src/services/device/fileExporter';

/** File contents by URI. */
const mockFiles = new Map<string, string>();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    }
  }
  class Directory extends Entry {
    create = jest.fn();
    listFileUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    exists = this.listFileUris().length > 0;
    delete = () => this.listFileUris().forEach((uri) => mockFiles.delete(uri));
  }
  class File extends Entry {
    write = (text: string) => mockFiles.set(this.uri, text);
    async move(target: File) {
      mockFiles.set(target.uri, mockFiles.get(this.uri) ?? '');
      mockFiles.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const PDF_FILE = { uri: 'file:///cache/Acme.pdf', fileName: 'Acme.pdf', mimeType: 'application/pdf' };
const LANDSCAPE_A4 = { width: 842, height: 595 };

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.set('file:///cache/Print/1.pdf', '%PDF');
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
});

test('writeTextFile keeps an earlier export of the same name', async () => {
  const exporter = createDeviceFileExporter();

  const first = await exporter.writeTextFile('Acme.json', 'application/json', 'without notes');
  const second = await exporter.writeTextFile('Acme.json', 'application/json', 'with notes');

  expect([mockFiles.get(first.uri), mockFiles.get(second.uri)]).toEqual(['without notes', 'with notes']);
});

test('the next launch deletes the exports and no other cached file', async () => {
  mockFiles.set('file:///cache/other.txt', 'other');
  await createDeviceFileExporter().writeTextFile('Acme.csv', 'text/csv', 'rows');

  createDeviceFileExporter();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/other.txt']);
});

test('writePdfFile passes the page size and a fixed text zoom', async () => {
  await createDeviceFileExporter().writePdfFile('Acme.pdf', '<html>', LANDSCAPE_A4);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<html>', width: 842, height: 595, textZoom: 100 });
});

test('writePdfFile moves the printed file to fileName', async () => {
  await createDeviceFileExporter().writePdfFile('Acme.pdf', '<html>', LANDSCAPE_A4);

  expect([...mockFiles]).toEqual([[expect.stringMatching(/\/exports\/.+\/Acme\.pdf$/), '%PDF']]);
});

test('shareFile passes the MIME type', async () => {
  await createDeviceFileExporter().shareFile(PDF_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(PDF_FILE.uri, { mimeType: 'application/pdf', dialogTitle: 'Acme.pdf' });
});

test('printFile passes the orientation', async () => {
  await createDeviceFileExporter().printFile(PDF_FILE, 'landscape');

  expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_FILE.uri, orientation: 'landscape' });
});

test('printFile resolves if the user cancels', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error('Canceled'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(createDeviceFileExporter().printFile(PDF_FILE, 'portrait')).resolves.toBeUndefined();
});

test('printFile rejects if the print job fails', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error('Failed'), { code: 'ERR_PRINTING_JOB_FAILED' }));

  await expect(createDeviceFileExporter().printFile(PDF_FILE, 'portrait')).rejects.toThrow('Failed');
});
