import { MAX_IMPORT_BYTES } from '../../config/limits';
import type { ImportResult } from './importErrors';

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Returns `bytes` as text without a byte order mark, or `null` if they are not valid UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads `file` as UTF-8 text. Never rejects. */
export async function readFileText(file: PickedFile): Promise<ImportResult<{ text: string }>> {
  if (file.byteCount > MAX_IMPORT_BYTES) return { ok: false, error: { code: 'fileTooLarge' } };
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { ok: false, error: { code: 'readFailed' } };
  const text = decodeUtf8(bytes);
  // U+0000 is valid UTF-8, but only binary and UTF-16 files contain it.
  if (text === null || text.includes('\0')) return { ok: false, error: { code: 'notUtf8' } };
  if (text.trim() === '') return { ok: false, error: { code: 'emptyFile' } };
  return { ok: true, text };
}

/** Returns true if a file is to be read as a JSON document, and false if as a spreadsheet. */
export function isJsonFile(fileName: string, text: string): boolean {
  return /\.json$/i.test(fileName) || text.trimStart().startsWith('{');
}
