import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileContent, FileStore, PrivateDirectory } from '../ports/file-store';

/** `plugins/backup-exclusion.swift` excludes this directory from iCloud Backup by name. */
const SNAPSHOT_DIRECTORY_NAME = 'snapshots';
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file to this directory in the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** `Directory.pickDirectoryAsync` rejects with the first on Android and the second on iOS. */
const CANCELLATION_ERROR_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function calculateDigest(content: FileContent): Promise<string> {
  const bytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * Reads `file` back, because Android's `write` resolves after a partial write to a full disk.
 * Deletes `file` after a failure.
 */
async function writeVerifiedFile(file: File, content: FileContent): Promise<void> {
  try {
    await file.write(content);
    if ((await file.digest('SHA-256')) !== (await calculateDigest(content))) {
      throw new Error(`File differs from the written content: uri=${file.uri}`);
    }
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function overwriteFile(file: File, content: FileContent): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  await writeVerifiedFile(file, content);
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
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
  readText: (name) => getSnapshotFile(name).textSync(),
  readBytes: (name) => getSnapshotFile(name).bytes(),
  async writeFile(name, content) {
    const temporaryFile = getSnapshotFile(`${name}.tmp`);
    await overwriteFile(temporaryFile, content);
    await temporaryFile.move(getSnapshotFile(name), { overwrite: true });
  },
  deleteFile: (name) => getSnapshotFile(name).delete(),
};

export const expoFileStore: FileStore = {
  async pickFile() {
    // Deletes the copy of an earlier file that was refused without being read.
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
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

  async shareFile({ name, mimeType, content }) {
    // The copy stays, because the receiving app can read it after the share sheet closes.
    const cachedFile = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    await overwriteFile(cachedFile, content);
    await shareAsync(cachedFile.uri, { mimeType });
  },

  async saveFile({ name, mimeType, content }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    await writeVerifiedFile(directory.createFile(name, mimeType), content);
    return true;
  },

  deleteCachedFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },

  snapshotDirectory,
};
