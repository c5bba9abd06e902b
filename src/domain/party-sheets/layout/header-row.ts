import { maxBy, range } from 'es-toolkit';

import { isGstinCell } from '../cell-values/gstin-cell';
import { findValueField } from '../cell-values/value-field';
import { listFilledCells, MAX_HEADER_ROW_NUMBER, type SheetRow } from '../sheet';
import { countLabelledFields, isKnownLabel } from './header-labels';

export type SheetHeader = {
  /** The label of each column. */
  labels: string[];
  /** The number of the header's last row, which is also the index of the first data row. */
  rowNumber: number;
};

export const NO_HEADER: SheetHeader = { labels: [], rowNumber: 0 };

/** A group of columns whose "Name" is not the party's. */
const PERSON_GROUP_PATTERN = /contact|person|proprietor|owner|signatory/i;

function countValues(row: SheetRow): number {
  return row.filter((cell) => findValueField(cell) !== undefined).length;
}

/** Counts the fields that `row` names, or returns 0 when it is a row of data. */
export function countHeaderFields(row: SheetRow): number {
  if (row.some(isGstinCell)) return 0;
  const fieldCount = countLabelledFields(row.filter((cell) => !findValueField(cell)));
  return fieldCount > countValues(row) ? fieldCount : 0;
}

/** A row that names only one field could be a party, so it counts only above all the values. */
function findHeaderRowIndex(rows: SheetRow[]): number | undefined {
  const fieldCounts = rows.slice(0, MAX_HEADER_ROW_NUMBER).map(countHeaderFields);
  const maxFieldCount = Math.max(0, ...fieldCounts);
  if (maxFieldCount === 0) return undefined;

  const rowIndex = fieldCounts.indexOf(maxFieldCount);
  const isBelowValues = rows.slice(0, rowIndex).some((row) => countValues(row) > 0);
  return maxFieldCount === 1 && isBelowValues ? undefined : rowIndex;
}

function isTwoRowHeader(upperRow: SheetRow, lowerRow: SheetRow): boolean {
  const lowerLabels = listFilledCells(lowerRow);
  return (
    listFilledCells(upperRow).length > 1 &&
    countValues([...upperRow, ...lowerRow]) === 0 &&
    lowerLabels.filter(isKnownLabel).length > lowerLabels.length / 2
  );
}

/** A merged cell has its text in its first column, so an upper label extends to the right. */
function mergeLabels(upperRow: SheetRow, lowerRow: SheetRow): string[] {
  return range(Math.max(upperRow.length, lowerRow.length)).map((columnIndex) => {
    const lowerLabel = lowerRow[columnIndex];
    if (!lowerLabel) return upperRow[columnIndex] ?? '';

    const groupLabel = listFilledCells(upperRow.slice(0, columnIndex + 1)).at(-1) ?? '';
    const fullLabel = `${groupLabel} ${lowerLabel}`.trim();
    return isKnownLabel(fullLabel) || PERSON_GROUP_PATTERN.test(groupLabel)
      ? fullLabel
      : lowerLabel;
  });
}

/** Finds the row, or the two consecutive rows, that name the most fields. */
export function findHeader(rows: SheetRow[]): SheetHeader {
  const rowIndex = findHeaderRowIndex(rows);
  if (rowIndex === undefined) return NO_HEADER;

  const twoRowHeaders = [rowIndex, rowIndex - 1].flatMap((upperIndex) => {
    const upperRow = rows[upperIndex] ?? [];
    const lowerRow = rows[upperIndex + 1] ?? [];
    return isTwoRowHeader(upperRow, lowerRow)
      ? [{ labels: mergeLabels(upperRow, lowerRow), rowNumber: upperIndex + 2 }]
      : [];
  });
  const headers = [...twoRowHeaders, { labels: rows[rowIndex] ?? [], rowNumber: rowIndex + 1 }];
  return maxBy(headers, ({ labels }) => countLabelledFields(labels)) ?? NO_HEADER;
}
