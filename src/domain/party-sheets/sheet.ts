/** The cleaned text of each cell. A row of delimited text can be shorter than its header. */
export type SheetRow = string[];

export type Sheet = {
  /** `null` for delimited text. */
  name: string | null;
  isHidden: boolean;
  /** Includes blank rows, so a spreadsheet shows `rows[0]` as row 1. */
  rows: SheetRow[];
};

export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNZIPPED_MEGABYTES = 100;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Counts the rows below the header. */
export const MAX_DATA_ROW_COUNT = 50_000;
/** The header is among this many rows at the top of a sheet. */
export const MAX_HEADER_ROW_NUMBER = 100;
/** A sheet with more rows exceeds `MAX_DATA_ROW_COUNT` wherever its header is. */
export const MAX_ROW_NUMBER = MAX_HEADER_ROW_NUMBER + MAX_DATA_ROW_COUNT;
/** Later columns are not read. One stray cell can widen every row to 16,384 columns. */
export const MAX_COLUMN_COUNT = 256;

export function listFilledCells(row: SheetRow): string[] {
  return row.filter((cell) => cell !== '');
}

export function hasContent(row: SheetRow): boolean {
  return row.some((cell) => cell !== '');
}

/** Returns "A" for index 0 and "AA" for index 26. */
export function formatColumnLetter(columnIndex: number): string {
  const prefix = columnIndex >= 26 ? formatColumnLetter(Math.floor(columnIndex / 26) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}
