import { compact } from 'es-toolkit';

import { removeListMarker } from './cell-text';
import { findGstin, GSTIN_PATTERN } from './cell-values/gstin-cell';
import { parseSchemeCell, SCHEME_WORD_PATTERN } from './cell-values/scheme-cell';
import { isCredentialLabel } from './layout/header-labels';
import type { SheetRow } from './sheet';

const LABELLED_GSTIN_PATTERN = new RegExp(
  `(\\bGST(IN)?( ?No)?[\\s.:-]*)?\\b${GSTIN_PATTERN.source}\\b`,
  'i',
);
const MOBILE_NUMBER_PATTERN =
  /(?:\b(?:mo|mob|mobile|ph|phone)(?: no)?[\s.:-]*)?(?:\+91[ -]?|\b0?)([6-9]\d{4} ?\d{5})\b/i;
/** A scheme word at the start of a line belongs to the name, as in "Regular Traders". */
const SCHEME_START_PATTERN = new RegExp(`(\\Wno[nt]?)?\\W${SCHEME_WORD_PATTERN.source}`, 'i');
const OUTER_PUNCTUATION_PATTERN = /^[\s*,:/=)–—-]+|[\s*,:/=(–—-]+$/g;
/** A serial number, a delimiter, or part of a user id or password. */
const NON_NAME_TEXT_PATTERN = /^\d+ |[\t,;:|@#$_!]| - | {2}|[a-z]{3}\d/i;
const MAX_LINE_LENGTH = 200;

/**
 * Splits a line without delimiters, such as "1. Leh Stores 38AAACU5552C1ZG (Regular)", into name,
 * GSTIN, scheme and mobile number. Returns `line` as one cell when the extent of the name is unclear.
 */
export function splitTypedLine(line: string): SheetRow {
  if (line.length > MAX_LINE_LENGTH) return [line];
  const parts = removeListMarker(line.trim())
    .replace(SCHEME_START_PATTERN, '\n$&')
    .replace(LABELLED_GSTIN_PATTERN, '\n')
    .replace(MOBILE_NUMBER_PATTERN, '\n')
    .split('\n')
    .map((part) => part.replace(OUTER_PUNCTUATION_PATTERN, ''));
  const [name = '', ...schemeParts] = compact(parts);
  if (NON_NAME_TEXT_PATTERN.test(name) || isCredentialLabel(name) || parseSchemeCell(name)) {
    return [line];
  }

  const mobileNumber = MOBILE_NUMBER_PATTERN.exec(line)?.[1] ?? '';
  return [name, findGstin(line) ?? '', schemeParts.join(' '), mobileNumber];
}
