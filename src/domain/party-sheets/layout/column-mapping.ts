import { maxBy, orderBy, uniq, uniqBy, without } from 'es-toolkit';

import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { ColumnMapping, SheetField } from '../sheet-fields';
import { isPersonLabel, isUnrelatedLabel, listLabelMatches } from './header-labels';
import type { SheetColumn } from './sheet-columns';

type Sample = SheetColumn['samples'][number];

const MIN_SHARE = 0.5;
const VALUE_FIELDS: SheetField[] = [
  'gstin',
  'dealerType',
  'filingFrequency',
  'state',
  'mobileNumber',
  'email',
  'active',
];

/** Returns the fraction of the column's samples that satisfy `predicate`. */
function getShare({ samples }: SheetColumn, predicate: (sample: Sample) => boolean): number {
  return samples.filter(predicate).length / Math.max(samples.length, 1);
}

/** Excludes codes and dates, which are mostly digits. */
function isFreeText({ text, field }: Sample): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = text.match(/\d/g)?.length ?? 0;
  return field === undefined && letterCount > digitCount;
}

function hasSeveralWords({ text }: Sample): boolean {
  return /\s/.test(text);
}

/** Matches a phrase, a capitalized word, or a word in a script that has no capitals. */
function isPlainName(sample: Sample): boolean {
  return hasSeveralWords(sample) || /^[\p{Lu}\p{Lo}][\p{L}\p{M}]*$/u.test(sample.text);
}

function isScheme({ field }: Sample): boolean {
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

/**
 * User ids and passwords are single words. A column of single words is therefore accepted only when
 * it precedes the GSTIN or the dealer type, and each word is capitalized and has only letters.
 */
function findNameColumnByValues(
  columns: SheetColumn[],
  { gstin, dealerType }: ColumnMapping,
): SheetColumn | undefined {
  const keyIndexes = [gstin, dealerType].filter((index) => index !== undefined);
  const candidates = columns
    .filter((column) => !isUnrelatedLabel(column.label) && hasFieldValues(column, 'name'))
    .map((column) => ({
      column,
      isParty: !isPersonLabel(column.label),
      isVaried: uniqBy(column.samples, ({ text }) => text).length > column.samples.length / 2,
      isLeading: keyIndexes.length === 0 || column.index < Math.max(...keyIndexes),
      hasPhrases: getShare(column, hasSeveralWords) >= MIN_SHARE,
    }))
    .filter(
      ({ column, isLeading, hasPhrases }) =>
        hasPhrases || (isLeading && column.samples.every(isPlainName)),
    );
  return orderBy(candidates, ['isParty', 'isLeading', 'isVaried', 'hasPhrases'], ['desc'])[0]
    ?.column;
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
  mapField('notes', findColumnByLabel(unmappedColumns, 'notes'));
  for (const field of VALUE_FIELDS) mapField(field, findColumnByLabel(unmappedColumns, field));
  for (const field of VALUE_FIELDS) mapField(field, findColumnByValues(unmappedColumns, field));
  mapField('name', findNameColumnByValues(unmappedColumns, mapping));
  return mapping;
}
