import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '../ports/file-store';

export const expoFileStore: FileStore = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, content }) {
    const directory = new Directory(Paths.cache, 'exports');
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
