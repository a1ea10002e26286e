import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../../domain/import/readFileText';

export interface FilePicker {
  /** Resolves with `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android providers report JSON and CSV under varying MIME types, and a filter would disable those files.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.size` is optional, so the size is read from the picker's copy in the cache directory.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
