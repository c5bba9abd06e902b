import { createHash } from 'node:crypto';

import { noop } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileStore } from './expo-file-store';

// expo-file-system runs its own JavaScript, on jest-expo's in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, content) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, content),
}));

const CONTENT = new TextEncoder().encode('{"parties":[]}');
const BACKUP_FILE = { name: 'backup.json', mimeType: 'application/json', content: CONTENT };

const { snapshotDirectory } = expoFileStore;
const outputDirectory = new Directory(Paths.document, 'output');

function listFileNames(directory) {
  return directory.list().map(({ name }) => name);
}

function truncateNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function writePrefix(content) {
    this.writeSync(content.slice(0, 3));
  });
}

/** Returns the copy that the next call of the document picker leaves in the cache. */
function mockPickedFile(fileName) {
  const copy = new File(Paths.cache, 'DocumentPicker', fileName);
  getDocumentAsync.mockImplementationOnce(async () => {
    copy.create({ intermediates: true });
    copy.writeSync(CONTENT);
    return { canceled: false, assets: [{ uri: copy.uri, name: 'parties.xlsx' }] };
  });
  return copy;
}

beforeEach(() => {
  outputDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
  // The digest of the in-memory module does not depend on the content.
  jest.spyOn(File.prototype, 'digest').mockImplementation(async function hashContent(algorithm) {
    return createHash(algorithm).update(this.bytesSync()).digest('hex');
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await expoFileStore.pickFile()).toBeNull();
  });

  it('describes the picked file', async () => {
    mockPickedFile('1.xlsx');

    expect(await expoFileStore.pickFile()).toMatchObject({ name: 'parties.xlsx', byteCount: 14 });
  });

  it('deletes the cached copy once it is read', async () => {
    const copy = mockPickedFile('1.xlsx');
    const file = await expoFileStore.pickFile();

    await file.readBytes();

    expect(copy.exists).toBe(false);
  });

  it('deletes the unread copy of an earlier file', async () => {
    const earlierCopy = mockPickedFile('1.xlsx');
    await expoFileStore.pickFile();
    mockPickedFile('2.xlsx');

    await expoFileStore.pickFile();

    expect(earlierCopy.exists).toBe(false);
  });
});

describe('shareFile', () => {
  it('shares a file with the content', async () => {
    await expoFileStore.shareFile(BACKUP_FILE);

    const [uri] = shareAsync.mock.lastCall;
    expect(new File(uri).textSync()).toBe('{"parties":[]}');
  });

  it('does not share a partially written file', async () => {
    truncateNextWrite();

    await expoFileStore.shareFile(BACKUP_FILE).catch(noop);

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('saveFile', () => {
  it('writes to the picked directory', async () => {
    await expoFileStore.saveFile(BACKUP_FILE);

    expect(new File(outputDirectory, 'backup.json').textSync()).toBe('{"parties":[]}');
  });

  it('leaves no copy in the cache', async () => {
    await expoFileStore.saveFile(BACKUP_FILE);

    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false when the picker rejects with %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));

      expect(await expoFileStore.saveFile(BACKUP_FILE)).toBe(false);
    },
  );

  it('rejects when the picker fails', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('Activity not found'));

    await expect(expoFileStore.saveFile(BACKUP_FILE)).rejects.toThrow('Activity not found');
  });

  it('rejects after a partial write', async () => {
    truncateNextWrite();

    await expect(expoFileStore.saveFile(BACKUP_FILE)).rejects.toThrow('File differs');
  });

  it('deletes a partially written file', async () => {
    truncateNextWrite();

    await expoFileStore.saveFile(BACKUP_FILE).catch(noop);

    expect(listFileNames(outputDirectory)).toEqual([]);
  });
});

describe('deleteCachedFiles', () => {
  it('empties the cache', async () => {
    mockPickedFile('1.xlsx');
    await expoFileStore.pickFile();
    await expoFileStore.shareFile(BACKUP_FILE);

    expoFileStore.deleteCachedFiles();

    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});

describe('snapshotDirectory', () => {
  it('lists no file before the first write', () => {
    expect(snapshotDirectory.listFileNames()).toEqual([]);
  });

  it('reads a written file', async () => {
    await snapshotDirectory.writeFile('1.backup.json', CONTENT);

    expect(snapshotDirectory.readText('1.backup.json')).toBe('{"parties":[]}');
  });

  it('leaves no temporary file', async () => {
    await snapshotDirectory.writeFile('1.backup.json', CONTENT);

    expect(snapshotDirectory.listFileNames()).toEqual(['1.backup.json']);
  });

  it('leaves no file after a partial write', async () => {
    truncateNextWrite();

    await snapshotDirectory.writeFile('1.backup.json', CONTENT).catch(noop);

    expect(snapshotDirectory.listFileNames()).toEqual([]);
  });
});
