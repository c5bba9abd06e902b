import { parseBooleanCell } from '../cell-values/boolean-cells';
import type { SheetLayout } from '../layout/sheet-layout';
import type { SheetRow } from '../sheet';
import type { SheetField } from '../sheet-fields';
import { isBlank } from '../cell-text';

/** The text of each field in one row. An unmapped field is empty. */
export type RowCells = Record<Exclude<SheetField, 'alternateName'>, string>;

/** Converts Yes or No under a label such as "QRMP" or "Composition" to the scheme that it states. */
function expandSchemeFlag(cell: string, label: string): string {
  const isSet = parseBooleanCell(cell);
  if (isSet === undefined) return cell;
  if (/qrmp|quarterly/i.test(label)) return isSet ? 'Quarterly' : 'Monthly';
  if (/composition/i.test(label)) return isSet ? 'Composition' : '';
  return cell;
}

/** The only reader of a row's cells, so an unmapped column reaches no party. */
export function getRowCells(row: SheetRow, { mapping, header }: SheetLayout): RowCells {
  function getCell(field: SheetField, cells = row): string {
    const columnIndex = mapping[field];
    const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    return isBlank(cell) ? '' : cell;
  }
  const getSchemeCell = (field: SheetField): string =>
    expandSchemeFlag(getCell(field), getCell(field, header.labels));

  return {
    name: (getCell('name') || getCell('alternateName')).replace(/\s+/g, ' '),
    gstin: getCell('gstin'),
    dealerType: getSchemeCell('dealerType'),
    filingFrequency: getSchemeCell('filingFrequency'),
    state: getCell('state'),
    mobileNumber: getCell('mobileNumber'),
    email: getCell('email'),
    notes: getCell('notes'),
    active: getCell('active'),
  };
}
