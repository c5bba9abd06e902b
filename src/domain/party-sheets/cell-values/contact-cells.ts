import { trim } from 'es-toolkit';

import { parseMobileNumber } from '../../parties/mobile-number';
import { normalizeCharacters } from '../cell-text';

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;
const NUMBER_SEPARATOR_PATTERN = /[^\d+ ().\-‐–]+/;
/** A space also separates numbers when it follows a complete one. */
const COMPLETE_NUMBER_PATTERN = /\d{5} ?\d{5} /g;
/** An area code, a separator and a local number. */
const LANDLINE_PATTERN = /^(\(?0[1-8]\d{1,3}\)?|\+91[ -]?[1-8]\d)[ -]+[2-6]\d{2,3}[ -]?\d{3,4}$/;

/** Only the grouping distinguishes `080-23456789` from the mobile number `080234 56789`. */
export function isLandlineNumber(text: string): boolean {
  return LANDLINE_PATTERN.test(text);
}

/** Matches `9.87654E+09`, which a spreadsheet writes in place of the last digits of a number. */
export function hasLostDigits(cell: string): boolean {
  const [, fractionDigits = '', exponent = '0'] = SCIENTIFIC_NOTATION_PATTERN.exec(cell) ?? [];
  return fractionDigits.length < Number(exponent);
}

/** Undoes a spreadsheet's number format: an exponent, `.00` or grouping commas. */
function removeNumberFormat(text: string): string {
  return SCIENTIFIC_NOTATION_PATTERN.test(text)
    ? String(Number(text.replace(',', '.')))
    : text.replace(/[.,]00?$/, '').replace(/,/g, '');
}

/** Lists the valid mobile numbers in `cell`, each as 10 digits. */
export function listMobileNumbers(cell: string): string[] {
  if (hasLostDigits(cell) || isLandlineNumber(cell)) return [];
  const text = normalizeCharacters(cell);
  const singleNumber = parseMobileNumber(removeNumberFormat(text));
  if (singleNumber) return [singleNumber];
  return text
    .replace(COMPLETE_NUMBER_PATTERN, '$&/')
    .split(NUMBER_SEPARATOR_PATTERN)
    .filter((part) => !isLandlineNumber(trim(part, [' ', '(', ')'])))
    .flatMap((part) => parseMobileNumber(part) ?? []);
}

/** Lists the unvalidated email addresses in `cell`. */
export function listEmails(cell: string): string[] {
  return cell
    .replace(/(@[^\s@]+\.\w+)[\s/]+/g, '$1,')
    .split(/mailto:|[,;<>\n]/)
    .map((part) => part.trim())
    .filter((part) => /@.+\../.test(part));
}
