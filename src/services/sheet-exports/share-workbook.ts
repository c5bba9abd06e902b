import type { Cell } from 'write-excel-file/universal-single-thread';

import type { IsoDate, IsoInstant } from '../../domain/calendar/dates';
import type { ServiceContext } from '../service-context';
import { loadXlsxWriter } from '../spreadsheet-libraries';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DATE_FORMAT = 'd mmm yyyy';
const MS_PER_MINUTE = 60_000;

/** `width` is in characters. A string cell is stored as text, never as a formula. */
export type WorkbookColumn<Row> = { title: string; width: number; getCell: (row: Row) => Cell };

type Workbook<Row> = {
  /** "GST parties" gives the file name `gst-parties.xlsx`. */
  title: string;
  sheetName: string;
  columns: WorkbookColumn<Row>[];
  rows: Row[];
};

/** write-excel-file stores the UTC fields of a `Date`, and a date-only string parses as UTC. */
export function createDateCell(date: IsoDate | null): Cell {
  return date === null ? null : new Date(date);
}

/** Stores the local time of `instant`, because a spreadsheet cell has no time zone. */
export function createDateTimeCell(instant: IsoInstant | null): Cell {
  if (instant === null) return null;
  const time = new Date(instant);
  return {
    value: new Date(time.getTime() - time.getTimezoneOffset() * MS_PER_MINUTE),
    format: `${DATE_FORMAT} h:mm AM/PM`,
  };
}

/** Writes a one-sheet .xlsx file with a fixed header row and first column, and shares it. */
export async function shareWorkbook<Row>(
  { fileStore }: ServiceContext,
  { title, sheetName, columns, rows }: Workbook<Row>,
): Promise<void> {
  const writeXlsxFile = loadXlsxWriter();
  const headerCells = columns.map((column): Cell => ({ value: column.title, fontWeight: 'bold' }));
  const bodyCells = rows.map((row) => columns.map(({ getCell }) => getCell(row)));
  const buffer = await writeXlsxFile([headerCells, ...bodyCells], {
    sheet: sheetName,
    columns: columns.map(({ width }) => ({ width })),
    dateFormat: DATE_FORMAT,
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  }).toArrayBuffer();
  await fileStore.shareFile({
    name: `${title.toLowerCase().replace(/ /g, '-')}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    content: new Uint8Array(buffer),
  });
}
