import { uniqBy } from 'es-toolkit';

import { isPersonLabel, isUnrelatedLabel } from './header-labels';
import { getShare, MIN_SHARE, type ColumnSample, type SheetColumn } from './sheet-columns';

/** A word that follows another in the name of a business, or the prefix "M/s". */
const BUSINESS_WORD_PATTERN =
  /^m\/s|\s(traders?|trading|enterprises?|industries|agenc(y|ies)|associates|sons|brothers|bros|co|corporation|pvt|private|llp|stores?|mart|centre|works|mills?|services|solutions|sales|suppliers|distributors|exports|textiles?|garments|hardware|medicals?|pharma|electricals?|electronics|motors|jewellers|foods|sweets|kirana|steels?|transport|constructions?|engineering|printers)\b|\s(ट्रेडर्स|स्टोर|किराना|भंडार|एजेंसी)/i;
const MIN_BUSINESS_NAME_SHARE = 0.25;
const CREDENTIAL_SYMBOL_PATTERN = /[@#$_!]/;
/** A phrase, a capitalized word, or a word in a script that has no capitals. */
const NAME_PATTERN = /\s|^[\p{Lu}\p{Lo}][\p{L}\p{M}]*$/u;

/** Excludes codes and dates, which are mostly digits. */
export function isFreeText({ text, field }: ColumnSample): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = text.match(/\d/g)?.length ?? 0;
  return field === undefined && letterCount > digitCount;
}

function isPossibleName(sample: ColumnSample): boolean {
  const { text } = sample;
  return isFreeText(sample) && NAME_PATTERN.test(text) && !CREDENTIAL_SYMBOL_PATTERN.test(text);
}

/** A category such as "Medical store" has the same words, but repeats. */
function hasBusinessNames(column: SheetColumn): boolean {
  const names = column.samples.filter(({ text }) => BUSINESS_WORD_PATTERN.test(text));
  const distinctCount = uniqBy(names, ({ text }) => text).length;
  return distinctCount >= column.samples.length * MIN_BUSINESS_NAME_SHARE;
}

function findOnlyColumn(columns: SheetColumn[]): SheetColumn | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

/**
 * Finds the names when no label identifies them. A passphrase can have the form of a name, so the
 * result is `undefined`, and the user chooses, unless exactly one column has other evidence.
 */
export function findNameColumnByValues(
  columns: SheetColumn[],
  gstinIndex = Infinity,
): SheetColumn | undefined {
  const candidates = columns.filter(
    (column) => !isUnrelatedLabel(column.label) && getShare(column, isPossibleName) >= MIN_SHARE,
  );
  const onlyCandidate = findOnlyColumn(candidates);
  if (onlyCandidate && onlyCandidate.index < gstinIndex) return onlyCandidate;
  return (
    findOnlyColumn(candidates.filter(hasBusinessNames)) ??
    findOnlyColumn(candidates.filter(({ label }) => /name/i.test(label) || isPersonLabel(label)))
  );
}
