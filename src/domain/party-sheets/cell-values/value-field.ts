import { isPlaceholder } from '../cell-text';
import type { SheetField } from '../sheet-fields';
import { parseRegistrationStatusCell } from './boolean-cells';
import { hasLostDigits, listEmails, listMobileNumbers } from './contact-cells';
import { isGstinCell } from './gstin-cell';
import { parseSchemeCell } from './scheme-cell';
import { parseStateCell } from './state-cell';

/** Longer text is never the value of a field other than the notes. */
const MAX_VALUE_LENGTH = 200;

/** Returns the field whose value `cell` is. Names and notes have no recognizable form. */
export function findValueField(cell: string): SheetField | undefined {
  if (isPlaceholder(cell) || cell.length > MAX_VALUE_LENGTH) return undefined;
  if (isGstinCell(cell)) return 'gstin';

  const scheme = parseSchemeCell(cell);
  if (scheme?.dealerType) return 'dealerType';
  if (scheme?.filingFrequency) return 'filingFrequency';

  // A password can contain a mobile number, so the cell must have nothing but numbers.
  const isMobileCell = /^[\d\s+().,;/-]+$/.test(cell) && listMobileNumbers(cell).length > 0;
  if (isMobileCell || hasLostDigits(cell)) return 'mobileNumber';
  if (listEmails(cell).length > 0) return 'email';
  if (parseRegistrationStatusCell(cell) !== undefined) return 'active';
  // A state code without a name is indistinguishable from a serial number.
  return /\p{L}/u.test(cell) && parseStateCell(cell) ? 'state' : undefined;
}
