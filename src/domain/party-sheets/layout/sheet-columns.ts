import { range } from 'es-toolkit';

import { isBlank } from '../cell-text';
import { findValueField } from '../cell-values/value-field';
import { hasContent, type SheetRow } from '../sheet';
import type { SheetField } from '../sheet-fields';
import type { SheetHeader } from './header-row';

const SAMPLE_ROW_COUNT = 2000;
const SAMPLE_VALUE_COUNT = 50;

export type SheetColumn = {
  index: number;
  /** Empty when the column has no header. */
  label: string;
  /** The column's first values, each with the field that it is a value of. */
  samples: { text: string; field: SheetField | undefined }[];
};

/** Lists the columns that have a label or a value. */
export function listSheetColumns(rows: SheetRow[], header: SheetHeader): SheetColumn[] {
  const dataRows = rows.slice(header.rowNumber).filter(hasContent).slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.labels.length, ...dataRows.map((row) => row.length));
  const columns = range(columnCount).map((index) => ({
    index,
    label: header.labels[index] ?? '',
    samples: dataRows
      .map((row) => row[index] ?? '')
      .filter((text) => !isBlank(text))
      .slice(0, SAMPLE_VALUE_COUNT)
      .map((text) => ({ text, field: findValueField(text) })),
  }));
  return columns.filter(({ label, samples }) => label !== '' || samples.length > 0);
}
