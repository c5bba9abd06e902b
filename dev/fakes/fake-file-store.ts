import type {
  FileStore,
  InputFile,
  OutputFile,
  PrivateDirectory,
} from '../../src/ports/file-store';

export type FakeFileStore = FileStore & {
  sharedFiles: OutputFile[];
  savedFiles: OutputFile[];
  /** The names of the picked and exported files that have a copy in the cache. */
  cachedFileNames: Set<string>;
  /** Sets the file that the next `pickFile` returns. Without one, `pickFile` is cancelled. */
  setNextPickedFile: (name: string, content: string | Uint8Array) => void;
};

export function createInputFile(name: string, content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

function createInMemoryDirectory(): PrivateDirectory {
  const contentByName = new Map<string, Uint8Array>();

  function getContent(name: string): Uint8Array {
    const content = contentByName.get(name);
    if (!content) throw new Error(`File not found: name=${name}`);
    return content;
  }

  return {
    listFileNames: () => [...contentByName.keys()],
    readText: (name) => new TextDecoder().decode(getContent(name)),
    readBytes: async (name) => getContent(name),
    async writeFile(name, content) {
      contentByName.set(name, content);
    },
    deleteFile(name) {
      if (!contentByName.delete(name)) throw new Error(`File not found: name=${name}`);
    },
  };
}

export function createFakeFileStore(): FakeFileStore {
  const sharedFiles: OutputFile[] = [];
  const savedFiles: OutputFile[] = [];
  const cachedFileNames = new Set<string>();
  let nextPickedFile: InputFile | null = null;
  return {
    sharedFiles,
    savedFiles,
    cachedFileNames,
    snapshotDirectory: createInMemoryDirectory(),
    setNextPickedFile(name, content) {
      nextPickedFile = createInputFile(name, content);
    },
    async pickFile() {
      const file = nextPickedFile;
      nextPickedFile = null;
      if (file) cachedFileNames.add(file.name);
      return file;
    },
    async shareFile(file) {
      sharedFiles.push(file);
      cachedFileNames.add(file.name);
    },
    async saveFile(file) {
      savedFiles.push(file);
      return true;
    },
    deleteCachedFiles: () => cachedFileNames.clear(),
  };
}
