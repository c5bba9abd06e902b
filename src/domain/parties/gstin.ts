import { range, sumBy } from 'es-toolkit';

import { DEALER_TYPE_LABELS, DEALER_TYPES, type DealerType } from './filing-profiles';
import { findState, type StateCode } from './states';

export const GSTIN_LENGTH = 15;

/** An `ERROR_` result blocks saving; a `WARNING_` result does not. */
export type GstinValidationResult =
  'VALID' | 'WARNING_CHECK_CHARACTER' | 'WARNING_STATE_CODE' | 'ERROR_LENGTH' | 'ERROR_FORMAT';

type GstinFormat = { pattern: RegExp; example: string };

const TAXPAYER_FORMAT: GstinFormat = {
  pattern: /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]Z[A-Z\d]$/,
  example: '27ABCDE1234F1Z0',
};

export const GSTIN_FORMATS: Record<DealerType, GstinFormat> = {
  REGULAR: TAXPAYER_FORMAT,
  COMPOSITION: TAXPAYER_FORMAT,
  ISD: TAXPAYER_FORMAT,
  TDS: { pattern: /^\d{2}[A-Z]{4}[A-Z\d]\d{4}[A-Z][A-Z\d]D[A-Z\d]$/, example: '27ABCD01234E1D5' },
  TCS: { pattern: /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]C[A-Z\d]$/, example: '27ABCDE1234F1C9' },
};

/** Also removes the invisible format characters that text copied from a chat or PDF can have. */
export function normalizeGstin(input: string): string {
  return input.replace(/[\s\p{Cf}]/gu, '').toUpperCase();
}

/** Calculates the Luhn mod 36 check character from the first 14 characters of `gstin`. */
export function calculateCheckCharacter(gstin: string): string {
  const products = [...gstin.slice(0, GSTIN_LENGTH - 1)].map(
    (character, index) => parseInt(character, 36) * (index % 2 === 0 ? 1 : 2),
  );
  const total = sumBy(products, (product) => Math.floor(product / 36) + (product % 36));
  return ((36 - (total % 36)) % 36).toString(36).toUpperCase();
}

/** Returns `null` when `gstin` does not start with a known state code. */
export function getGstinStateCode(gstin: string | null): StateCode | null {
  return findState(normalizeGstin(gstin ?? '').slice(0, 2))?.code ?? null;
}

export function validateGstin(input: string, dealerType: DealerType): GstinValidationResult {
  const gstin = normalizeGstin(input);
  if (gstin.length !== GSTIN_LENGTH) return 'ERROR_LENGTH';
  if (!GSTIN_FORMATS[dealerType].pattern.test(gstin)) return 'ERROR_FORMAT';
  if (getGstinStateCode(gstin) === null) return 'WARNING_STATE_CODE';
  if (!gstin.endsWith(calculateCheckCharacter(gstin))) return 'WARNING_CHECK_CHARACTER';
  return 'VALID';
}

/** Completes each prefix of `gstin` with the rest of `example`, and finds the first that fails. */
function findInvalidCharacterIndex(gstin: string, { pattern, example }: GstinFormat): number {
  return range(1, GSTIN_LENGTH + 1).findIndex(
    (prefixLength) => !pattern.test(gstin.slice(0, prefixLength) + example.slice(prefixLength)),
  );
}

/** Returns the user's message for a normalized `gstin` whose result is `ERROR_FORMAT`. */
export function formatGstinFormatError(gstin: string, dealerType: DealerType): string {
  const matchingType = DEALER_TYPES.find((type) => GSTIN_FORMATS[type].pattern.test(gstin));
  if (matchingType) {
    return `GSTIN is in the ${DEALER_TYPE_LABELS[matchingType]} format, but the dealer type is ${DEALER_TYPE_LABELS[dealerType]}`;
  }
  const format = GSTIN_FORMATS[dealerType];
  const index = findInvalidCharacterIndex(gstin, format);
  const character = gstin.charAt(index);
  const characterName = /[A-Z]/.test(character) ? `the letter ${character}` : `“${character}”`;
  return `GSTIN cannot have ${characterName} as character ${index + 1}; it should look like ${format.example}`;
}
