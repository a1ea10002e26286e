import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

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
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
