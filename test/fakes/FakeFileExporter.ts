import type { ExportedFile, FileExporter } from '../../src/services/device/fileExporter';

/** `content` is the text of the file, or the HTML from which a PDF was made. */
type WrittenFile = ExportedFile & { content: string };

export class FakeFileExporter implements FileExporter {
  readonly sharedFiles: WrittenFile[] = [];
  readonly printedFiles: WrittenFile[] = [];

  async writeTextFile(fileName: string, mimeType: string, content: string) {
    return { uri: `file:///cache/${fileName}`, fileName, mimeType, content };
  }

  writePdfFile(fileName: string, html: string) {
    return this.writeTextFile(fileName, 'application/pdf', html);
  }

  async shareFile(file: WrittenFile) {
    this.sharedFiles.push(file);
  }

  async printFile(file: WrittenFile) {
    this.printedFiles.push(file);
  }
}
