import type { FileStore, InputFile, OutputFile } from '../../src/ports/file-store';
import { createInputFile } from './fake-file-store';

async function pickFile(): Promise<InputFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? createInputFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}

async function downloadFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

/** The browser's file chooser and download replace the document picker and the share sheet. */
export const browserFileDialogs: Pick<FileStore, 'pickFile' | 'shareFile' | 'saveFile'> = {
  pickFile,
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),
};
