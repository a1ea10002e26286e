import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { MIME_TYPES } from '../../domain/export/fileNames';
import type { Size } from '../../domain/layout/geometry';
import type { PageOrientation } from '../../domain/print/pageFormat';
import { deviceSystem } from './system';

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface FileExporter {
  writeTextFile(fileName: string, mimeType: string, text: string): Promise<ExportedFile>;
  /** `pageSize` is in points. */
  writePdfFile(fileName: string, html: string, pageSize: Size): Promise<ExportedFile>;
  /** Opens the system share sheet. Sharing and canceling both resolve. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Opens the system print dialog. Printing and canceling both resolve. */
  printFile(file: ExportedFile, orientation: PageOrientation): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** Android otherwise scales the document's text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

/** Each export has its own directory, so that it cannot replace a file of the same name that an app has yet to read. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, deviceSystem.createId());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function deleteOldExports(): void {
  try {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch (error) {
    deviceSystem.logError('Failed to delete old exports', error);
  }
}

/** iOS rejects `printAsync` with this code if the user closes the print dialog. */
function isPrintCanceled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/**
 * Call once for each app launch: it deletes the exports of earlier launches. They are kept until then because a
 * receiving app or the Android print service can read a file after its dialog has closed.
 */
export function createDeviceFileExporter(): FileExporter {
  deleteOldExports();
  return {
    async writeTextFile(fileName, mimeType, text) {
      const file = createExportFile(fileName);
      file.write(text);
      return { uri: file.uri, fileName, mimeType };
    },
    async writePdfFile(fileName, html, { width, height }) {
      const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
      const file = createExportFile(fileName);
      await new File(uri).move(file);
      return { uri: file.uri, fileName, mimeType: MIME_TYPES.pdf };
    },
    shareFile: ({ uri, mimeType, fileName }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
    async printFile({ uri }, orientation) {
      try {
        await printAsync({ uri, orientation });
      } catch (error) {
        if (!isPrintCanceled(error)) throw error;
      }
    },
  };
}
