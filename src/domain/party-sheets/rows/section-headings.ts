import {
  parseSchemeCell,
  SCHEME_WORD_PATTERN,
  type StatedScheme,
} from '../cell-values/scheme-cell';
import type { SheetLayout } from '../layout/sheet-layout';
import { hasContent, type SheetRow } from '../sheet';
import { hasGstinOrDealerType, isRepeatedHeader } from './non-party-rows';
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

/** The four digits of a PAN identify a party's row even when its GSTIN is mistyped. */
function isPartyRow(cells: RowCells): boolean {
  return /\d{4}/.test(cells.gstin) || hasGstinOrDealerType(cells);
}

/**
 * Returns the scheme of the section that `row` starts, or `undefined` when it starts none. Any row
 * that can be a heading starts one, so a scheme never extends past an unrecognized heading.
 */
export function findSectionScheme(row: SheetRow, cells: RowCells): StatedScheme | undefined {
  if (!hasContent(row) || isPartyRow(cells) || isRepeatedHeader(row, cells)) return undefined;
  return parseHeading(row.join(' ')) ?? {};
}
