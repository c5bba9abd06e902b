import { delay, median } from 'es-toolkit';

import type { ProgressListener } from '../../backup/validate-backup';
import { findGstin } from '../cell-values/gstin-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import { formatColumnLetter, hasContent, MAX_HEADER_ROW_NUMBER, type SheetRow } from '../sheet';
import type { ImportRow, RowOptions } from './import-row';
import { findNonPartyReason, isTitleRow } from './non-party-rows';
import { readDraft } from './read-draft';
import { getRowCells } from './row-cells';
import { validateRow } from './validate-row';

const ROWS_PER_CHUNK = 250;
const EXTRA_CELLS_ERROR = 'has more cells than the header; put text with a comma in quotes';

type RowParser = { layout: SheetLayout; options: RowOptions; expectedCellCount: number };

/** An unquoted delimiter inside a value gives its row more cells than this count. */
function getExpectedCellCount({ sheet, header }: SheetLayout): number {
  if (header.rowNumber === 0) return Infinity;
  const firstRows = sheet.rows.slice(0, MAX_HEADER_ROW_NUMBER).filter(hasContent);
  return Math.max(header.labels.length, Math.floor(median(firstRows.map((row) => row.length))));
}

/** A GSTIN in an unmapped column can belong to a second list beside the first. */
function listUnreadGstinWarnings(row: SheetRow, { columns, mapping }: SheetLayout): string[] {
  const mappedGstins = Object.values(mapping).map((index) => findGstin(row[index] ?? ''));
  return columns
    .filter(({ index }) => {
      const gstin = findGstin(row[index] ?? '');
      return gstin !== undefined && !mappedGstins.includes(gstin);
    })
    .map(({ index }) => `another GSTIN, in column ${formatColumnLetter(index)}, is not imported`);
}

/** Returns `undefined` for the header, a title and a row whose mapped cells are all empty. */
function parseRow(
  rowNumber: number,
  { layout, options, expectedCellCount }: RowParser,
): ImportRow | undefined {
  const row = layout.sheet.rows[rowNumber - 1] ?? [];
  const cells = getRowCells(row, layout);
  if (rowNumber === layout.header.rowNumber || !hasContent(Object.values(cells))) return undefined;
  if (rowNumber < layout.header.rowNumber && isTitleRow(cells)) return undefined;

  const reading = readDraft(cells);
  const exclusionReason = reading.isUnregistered
    ? 'not registered for GST'
    : findNonPartyReason(row, cells);
  if (exclusionReason) {
    return { rowNumber, status: 'EXCLUDED', values: reading.draft, messages: [exclusionReason] };
  }

  const hasExtraCells = hasContent(row.slice(expectedCellCount));
  const errors = hasExtraCells ? [EXTRA_CELLS_ERROR, ...reading.errors] : reading.errors;
  const warnings = [...reading.warnings, ...listUnreadGstinWarnings(row, layout)];
  return validateRow(rowNumber, { ...reading, errors, warnings }, options);
}

/** Parses each row on its own, yielding to the event loop between chunks. */
export async function parseRows(
  layout: SheetLayout,
  options: RowOptions,
  onProgress?: ProgressListener,
): Promise<ImportRow[]> {
  const parser = { layout, options, expectedCellCount: getExpectedCellCount(layout) };
  const rowCount = layout.sheet.rows.length;
  const rows: ImportRow[] = [];
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1) {
    const row = parseRow(rowNumber, parser);
    if (row) rows.push(row);
    if (rowNumber % ROWS_PER_CHUNK === 0) {
      onProgress?.(rowNumber / rowCount);
      await delay(0);
    }
  }
  return rows;
}
