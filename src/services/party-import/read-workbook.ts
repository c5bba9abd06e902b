import type { Unzipped } from 'fflate';
import type { CellValue } from 'read-excel-file/universal';

import { formatDate } from '../../domain/formatting/date-formats';
import { cleanCell } from '../../domain/party-sheets/cell-text';
import {
  BYTES_PER_MEGABYTE,
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  MAX_UNZIPPED_MEGABYTES,
  type Sheet,
} from '../../domain/party-sheets/sheet';
import { UnreadableSheetError } from '../../domain/party-sheets/unreadable-sheet-error';
import { loadXlsxReader, loadZipLibrary } from '../spreadsheet-libraries';

const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';

/** Reads only the archive's directory. */
function getUnzippedByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  loadZipLibrary().unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Finds the last row that has a value without parsing the XML, so that a refusal is quick. */
function getLastRowNumber(entry: Uint8Array): number {
  const xml = new TextDecoder().decode(entry);
  const lastValueIndex = Math.max(xml.lastIndexOf('</v>'), xml.lastIndexOf('</is>'));
  const lastRow = xml.slice(xml.lastIndexOf('<row ', lastValueIndex));
  return Number(/^<row[^>]* r="(\d+)"/.exec(lastRow)?.[1] ?? 0);
}

function unzipWorkbook(bytes: Uint8Array): Unzipped {
  if (getUnzippedByteCount(bytes) > MAX_UNZIPPED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UnreadableSheetError('UNZIPPED_TOO_LARGE');
  }
  const entries = loadZipLibrary().unzipSync(bytes, {
    filter: ({ name }) => /^xl\/.*\.xml(\.rels)?$/.test(name),
  });
  if (!entries[WORKBOOK_ENTRY_NAME]) throw new UnreadableSheetError('UNSUPPORTED_FORMAT');
  if (Object.values(entries).some((entry) => getLastRowNumber(entry) > MAX_ROW_NUMBER)) {
    throw new UnreadableSheetError('TOO_MANY_ROWS');
  }
  return entries;
}

/** Returns whether each sheet is hidden, in tab order. read-excel-file does not report it. */
function listHiddenFlags(entries: Unzipped): boolean[] {
  const xml = new TextDecoder().decode(entries[WORKBOOK_ENTRY_NAME]);
  const sheetTags = xml.match(/<(\w+:)?sheet\s[^<]*/g) ?? [];
  return sheetTags.map((tag) => /\sstate="(hidden|veryHidden)"/.test(tag));
}

function formatCellValue(value: CellValue | null): string {
  if (value === null) return '';
  if (!(value instanceof Date)) return cleanCell(String(value));
  // A cell's date is in the UTC fields. A spreadsheet shows a date that is out of range as "####".
  return Number.isNaN(value.getTime()) ? '####' : formatDate(value.toISOString().slice(0, 10));
}

async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const entries = unzipWorkbook(bytes);
  const hiddenFlags = listHiddenFlags(entries);
  // read-excel-file inflates an entry over 512 KB in a `Worker`, which Hermes does not have.
  const uncompressedArchive = loadZipLibrary().zipSync(entries, { level: 0 });
  const readXlsxFile = loadXlsxReader();
  const worksheets = await readXlsxFile(uncompressedArchive);
  // A chart sheet has no `data`.
  return worksheets.map(({ sheet, data = [] }, sheetIndex) => ({
    name: sheet,
    isHidden: hiddenFlags[sheetIndex] ?? false,
    rows: data.map((row) => row.slice(0, MAX_COLUMN_COUNT).map(formatCellValue)),
  }));
}

/** Reads every sheet of an .xlsx file. Throws `UnreadableSheetError`. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    if (error instanceof UnreadableSheetError) throw error;
    throw new UnreadableSheetError('DAMAGED_WORKBOOK', { cause: error });
  }
}
