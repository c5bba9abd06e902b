import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, OutputFile, PrivateDirectory } from '../ports/file-store';

/** `plugins/with-ios-backup-exclusion.js` excludes this directory from iCloud Backup by name. */
const SNAPSHOT_DIRECTORY_NAME = 'snapshots';
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file to this directory in the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** `Directory.pickDirectoryAsync` rejects with the first on Android and the second on iOS. */
const CANCELLATION_ERROR_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function overwriteFile(file: File, content: OutputFile['content']): Promise<File> {
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file;
}

function writeCachedFile({ name, content }: OutputFile): Promise<File> {
  return overwriteFile(new File(Paths.cache, EXPORT_DIRECTORY_NAME, name), content);
}

/** Resolves to `null` when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && CANCELLATION_ERROR_CODES.includes(error.code);
    if (isCancelled) return null;
    throw error;
  }
}

function getSnapshotFile(name: string): File {
  return new File(Paths.document, SNAPSHOT_DIRECTORY_NAME, name);
}

const snapshotDirectory: PrivateDirectory = {
  listFileNames() {
    const directory = new Directory(Paths.document, SNAPSHOT_DIRECTORY_NAME);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  readFile: (name) => getSnapshotFile(name).bytes(),
  async writeFile(name, content) {
    const temporaryFile = await overwriteFile(getSnapshotFile(`${name}.tmp`), content);
    await temporaryFile.move(getSnapshotFile(name), { overwrite: true });
  },
  deleteFile: (name) => getSnapshotFile(name).delete(),
};

export const expoFileStore: FileStore = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      // `file` is the picker's copy in the cache, and a party sheet can hold portal passwords.
      readBytes: () => file.bytes().finally(() => file.delete()),
    };
  },

  async shareFile(file) {
    const cachedFile = await writeCachedFile(file);
    await shareAsync(cachedFile.uri, { mimeType: file.mimeType });
  },

  async saveFile(file) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const cachedFile = await writeCachedFile(file);
    const savedFile = directory.createFile(file.name, file.mimeType);
    await savedFile.write(file.content);
    if ((await savedFile.digest('MD5')) !== (await cachedFile.digest('MD5'))) {
      throw new Error(`Saved file differs from its source: uri=${savedFile.uri}`);
    }
    return true;
  },

  deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  snapshotDirectory,
};
