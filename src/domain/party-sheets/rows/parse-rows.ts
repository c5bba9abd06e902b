import { delay, median, omit } from 'es-toolkit';

import type { ProgressListener } from '../../backup/validate-backup';
import { isDittoMark } from '../cell-text';
import { findGstin } from '../cell-values/gstin-cell';
import type { StatedScheme } from '../cell-values/scheme-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import { formatColumnLetter, hasContent, MAX_HEADER_ROW_NUMBER, type SheetRow } from '../sheet';
import type { ImportRow, RowOptions } from './import-row';
import { findNonPartyReason, isEmptyRow, isTitleRow } from './non-party-rows';
import { readDraft } from './read-draft';
import { getRowCells, type RowCells } from './row-cells';
import { findSectionScheme, getTitleScheme } from './section-headings';
import { validateRow } from './validate-row';

const ROWS_PER_CHUNK = 250;
const EXTRA_CELLS_ERROR = 'has more cells than the header; put text with a comma in quotes';

type RowParser = { layout: SheetLayout; options: RowOptions; expectedCellCount: number };

type SourceRow = {
  rowNumber: number;
  row: SheetRow;
  cells: RowCells;
  /** What the nearest heading above the row, or else the sheet's name, states. */
  sectionScheme: StatedScheme;
};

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

function expandDittoMarks(row: SheetRow, previousRow: SheetRow): SheetRow {
  return row.map((cell, index) => (isDittoMark(cell) ? (previousRow[index] ?? '') : cell));
}

/** Returns `undefined` for the header, a title and an empty row. */
function parseRow(
  { rowNumber, row, cells, sectionScheme }: SourceRow,
  { layout, options, expectedCellCount }: RowParser,
): ImportRow | undefined {
  if (rowNumber === layout.header.rowNumber || isEmptyRow(row, cells)) return undefined;
  if (rowNumber < layout.header.rowNumber && isTitleRow(cells)) return undefined;

  // An empty cell in a dealer type column is an omission, which a heading must not fill.
  const hasDealerTypeColumn = layout.mapping.dealerType !== undefined;
  const fallbackScheme = hasDealerTypeColumn ? omit(sectionScheme, ['dealerType']) : sectionScheme;
  const reading = readDraft(cells, fallbackScheme);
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

/** Parses the rows in order, yielding to the event loop between chunks. */
export async function parseRows(
  layout: SheetLayout,
  options: RowOptions,
  onProgress?: ProgressListener,
): Promise<ImportRow[]> {
  const parser = { layout, options, expectedCellCount: getExpectedCellCount(layout) };
  const rowCount = layout.sheet.rows.length;
  const importRows: ImportRow[] = [];
  let previousRow: SheetRow = [];
  let sectionScheme = getTitleScheme(layout);

  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1) {
    const row = expandDittoMarks(layout.sheet.rows[rowNumber - 1] ?? [], previousRow);
    const cells = getRowCells(row, layout);
    previousRow = row;
    if (rowNumber > layout.header.rowNumber) {
      sectionScheme = findSectionScheme(row, cells) ?? sectionScheme;
    }

    const importRow = parseRow({ rowNumber, row, cells, sectionScheme }, parser);
    if (importRow) importRows.push(importRow);
    if (rowNumber % ROWS_PER_CHUNK === 0) {
      onProgress?.(rowNumber / rowCount);
      await delay(0);
    }
  }
  return importRows;
}
