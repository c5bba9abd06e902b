export type InputFile = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
};

export type OutputFile = { name: string; mimeType: string; content: string | Uint8Array };

export type FileStore = {
  /** Accepts every MIME type. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<InputFile | null>;
  /** Opens the share sheet, which reports neither success nor cancellation. */
  shareFile: (file: OutputFile) => Promise<void>;
};
