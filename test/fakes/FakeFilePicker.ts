import type { PickedFile } from '../../src/domain/import/readFileText';
import type { FilePicker } from '../../src/services/device/filePicker';

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker implements FilePicker {
  /** `null` cancels the picker. */
  nextFile: PickedFile | null = null;

  setNextFile(name: string, content: string | Uint8Array) {
    this.nextFile = buildPickedFile(name, content);
  }

  async pickFile() {
    return this.nextFile;
  }
}
