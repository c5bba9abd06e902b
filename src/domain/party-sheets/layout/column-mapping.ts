import { maxBy, sortBy, uniqBy, without } from 'es-toolkit';

import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { ColumnMapping, SheetField } from '../sheet-fields';
import { isUnrelatedLabel, listLabelMatches } from './header-labels';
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

/** Also matches a word in a script that has no capitals. */
function isCapitalizedWord({ text }: Sample): boolean {
  return /^(\p{Lu}\p{Ll}+|[\p{Lo}\p{M}]+)$/u.test(text);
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
      return getShare(column, (sample) => sample.field === field) >= MIN_SHARE;
  }
}

/** Among the columns labelled as `field`, prefers one that has its values. */
function findColumnByLabel(columns: SheetColumn[], field: SheetField): SheetColumn | undefined {
  const candidates = columns.flatMap((column) => {
    const match = listLabelMatches(column.label).find((labelMatch) => labelMatch.field === field);
    return match ? [{ column, ...match, hasValues: hasFieldValues(column, field) }] : [];
  });
  const rankedCandidates = sortBy(candidates, ['rank']);
  const bestCandidate =
    rankedCandidates.find(({ hasValues }) => hasValues) ??
    rankedCandidates.find(({ isAmbiguous }) => !isAmbiguous);
  return bestCandidate?.column;
}

/** Single letters, such as M for male, are not evidence without a label. */
function findColumnByValues(columns: SheetColumn[], field: SheetField): SheetColumn | undefined {
  const candidates = columns.filter(
    (column) =>
      !isUnrelatedLabel(column.label) &&
      hasFieldValues(column, field) &&
      column.samples.some((sample) => sample.field !== undefined && sample.text.length > 1),
  );
  return maxBy(candidates, (column) => getShare(column, (sample) => sample.field === field));
}

/**
 * User ids and passwords are single words. A column of single words is therefore accepted only when
 * it precedes every mapped column and each word is a capitalized word of letters alone.
 */
function findNameColumnByValues(
  columns: SheetColumn[],
  mapping: ColumnMapping,
): SheetColumn | undefined {
  const firstMappedIndex = Math.min(...Object.values(mapping));
  const distinctTextColumns = columns.filter(
    (column) =>
      !isUnrelatedLabel(column.label) &&
      hasFieldValues(column, 'name') &&
      uniqBy(column.samples, ({ text }) => text).length >= column.samples.length * MIN_SHARE,
  );
  return distinctTextColumns.find(
    (column) =>
      getShare(column, hasSeveralWords) >= MIN_SHARE ||
      (column.index < firstMappedIndex &&
        column.samples.every((sample) => hasSeveralWords(sample) || isCapitalizedWord(sample))),
  );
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
