import type { Party } from '../parties/party';
import { findGstin } from './cell-values/gstin-cell';
import type { ImportRow, ReadyRow, RowFixes } from './rows/import-row';
import { listGstinWarnings } from './rows/row-messages';

export type PartyIdentity = Pick<Party, 'name' | 'gstin'>;

/** Each list is in row order. */
export type ImportPreview = {
  readyRows: ReadyRow[];
  invalidRows: ImportRow[];
  /** The `DUPLICATE` and `EXCLUDED` rows. */
  skippedRows: ImportRow[];
};

/** A line that was not split into cells has its GSTIN in the name. */
function hasRegistration({ values, isDealerTypeMissing }: ImportRow): boolean {
  return !isDealerTypeMissing || values.gstin !== null || findGstin(values.name) !== undefined;
}

/** In an accounting export, such rows are bank, cash and expense ledgers. */
function excludeRowsWithoutRegistration(rows: ImportRow[]): ImportRow[] {
  const hasCompleteRow = rows.some(
    (row) => row.status !== 'EXCLUDED' && row.values.gstin !== null && !row.isDealerTypeMissing,
  );
  return rows.map((row) =>
    hasCompleteRow && !hasRegistration(row)
      ? { ...row, status: 'EXCLUDED', messages: ['no GSTIN or dealer type'] }
      : row,
  );
}

function applyFixes(rows: ImportRow[], fixes: RowFixes): ImportRow[] {
  return rows.map((row) => {
    const { rowNumber } = row;
    const values = fixes[rowNumber];
    return values
      ? { rowNumber, status: 'READY', values, messages: listGstinWarnings(values) }
      : row;
  });
}

function toNameKey(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** Compares each row with the existing parties and the earlier `READY` rows. */
function markDuplicates(rows: ImportRow[], existingParties: PartyIdentity[]): ImportRow[] {
  const reasonsByGstin = new Map(existingParties.map(({ gstin }) => [gstin, 'already added']));
  const reasonsByName = new Map(
    existingParties.map(({ name }) => [toNameKey(name), 'already added']),
  );

  return rows.map((row) => {
    if (row.status === 'EXCLUDED') return row;
    const { gstin, name } = row.values;
    const reason = gstin === null ? reasonsByName.get(toNameKey(name)) : reasonsByGstin.get(gstin);
    if (reason) return { ...row, status: 'DUPLICATE', messages: [reason] };

    if (row.status === 'READY') {
      reasonsByGstin.set(gstin, `same GSTIN as row ${row.rowNumber}`);
      reasonsByName.set(toNameKey(name), `same name as row ${row.rowNumber}`);
    }
    return row;
  });
}

/** Applies the user's fixes and the rules that depend on other rows. */
export function buildImportPreview(
  parsedRows: ImportRow[],
  existingParties: PartyIdentity[],
  fixes: RowFixes = {},
): ImportPreview {
  const fixedRows = applyFixes(excludeRowsWithoutRegistration(parsedRows), fixes);
  const rows = markDuplicates(fixedRows, existingParties);
  return {
    readyRows: rows.filter((row) => row.status === 'READY'),
    invalidRows: rows.filter(({ status }) => status === 'INVALID'),
    skippedRows: rows.filter(({ status }) => status === 'DUPLICATE' || status === 'EXCLUDED'),
  };
}

/** The number of rows that each of the preview's options and notices concerns. */
export type PreviewCounts = Record<
  'missingDealerType' | 'invalidContact' | 'defaultedFrequency' | 'composition',
  number
>;

export function getPreviewCounts({ readyRows, invalidRows }: ImportPreview): PreviewCounts {
  const partyRows = [...readyRows, ...invalidRows];
  const regularRows = readyRows.filter(({ values }) => values.dealerType === 'REGULAR');
  return {
    missingDealerType: partyRows.filter((row) => row.isDealerTypeMissing).length,
    invalidContact: partyRows.filter((row) => row.hasInvalidContact).length,
    defaultedFrequency: regularRows.filter((row) => row.isFrequencyMissing).length,
    composition: readyRows.filter(({ values }) => values.dealerType === 'COMPOSITION').length,
  };
}
