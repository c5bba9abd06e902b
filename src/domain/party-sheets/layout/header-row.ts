import { maxBy, range } from 'es-toolkit';

import { isGstinCell, parseGstinCell } from '../cell-values/gstin-cell';
import { findValueField } from '../cell-values/value-field';
import { listFilledCells, MAX_HEADER_ROW_NUMBER, type SheetRow } from '../sheet';
import {
  isCredentialLabel,
  isKnownLabel,
  isPersonLabel,
  isUnrelatedLabel,
  listLabelledFields,
  listLabelMatches,
} from './header-labels';

export type SheetHeader = {
  /** The label of each column. */
  labels: string[];
  /** The number of the header's last row, which is also the index of the first data row. */
  rowNumber: number;
};

const NO_HEADER: SheetHeader = { labels: [], rowNumber: 0 };

/** A lower label that only completes the upper one. */
const SUFFIX_PATTERN = /^(no\.?|number|id|code)$/i;

function countValues(row: SheetRow): number {
  return row.filter((cell) => findValueField(cell) !== undefined).length;
}

/** Counts the fields that `row` names, or returns 0 when it is a row of data. */
export function countHeaderFields(row: SheetRow): number {
  if (row.some(isGstinCell)) return 0;
  const fields = listLabelledFields(row.filter((cell) => !findValueField(cell)));
  // "Active" and "QRMP" are both labels and values.
  const hasOnlyLabels = listFilledCells(row).every((cell) => listLabelMatches(cell).length > 0);
  const hasKeyLabels = fields.includes('name') && fields.includes('gstin');
  return hasOnlyLabels || hasKeyLabels || fields.length > countValues(row) ? fields.length : 0;
}

/** A row that names only one field could be a party, so it counts only above all the values. */
function findHeaderRowIndex(rows: SheetRow[]): number | undefined {
  const fieldCounts = rows.map(countHeaderFields);
  const maxFieldCount = Math.max(0, ...fieldCounts);
  if (maxFieldCount === 0) return undefined;

  const rowIndex = fieldCounts.indexOf(maxFieldCount);
  const isBelowValues = rows.slice(0, rowIndex).some((row) => countValues(row) > 0);
  return maxFieldCount === 1 && isBelowValues ? undefined : rowIndex;
}

function isTwoRowHeader(upperRow: SheetRow, lowerRow: SheetRow): boolean {
  const lowerCells = listFilledCells(lowerRow);
  const lowerLabels = lowerCells.filter((cell) => isKnownLabel(cell) || SUFFIX_PATTERN.test(cell));
  return (
    listFilledCells(upperRow).length > 1 &&
    countValues([...upperRow, ...lowerRow]) === 0 &&
    lowerLabels.length > lowerCells.length / 2
  );
}

/** Keeps `groupLabel` where it completes `label`, as in "GST No.", or makes it another's name. */
function qualifyLabel(groupLabel: string, label: string): string {
  const fullLabel = `${groupLabel} ${label}`.trim();
  const isOtherName =
    /name/i.test(label) && (isPersonLabel(groupLabel) || isUnrelatedLabel(groupLabel));
  const isQualified = listLabelMatches(fullLabel).length > 0 || isCredentialLabel(fullLabel);
  return isQualified || isOtherName ? fullLabel : label;
}

/** A merged cell has its text in its first column, so an upper label extends to the right. */
function mergeLabels(upperRow: SheetRow, lowerRow: SheetRow): string[] {
  return range(Math.max(upperRow.length, lowerRow.length)).map((columnIndex) => {
    const lowerLabel = lowerRow[columnIndex];
    if (!lowerLabel) return upperRow[columnIndex] ?? '';
    const groupLabel = listFilledCells(upperRow.slice(0, columnIndex + 1)).at(-1) ?? '';
    return qualifyLabel(groupLabel, lowerLabel);
  });
}

/** Finds labels in any language by the word directly above the first GSTIN. */
function findHeaderByPosition(rows: SheetRow[]): SheetHeader {
  const firstPartyIndex = rows.findIndex((row) => row.some(isGstinCell));
  const gstinIndex = rows[firstPartyIndex]?.findIndex(isGstinCell) ?? 0;
  const labels = rows[firstPartyIndex - 1] ?? [];
  const isWord = /^\D+$/.test(parseGstinCell(labels[gstinIndex] ?? '') ?? '');
  return isWord && countValues(labels) === 0 ? { labels, rowNumber: firstPartyIndex } : NO_HEADER;
}

/** Finds the row, or the two consecutive rows, that name the most fields. */
export function findHeader(sheetRows: SheetRow[]): SheetHeader {
  const rows = sheetRows.slice(0, MAX_HEADER_ROW_NUMBER);
  const rowIndex = findHeaderRowIndex(rows);
  if (rowIndex === undefined) return findHeaderByPosition(rows);

  const twoRowHeaders = [rowIndex, rowIndex - 1].flatMap((upperIndex) => {
    const upperRow = rows[upperIndex] ?? [];
    const lowerRow = rows[upperIndex + 1] ?? [];
    return isTwoRowHeader(upperRow, lowerRow)
      ? [{ labels: mergeLabels(upperRow, lowerRow), rowNumber: upperIndex + 2 }]
      : [];
  });
  const headers = [...twoRowHeaders, { labels: rows[rowIndex] ?? [], rowNumber: rowIndex + 1 }];
  return maxBy(headers, ({ labels }) => listLabelledFields(labels).length) ?? NO_HEADER;
}
