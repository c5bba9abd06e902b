export type InputFile = {
  name: string;
  byteCount: number;
  /** Call it at most once: reading deletes the picker's copy of the file. */
  readBytes: () => Promise<Uint8Array>;
};

export type FileContent = Uint8Array<ArrayBuffer>;

export type OutputFile = { name: string; mimeType: string; content: FileContent };

/** A persistent directory that only the app can access. */
export type PrivateDirectory = {
  listFileNames: () => string[];
  /** Blocks the thread, so use it only for small files. */
  readText: (name: string) => string;
  readBytes: (name: string) => Promise<Uint8Array>;
  /** Atomic: after a failure or a crash, `name` never refers to a part of `content`. */
  writeFile: (name: string, content: FileContent) => Promise<void>;
  deleteFile: (name: string) => void;
};

export type FileStore = {
  /** Accepts every MIME type. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<InputFile | null>;
  /** Opens the share sheet, which reports neither success nor cancellation. */
  shareFile: (file: OutputFile) => Promise<void>;
  /**
   * Writes `file` to a directory that the user picks, and verifies it by reading it back. Resolves
   * to `false` when the user cancels.
   */
  saveFile: (file: OutputFile) => Promise<boolean>;
  /** Deletes the copies that `pickFile` and `shareFile` leave in the cache. */
  deleteCachedFiles: () => void;
  snapshotDirectory: PrivateDirectory;
};
