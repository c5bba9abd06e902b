import { maxBy, orderBy, uniq, without } from 'es-toolkit';

import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { ColumnMapping, SheetField } from '../sheet-fields';
import { isUnrelatedLabel, listLabelMatches } from './header-labels';
import { findNameColumnByValues, isFreeText } from './name-column';
import { getShare, MIN_SHARE, type ColumnSample, type SheetColumn } from './sheet-columns';

const SCHEME_FIELDS: SheetField[] = ['dealerType', 'filingFrequency'];
const VALUE_FIELDS: SheetField[] = [
  'gstin',
  ...SCHEME_FIELDS,
  'state',
  'mobileNumber',
  'email',
  'active',
];

function isScheme({ field }: ColumnSample): boolean {
  return field === 'dealerType' || field === 'filingFrequency';
}

function hasFieldValues(column: SheetColumn, field: SheetField): boolean {
  switch (field) {
    case 'name':
      return getShare(column, isFreeText) >= MIN_SHARE;
    case 'dealerType':
    case 'filingFrequency':
      // One column can mix the two: "Monthly", "QRMP", "Composition".
      return (
        getShare(column, isScheme) >= MIN_SHARE &&
        column.samples.some(({ text }) => parseSchemeCell(text)?.[field] !== undefined)
      );
    default:
      return getFieldShare(column, field) >= MIN_SHARE;
  }
}

function getFieldShare(column: SheetColumn, field: SheetField): number {
  return getShare(column, (sample) => sample.field === field);
}

/** Among the columns labelled as `field`, prefers one that has its values. */
function findColumnByLabel(columns: SheetColumn[], field: SheetField): SheetColumn | undefined {
  const candidates = columns.flatMap((column) => {
    const match = listLabelMatches(column.label).find((labelMatch) => labelMatch.field === field);
    const hasValues = hasFieldValues(column, field);
    return match && (hasValues || !match.isAmbiguous)
      ? [{ column, hasValues, rank: match.rank, share: getFieldShare(column, field) }]
      : [];
  });
  return orderBy(candidates, ['hasValues', 'rank', 'share'], ['desc', 'asc', 'desc'])[0]?.column;
}

/** One repeated letter, such as M for male, does not identify a column. */
function hasOnlyOneLetter({ samples }: SheetColumn): boolean {
  const values = samples.filter(({ field }) => field !== undefined).map(({ text }) => text);
  return uniq(values).join('').length === 1;
}

/** A GSTIN is unmistakable, so it is accepted under any label, such as "GST ID" or "GSTIN/PAN". */
function findColumnByValues(columns: SheetColumn[], field: SheetField): SheetColumn | undefined {
  const candidates = columns
    .filter(({ label }) => field === 'gstin' || !isUnrelatedLabel(label))
    .filter((column) => hasFieldValues(column, field) && !hasOnlyOneLetter(column));
  return maxBy(candidates, (column) => getFieldShare(column, field));
}

/** Maps by label first, then by values. Notes are mapped only by label. */
export function detectColumnMapping(columns: SheetColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  let unmappedColumns = columns;

  function mapField(field: SheetField, column: SheetColumn | undefined): void {
    if (!column || mapping[field] !== undefined) return;
    mapping[field] = column.index;
    unmappedColumns = without(unmappedColumns, column);
  }

  mapField('name', findColumnByLabel(unmappedColumns, 'name'));
  mapField('alternateName', findColumnByLabel(unmappedColumns, 'name'));
  for (const field of VALUE_FIELDS) mapField(field, findColumnByLabel(unmappedColumns, field));
  // A column labelled "Remarks" can contain the scheme instead of notes.
  for (const field of SCHEME_FIELDS) mapField(field, findColumnByValues(unmappedColumns, field));
  mapField('notes', findColumnByLabel(unmappedColumns, 'notes'));
  for (const field of VALUE_FIELDS) mapField(field, findColumnByValues(unmappedColumns, field));
  mapField('name', findNameColumnByValues(unmappedColumns, mapping.gstin));
  return mapping;
}
