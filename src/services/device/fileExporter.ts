import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Size } from '../../domain/layout/geometry';

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface FileExporter {
  writeTextFile(fileName: string, mimeType: string, text: string): Promise<ExportedFile>;
  /** `pageSize` is in points. */
  writePdfFile(fileName: string, html: string, pageSize: Size): Promise<ExportedFile>;
  shareFile(file: ExportedFile): Promise<void>;
  printFile(file: ExportedFile, orientation: 'portrait' | 'landscape'): Promise<void>;
}

function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createDeviceFileExporter(): FileExporter {
  return {
    async writeTextFile(fileName, mimeType, text) {
      const file = createExportFile(fileName);
      file.write(text);
      return { uri: file.uri, fileName, mimeType };
    },
    async writePdfFile(fileName, html, { width, height }) {
      const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
      const file = createExportFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      return { uri: file.uri, fileName, mimeType: 'application/pdf' };
    },
    shareFile: ({ uri, mimeType, fileName }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
    printFile: ({ uri }, orientation) => printAsync({ uri, orientation }),
  };
}
