import type { PickedFile } from '../../src/domain/import/readFileText';
import type { FilePicker } from '../../src/services/device/filePicker';

export class FakeFilePicker implements FilePicker {
  /** `null` cancels the picker. */
  nextFile: PickedFile | null = null;

  setNextFile(name: string, content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.nextFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  async pickFile() {
    return this.nextFile;
  }
}
