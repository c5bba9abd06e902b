import type { FileStore, InputFile, OutputFile } from '../../src/ports/file-store';

export type FakeFileStore = FileStore & {
  sharedFiles: OutputFile[];
  /** Sets the file that the next `pickFile` returns. Without one, `pickFile` is cancelled. */
  setNextPickedFile: (name: string, content: string | Uint8Array) => void;
};

export function createInputFile(name: string, content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileStore(): FakeFileStore {
  const sharedFiles: OutputFile[] = [];
  let nextPickedFile: InputFile | null = null;
  return {
    sharedFiles,
    setNextPickedFile(name, content) {
      nextPickedFile = createInputFile(name, content);
    },
    async pickFile() {
      const file = nextPickedFile;
      nextPickedFile = null;
      return file;
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
