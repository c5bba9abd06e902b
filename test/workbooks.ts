import { readSheet } from 'read-excel-file/universal';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

/** Returns the bytes of an .xlsx file. `rowsBySheetName` lists the sheets in order. */
export async function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

/** Returns the cell values of the workbook that was shared last. */
export function readSharedRows(context) {
  return readSheet(context.fileStore.sharedFiles.at(-1).content);
}
