import { maxBy, sortBy, uniqBy } from 'es-toolkit';

import { parseSchemeCell } from '../cell-values/scheme-cell';
import type { ColumnMapping, SheetField } from '../sheet-fields';
import { isUnrelatedLabel, listLabelMatches } from './header-labels';
import type { SheetColumn } from './sheet-columns';

type Sample = SheetColumn['samples'][number];
type ColumnFinder = (columns: SheetColumn[], field: SheetField) => SheetColumn | undefined;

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

/** A column of schemes can mix dealer types and frequencies: "Monthly", "QRMP", "Composition". */
function hasFieldValues(column: SheetColumn, field: SheetField): boolean {
  if (field !== 'dealerType' && field !== 'filingFrequency') {
    return getShare(column, (sample) => sample.field === field) >= MIN_SHARE;
  }
  const isScheme = (sample: Sample): boolean =>
    sample.field === 'dealerType' || sample.field === 'filingFrequency';
  return (
    getShare(column, isScheme) >= MIN_SHARE &&
    column.samples.some(({ text }) => parseSchemeCell(text)?.[field] !== undefined)
  );
}

function isFreeText({ text, field }: Sample): boolean {
  return field === undefined && /\p{L}/u.test(text);
}

/** Among the columns labelled as `field`, prefers one that has its values. */
const findColumnByLabel: ColumnFinder = (columns, field) => {
  const candidates = columns.flatMap((column) => {
    const match = listLabelMatches(column.label).find((labelMatch) => labelMatch.field === field);
    return match ? [{ column, ...match, hasValues: hasFieldValues(column, field) }] : [];
  });
  const rankedCandidates = sortBy(candidates, ['rank']);
  const bestCandidate =
    rankedCandidates.find(({ hasValues }) => hasValues) ??
    rankedCandidates.find(({ isAmbiguous }) => !isAmbiguous);
  return bestCandidate?.column;
};

/** Single letters, such as M for male, are not evidence without a label. */
const findColumnByValues: ColumnFinder = (columns, field) => {
  const candidates = columns.filter(
    (column) =>
      !isUnrelatedLabel(column.label) &&
      hasFieldValues(column, field) &&
      column.samples.some((sample) => sample.field !== undefined && sample.text.length > 1),
  );
  return maxBy(candidates, (column) => getShare(column, (sample) => sample.field === field));
};

/** Excludes a column that has only numbers or other fields' values, as "Dealer" can. */
const findNameColumnByLabel: ColumnFinder = (columns) =>
  findColumnByLabel(
    columns.filter(({ samples }) => samples.length === 0 || samples.some(isFreeText)),
    'name',
  );

/**
 * User ids and passwords are single words, so a column of single words is accepted only when it is
 * the first column of text and each word is capitalized and has nothing but letters.
 */
const findNameColumnByValues: ColumnFinder = (columns) => {
  const textColumns = columns.filter(
    (column) =>
      !isUnrelatedLabel(column.label) &&
      getShare(column, isFreeText) >= MIN_SHARE &&
      uniqBy(column.samples, ({ text }) => text).length >= column.samples.length * MIN_SHARE,
  );
  return textColumns.find(
    (column, index) =>
      getShare(column, ({ text }) => /\S\s+\S/.test(text)) >= MIN_SHARE ||
      (index === 0 &&
        getShare(column, ({ text }) => /\s|^(\p{Lu}\p{Ll}+|[\p{Lo}\p{M}]+)$/u.test(text)) === 1),
  );
};

/** Each step chooses among the columns that the earlier steps left. Notes need a label. */
const DETECTION_STEPS: [SheetField[], ColumnFinder][] = [
  [['name', 'alternateName'], findNameColumnByLabel],
  [[...VALUE_FIELDS, 'notes'], findColumnByLabel],
  [VALUE_FIELDS, findColumnByValues],
  [['name'], findNameColumnByValues],
];

export function detectColumnMapping(columns: SheetColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const [fields, findColumn] of DETECTION_STEPS) {
    for (const field of fields.filter((stepField) => mapping[stepField] === undefined)) {
      const unmappedColumns = columns.filter(
        ({ index }) => !Object.values(mapping).includes(index),
      );
      const column = findColumn(unmappedColumns, field);
      if (column) mapping[field] = column.index;
    }
  }
  return mapping;
}
