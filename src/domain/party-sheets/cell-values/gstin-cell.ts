import { isPlaceholder, splitWords } from '../cell-text';
import { parseSchemeCell } from './scheme-cell';

/** The shape that every dealer type's GSTIN has. */
export const GSTIN_PATTERN = /\d{2}[A-Z]{4}[A-Z\d]\d{4}[A-Z][A-Z\d]{3}/i;
const LABEL_PATTERN = /^GST(IN)?(NO)?/;
const NOT_ISSUED_PATTERN = /^(applied( for)?|pending|awaited|(in|under) process)$/i;

/** Returns the first GSTIN that `text` contains. */
export function findGstin(text: string): string | undefined {
  return GSTIN_PATTERN.exec(text)?.[0].toUpperCase();
}

function removeSeparators(cell: string): string {
  return splitWords(cell).join('').toUpperCase().replace(LABEL_PATTERN, '');
}

export function isGstinCell(cell: string): boolean {
  const text = removeSeparators(cell);
  return findGstin(text) === text;
}

/** Matches "URP" or "Unregistered" in place of a GSTIN. */
export function isUnregisteredMarker(cell: string): boolean {
  return !findGstin(cell) && parseSchemeCell(cell)?.dealerType === 'UNREGISTERED';
}

/** Returns the unvalidated GSTIN, or `null` when `cell` says that there is none. */
export function parseGstinCell(cell: string): string | null {
  const isAbsent =
    isPlaceholder(cell) || NOT_ISSUED_PATTERN.test(cell) || isUnregisteredMarker(cell);
  return isAbsent ? null : removeSeparators(cell);
}
