import { range } from 'es-toolkit';

import { isBlank } from '../cell-text';
import { findValueField } from '../cell-values/value-field';
import { hasContent, listFilledCells, type SheetRow } from '../sheet';
import type { SheetField } from '../sheet-fields';
import type { SheetHeader } from './header-row';

const SAMPLE_ROW_COUNT = 2000;
const SAMPLE_VALUE_COUNT = 50;

/** The fraction of a column's samples that identifies its content. */
export const MIN_SHARE = 0.5;

/** A cell's text, with the field that it is a value of. */
export type ColumnSample = { text: string; field: SheetField | undefined };

export type SheetColumn = {
  index: number;
  /** Empty when the column has no header. */
  label: string;
  /** The column's first values. */
  samples: ColumnSample[];
};

/** Returns the fraction of the column's samples that satisfy `predicate`. */
export function getShare(
  { samples }: SheetColumn,
  predicate: (sample: ColumnSample) => boolean,
): number {
  return samples.filter(predicate).length / Math.max(samples.length, 1);
}

/** Omits section headings, which have one cell, unless the sheet is mostly such rows. */
function listSampleRows(rows: SheetRow[], header: SheetHeader): SheetRow[] {
  const dataRows = rows.slice(header.rowNumber).filter(hasContent).slice(0, SAMPLE_ROW_COUNT);
  const multiCellRows = dataRows.filter((row) => listFilledCells(row).length > 1);
  return multiCellRows.length >= dataRows.length * MIN_SHARE ? multiCellRows : dataRows;
}

/** Lists the columns that have a label or a value. */
export function listSheetColumns(rows: SheetRow[], header: SheetHeader): SheetColumn[] {
  const sampleRows = listSampleRows(rows, header);
  const columnCount = Math.max(header.labels.length, ...sampleRows.map((row) => row.length));
  const columns = range(columnCount).map((index) => ({
    index,
    label: header.labels[index] ?? '',
    samples: sampleRows
      .map((row) => row[index] ?? '')
      .filter((text) => !isBlank(text))
      .slice(0, SAMPLE_VALUE_COUNT)
      .map((text) => ({ text, field: findValueField(text) })),
  }));
  return columns.filter(({ label, samples }) => label !== '' || samples.length > 0);
}
