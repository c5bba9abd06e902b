import { isBlank, removeListMarker } from '../cell-text';
import { parseBooleanCell } from '../cell-values/boolean-cells';
import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import type { SheetRow } from '../sheet';
import type { ColumnMapping, SheetField } from '../sheet-fields';

/** The text of each field in one row. An unmapped field is empty. */
export type RowCells = Record<Exclude<SheetField, 'alternateName'>, string>;

const NON_COMPOSITION_PATTERN = /^(registered|monthly)$/i;

/** Converts Yes or No under a label such as "QRMP" or "Inactive" to the value that it states. */
function expandFlag(cell: string, label: string): string {
  const isSet = parseBooleanCell(cell);
  if (isSet === undefined) return cell;
  if (/qrmp|quarterly/i.test(label)) return isSet ? 'Quarterly' : 'Monthly';
  if (/composition/i.test(label) && !/regular/i.test(label))
    return isSet ? 'Composition' : 'Regular';
  if (/^(is.?)?(inactive|cancelled)/i.test(label)) return isSet ? 'Inactive' : 'Active';
  return cell;
}

/** "Registered" means Regular only in a column that contrasts it with Composition, as Busy's does. */
function expandNonCompositionTerm(cell: string, { columns, mapping }: SheetLayout): string {
  if (!NON_COMPOSITION_PATTERN.test(cell)) return cell;
  const samples = columns.find(({ index }) => index === mapping.dealerType)?.samples ?? [];
  const hasSample = (pattern: RegExp): boolean => samples.some(({ text }) => pattern.test(text));
  if (!hasSample(/^compos/i) || hasSample(/^regular/i)) return cell;
  return /monthly/i.test(cell) ? 'Regular monthly' : 'Regular';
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
export function getRowCells(row: SheetRow, layout: SheetLayout): RowCells {
  const { sheet, mapping, header } = layout;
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
    name: isAtLineStart ? removeListMarker(name) : name,
    gstin: getCell('gstin'),
    dealerType: expandNonCompositionTerm(getChoiceCell('dealerType'), layout),
    filingFrequency: getChoiceCell('filingFrequency'),
    state: getCell('state'),
    mobileNumber: getCell('mobileNumber'),
    email: getCell('email'),
    notes: getCell('notes'),
    active: getChoiceCell('active'),
  };
}
