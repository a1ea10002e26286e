import type { ExportedFile, FileExporter } from '../../src/services/device/fileExporter';

async function writeTextFile(fileName: string, mimeType: string, text: string): Promise<ExportedFile> {
  return { uri: URL.createObjectURL(new Blob([text], { type: mimeType })), fileName, mimeType };
}

/** A browser cannot write a PDF file, so the print document stays HTML and opens in the print view. */
export const browserFileExporter: FileExporter = {
  writeTextFile,
  writePdfFile: (fileName, html) => writeTextFile(fileName, 'text/html', html),
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  async printFile({ uri }) {
    const printWindow = window.open(uri);
    printWindow?.addEventListener('load', () => printWindow.print());
  },
};
