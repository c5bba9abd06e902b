import { isBlank } from '../cell-text';
import { parseBooleanCell } from '../cell-values/boolean-cells';
import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import type { SheetRow } from '../sheet';
import type { ColumnMapping, SheetField } from '../sheet-fields';

/** The text of each field in one row. An unmapped field is empty. */
export type RowCells = Record<Exclude<SheetField, 'alternateName'>, string>;

/** The "1." or bullet that starts a line of a typed list. */
const LIST_MARKER_PATTERN = /^(\d+[.)]|[-•])\s+/;

/** Converts Yes or No under a label such as "QRMP" or "Inactive" to the value that it states. */
function expandFlag(cell: string, label: string): string {
  const isSet = parseBooleanCell(cell);
  if (isSet === undefined) return cell;
  if (/qrmp|quarterly/i.test(label)) return isSet ? 'Quarterly' : 'Monthly';
  if (/composition/i.test(label)) return isSet ? 'Composition' : '';
  if (/^(is.?)?(inactive|cancelled)/i.test(label)) return isSet ? 'Inactive' : 'Active';
  return cell;
}

/** In a typed list, a party without a GSTIN can have no cell for it: "Leh Stores, Composition". */
function restoreOmittedGstinCell(row: SheetRow, { gstin, dealerType }: ColumnMapping): SheetRow {
  if (gstin === undefined || dealerType !== gstin + 1 || row.length > dealerType + 1) return row;
  const statedType = parseSchemeCell(row[gstin] ?? '')?.dealerType;
  return statedType && statedType !== 'UNREGISTERED'
    ? [...row.slice(0, gstin), '', ...row.slice(gstin)]
    : row;
}

/** Party values come only from the result, so an unmapped column is never stored. */
export function getRowCells(row: SheetRow, { sheet, mapping, header }: SheetLayout): RowCells {
  const alignedRow = restoreOmittedGstinCell(row, mapping);

  function getCell(field: SheetField): string {
    const columnIndex = mapping[field];
    if (columnIndex === undefined) return '';
    const cell = alignedRow[columnIndex] ?? '';
    return isBlank(cell) ? '' : cell;
  }

  function getChoiceCell(field: SheetField): string {
    const columnIndex = mapping[field];
    return columnIndex === undefined
      ? ''
      : expandFlag(getCell(field), header.labels[columnIndex] ?? '');
  }

  const name = (getCell('name') || getCell('alternateName')).replace(/\s+/g, ' ');
  const isAtLineStart = sheet.name === null && mapping.name === 0;
  return {
    name: isAtLineStart ? name.replace(LIST_MARKER_PATTERN, '') : name,
    gstin: getCell('gstin'),
    dealerType: getChoiceCell('dealerType'),
    filingFrequency: getChoiceCell('filingFrequency'),
    state: getCell('state'),
    mobileNumber: getCell('mobileNumber'),
    email: getCell('email'),
    notes: getCell('notes'),
    active: getChoiceCell('active'),
  };
}
