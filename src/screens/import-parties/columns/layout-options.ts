import { compact, uniq } from 'es-toolkit';

import type { SelectOption } from '../../../components/inputs/single-select';
import { formatCount } from '../../../domain/formatting/text-formats';
import { abbreviateCell } from '../../../domain/party-sheets/cell-text';
import { isCredentialLabel } from '../../../domain/party-sheets/layout/header-labels';
import type { SheetColumn } from '../../../domain/party-sheets/layout/sheet-columns';
import { countDataRows, type SheetLayout } from '../../../domain/party-sheets/layout/sheet-layout';
import { formatColumnLetter, listFilledCells } from '../../../domain/party-sheets/sheet';

/** How many rows below the current header are offered in its place. */
const HEADER_OPTION_COUNT = 10;

/** Each value is an index into `layouts`. */
export function listSheetOptions(layouts: SheetLayout[]): SelectOption<number>[] {
  return layouts.map((layout, index) => ({
    value: index,
    label: layout.sheet.name ?? '',
    description: compact([
      formatCount(countDataRows(layout), 'row'),
      layout.sheet.isHidden && 'hidden',
    ]).join(' · '),
  }));
}

/** Each value is a row number, or 0 for no header. */
export function listHeaderOptions({ sheet, header }: SheetLayout): SelectOption<number>[] {
  const rowOptions = sheet.rows
    .slice(0, header.rowNumber + HEADER_OPTION_COUNT)
    .map((row, index) => ({
      value: index + 1,
      label: `Row ${index + 1}`,
      description: abbreviateCell(listFilledCells(row).slice(0, 2).join(', ')),
    }));
  return [{ value: 0, label: 'None' }, ...rowOptions.filter(({ description }) => description)];
}

function formatSamples({ label, samples }: SheetColumn): string {
  if (isCredentialLabel(label)) return 'Login details, best left out';
  return abbreviateCell(uniq(samples.map(({ text }) => text)).join(', ')) || 'Empty';
}

/** Each value is a column index, or `undefined` for no column. */
export function listColumnOptions({ columns }: SheetLayout): SelectOption<number | undefined>[] {
  const columnOptions = columns.map((column) => ({
    value: column.index,
    label: abbreviateCell(column.label) || `Column ${formatColumnLetter(column.index)}`,
    description: formatSamples(column),
  }));
  return [{ value: undefined, label: 'None' }, ...columnOptions];
}
