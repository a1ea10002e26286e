import { MIME_TYPES } from '../../src/domain/export/fileNames';
import type { ExportedFile, FileExporter } from '../../src/services/device/fileExporter';

function createBlobUri(text: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([text], { type: mimeType }));
}

async function downloadFile({ uri, fileName }: ExportedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function openPrintView({ uri, fileName }: ExportedFile): Promise<void> {
  const printWindow = window.open(uri);
  if (!printWindow) throw new Error(`The browser blocked the print view of ${fileName}; allow pop-ups for the preview`);
  printWindow.addEventListener('load', () => printWindow.print());
}

/** A web page cannot write a PDF file. Sharing one opens its HTML in the print view, which offers "Save as PDF". */
export const browserFileExporter: FileExporter = {
  writeTextFile: async (fileName, mimeType, text) => ({ uri: createBlobUri(text, mimeType), fileName, mimeType }),
  writePdfFile: async (fileName, html) => ({
    uri: createBlobUri(html, 'text/html'),
    fileName,
    mimeType: MIME_TYPES.pdf,
  }),
  shareFile: (file) => (file.mimeType === MIME_TYPES.pdf ? openPrintView(file) : downloadFile(file)),
  printFile: openPrintView,
};
