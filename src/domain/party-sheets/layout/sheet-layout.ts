import { omitBy, orderBy } from 'es-toolkit';

import { hasContent, MAX_DATA_ROW_COUNT, type Sheet } from '../sheet';
import type { ColumnMapping, SheetField } from '../sheet-fields';
import { UnreadableSheetError } from '../unreadable-sheet-error';
import { detectColumnMapping } from './column-mapping';
import { findHeader, type SheetHeader } from './header-row';
import { listSheetColumns, type SheetColumn } from './sheet-columns';

/** Where the parties are in `sheet`. */
export type SheetLayout = {
  sheet: Sheet;
  header: SheetHeader;
  columns: SheetColumn[];
  mapping: ColumnMapping;
};

const AUXILIARY_SHEET_PATTERN = /\b(instructions?|read ?me|help|examples?|samples?|old|archive)\b/i;

function detectLayout(sheet: Sheet, header = findHeader(sheet.rows)): SheetLayout {
  const columns = listSheetColumns(sheet.rows, header);
  return { sheet, header, columns, mapping: detectColumnMapping(columns) };
}

export function countDataRows({ sheet, header }: SheetLayout): number {
  return sheet.rows.slice(header.rowNumber).filter(hasContent).length;
}

function countKeyFields({ mapping }: SheetLayout): number {
  return [mapping.name, mapping.gstin, mapping.dealerType].filter((index) => index !== undefined)
    .length;
}

/** Returns the layout of each sheet that has data, with the likeliest list of parties first. */
export function detectLayouts(sheets: Sheet[]): [SheetLayout, ...SheetLayout[]] {
  const layouts = sheets.map((sheet) => detectLayout(sheet));
  if (layouts.some((layout) => countDataRows(layout) > MAX_DATA_ROW_COUNT)) {
    throw new UnreadableSheetError('TOO_MANY_ROWS');
  }
  const [bestLayout, ...otherLayouts] = orderBy(
    layouts.filter((layout) => countDataRows(layout) > 0),
    [
      (layout): number => Number(countKeyFields(layout) > 1),
      ({ sheet }): number => Number(!sheet.isHidden),
      ({ sheet }): number => Number(!AUXILIARY_SHEET_PATTERN.test(sheet.name ?? '')),
      countKeyFields,
      countDataRows,
    ],
    ['desc'],
  );
  if (!bestLayout) throw new UnreadableSheetError('NO_ROWS');
  return [bestLayout, ...otherLayouts];
}

/** Maps `field` to a column, which no other field then reads. `undefined` unmaps the field. */
export function remapField(
  layout: SheetLayout,
  field: SheetField,
  columnIndex: number | undefined,
): SheetLayout {
  const mapping = omitBy(layout.mapping, (index, key) => key === field || index === columnIndex);
  return {
    ...layout,
    mapping: columnIndex === undefined ? mapping : { ...mapping, [field]: columnIndex },
  };
}

/** Detects the columns again with the header in row `rowNumber`, or with no header for 0. */
export function moveHeader({ sheet }: SheetLayout, rowNumber: number): SheetLayout {
  return detectLayout(sheet, { rowNumber, labels: sheet.rows[rowNumber - 1] ?? [] });
}
