import {
  parseSchemeCell,
  SCHEME_WORD_PATTERN,
  type StatedScheme,
} from '../cell-values/scheme-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import { listFilledCells, type SheetRow } from '../sheet';
import { hasGstinOrDealerType } from './non-party-rows';
import type { RowCells } from './row-cells';

/** Reads "Composition dealers". An abbreviation states nothing, since "C" can be an index letter. */
function parseHeading(heading: string): StatedScheme | undefined {
  return SCHEME_WORD_PATTERN.test(heading) ? parseSchemeCell(heading) : undefined;
}

/** Returns the scheme that the last title above the header, or else the sheet's name, states. */
export function getTitleScheme({ sheet, header }: SheetLayout): StatedScheme {
  const titleRows = sheet.rows.slice(0, header.rowNumber).slice(0, -1);
  const titles = [sheet.name ?? '', ...titleRows.map((row) => row.join(' '))];
  return titles.flatMap((title) => parseHeading(title) ?? []).at(-1) ?? {};
}

/** Returns the scheme of the section that `row` starts, or `undefined` when it starts none. */
export function findSectionScheme(row: SheetRow, cells: RowCells): StatedScheme | undefined {
  const filledCells = listFilledCells(row);
  const text = filledCells.join(' ');
  const isPossibleHeading = filledCells.length === 1 || SCHEME_WORD_PATTERN.test(text);
  return isPossibleHeading && !hasGstinOrDealerType(cells) ? (parseHeading(text) ?? {}) : undefined;
}
