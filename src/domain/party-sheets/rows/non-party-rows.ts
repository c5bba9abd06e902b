import { isGstinCell } from '../cell-values/gstin-cell';
import { parseSchemeCell } from '../cell-values/scheme-cell';
import { listLabelMatches } from '../layout/header-labels';
import { countHeaderFields } from '../layout/header-row';
import { hasContent, listFilledCells, type SheetRow } from '../sheet';
import type { RowCells } from './row-cells';

const TOTAL_PATTERN =
  /^((grand |sub[ -]?)?totals?|count|कुल|योग)( (no\.? of )?(clients|parties|records|rows|count|योग))?[\s:=\d,.-]*$/i;
const FOOTNOTE_PATTERN =
  /^(\*|# |\/\/|(notes?|source|n\.?b\.?) ?[:-]|(prepared|generated|exported|printed|(last )?updated) ?(by|on|at|from|:)|page \d|end of )/i;

export function hasGstinOrDealerType(cells: RowCells): boolean {
  return isGstinCell(cells.gstin) || parseSchemeCell(cells.dealerType)?.dealerType !== undefined;
}

/** A column of checkboxes has the value FALSE in every unused row. */
export function isEmptyRow(row: SheetRow, cells: RowCells): boolean {
  return !hasContent(Object.values(cells)) || row.every((cell) => /^(false)?$/i.test(cell));
}

/** Sorting a sheet can move its header below some parties. Every other row above it is a title. */
export function isTitleRow(cells: RowCells): boolean {
  return (
    cells.name === '' || listLabelMatches(cells.name).length > 0 || !hasGstinOrDealerType(cells)
  );
}

export function isRepeatedHeader(row: SheetRow, cells: RowCells): boolean {
  return listLabelMatches(cells.name).length > 0 && countHeaderFields(row) > 0;
}

/** Returns why `row` is part of the sheet's layout, or `undefined` when it can be a party. */
export function findNonPartyReason(row: SheetRow, cells: RowCells): string | undefined {
  if (hasGstinOrDealerType(cells)) return undefined;

  const filledCells = listFilledCells(row);
  const [firstCell = ''] = filledCells;
  if (TOTAL_PATTERN.test(firstCell)) return 'a total, not a party';
  if (FOOTNOTE_PATTERN.test(firstCell)) return 'a note, not a party';

  const isSchemeHeading = filledCells.length === 1 && parseSchemeCell(firstCell) !== undefined;
  return isSchemeHeading || isRepeatedHeader(row, cells) ? 'a heading, not a party' : undefined;
}
