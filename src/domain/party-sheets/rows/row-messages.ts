import { formatCount, formatNumber } from '../../formatting/text-formats';
import { formatGstinFormatError, GSTIN_LENGTH, validateGstin } from '../../parties/gstin';
import type { PartyValues } from '../../parties/party';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../parties/party-schema';
import { abbreviateCell } from '../cell-text';
import { hasLostDigits } from '../cell-values/contact-cells';
import type { PartyDraft } from './import-row';

export function quoteCell(cell: string): string {
  return `“${abbreviateCell(cell)}”`;
}

export function formatUnrecognized(subject: string, cell: string): string {
  return `${subject} ${quoteCell(cell)} is not recognised`;
}

function formatGstinError(gstin: string, { dealerType = 'REGULAR' }: PartyDraft): string {
  return gstin.length === GSTIN_LENGTH
    ? formatGstinFormatError(gstin, dealerType)
    : `GSTIN has ${formatCount(gstin.length, 'character')}`;
}

/** Returns the cause that follows "Row 3:" when `partyValuesSchema` rejects `field` of `draft`. */
export function formatFieldError(field: keyof PartyValues, draft: PartyDraft): string {
  const text = String(draft[field] ?? '');
  switch (field) {
    case 'name':
      return text === '' ? 'name is empty' : `name is longer than ${MAX_NAME_LENGTH} characters`;
    case 'gstin':
      return formatGstinError(text, draft);
    case 'dealerType':
      return 'dealer type is empty';
    case 'stateCode':
      return 'quarterly, but no state';
    case 'mobileNumber':
      return hasLostDigits(text)
        ? `mobile ${quoteCell(text)} has lost digits; import the original .xlsx instead`
        : `mobile ${quoteCell(text)} is not a 10-digit mobile number`;
    case 'notes':
      return `notes are longer than ${formatNumber(MAX_NOTES_LENGTH)} characters`;
    default:
      return `${field} ${quoteCell(text)} is not valid`;
  }
}

export function listGstinWarnings({ gstin, dealerType }: PartyValues): string[] {
  switch (gstin && validateGstin(gstin, dealerType)) {
    case 'WARNING_CHECK_CHARACTER':
      return ['the GSTIN’s last character does not match the rest'];
    case 'WARNING_STATE_CODE':
      return ['the GSTIN does not start with a state code'];
    default:
      return [];
  }
}
