import { compact, uniq } from 'es-toolkit';

import { getGstinStateCode } from '../../parties/gstin';
import { DEFAULT_PARTY_VALUES } from '../../parties/party';
import { findState, type StateCode } from '../../parties/states';
import { isPlaceholder } from '../cell-text';
import { parseBooleanCell, parseRegistrationStatusCell } from '../cell-values/boolean-cells';
import { isLandlineNumber, listEmails, listMobileNumbers } from '../cell-values/contact-cells';
import { findGstin, isUnregisteredMarker, parseGstinCell } from '../cell-values/gstin-cell';
import { parseSchemeCell, type StatedScheme } from '../cell-values/scheme-cell';
import { parseStateCell } from '../cell-values/state-cell';
import type { PartyDraft } from './import-row';
import type { RowCells } from './row-cells';
import { formatUnrecognized, quoteCell } from './row-messages';

/** What remains of text that was once saved or opened in the wrong encoding. */
const GARBLED_TEXT_PATTERN = /\?\?|\uFFFD|à[¤¥]|â€|Ã[\x80-\xBF]/;
const PASSWORD_PATTERN = /[a-z][@#$]\w*\d{3}/i;

type Reading<Value> = { value: Value; error?: string; warning?: string };

export type DraftReading = {
  draft: PartyDraft;
  isUnregistered: boolean;
  isDealerTypeMissing: boolean;
  /** Problems of the cells that `draft` cannot represent, such as an unknown state name. */
  errors: string[];
  warnings: string[];
};

function readName(value: string, gstin: string | null): Reading<string> {
  if (GARBLED_TEXT_PATTERN.test(value)) {
    return { value, error: 'name has lost characters; save the original as .xlsx or CSV UTF-8' };
  }
  if (PASSWORD_PATTERN.test(value)) return { value, error: 'name seems to contain a password' };
  const gstinInName = findGstin(value);
  return gstinInName && gstinInName !== gstin
    ? { value, error: 'name contains a GSTIN; type one party a line, with commas between details' }
    : { value };
}

/** Either cell can state both the dealer type and the frequency. They override `fallbackScheme`. */
function readScheme(
  { dealerType, filingFrequency }: RowCells,
  fallbackScheme: StatedScheme,
): Reading<StatedScheme> {
  const typeScheme = parseSchemeCell(dealerType);
  const frequencyScheme = parseSchemeCell(filingFrequency);
  const dealerTypes = uniq(compact([typeScheme?.dealerType, frequencyScheme?.dealerType]));
  const frequencies = uniq(
    compact([frequencyScheme?.filingFrequency, typeScheme?.filingFrequency]),
  );
  const value = {
    dealerType: dealerTypes[0] ?? fallbackScheme.dealerType,
    filingFrequency: frequencies[0] ?? fallbackScheme.filingFrequency,
  };

  if (!typeScheme) return { value, error: formatUnrecognized('dealer type', dealerType) };
  if (dealerTypes.length > 1 || frequencies.length > 1) {
    const error = `dealer type ${quoteCell(dealerType)} and frequency ${quoteCell(filingFrequency)} disagree`;
    return { value, error };
  }
  const isFrequencyUsed = value.dealerType === undefined || value.dealerType === 'REGULAR';
  return !frequencyScheme && isFrequencyUsed
    ? { value, error: formatUnrecognized('frequency', filingFrequency) }
    : { value };
}

/** The state of the GSTIN takes precedence, as it does on the party form. */
function readState(cell: string, gstin: string | null): Reading<StateCode | null> {
  const gstinState = findState(getGstinStateCode(gstin));
  if (isPlaceholder(cell)) return { value: gstinState?.code ?? null };

  const value = parseStateCell(cell);
  if (gstinState && gstinState.code !== value) {
    const warning = `state is ${gstinState.name}, from the GSTIN, not ${quoteCell(cell)}`;
    return { value: gstinState.code, warning };
  }
  return value ? { value } : { value: null, error: formatUnrecognized('state', cell) };
}

/** Returns the cell's text when `listValues` finds nothing in it, so that validation rejects it. */
function readFirstValue(
  cell: string,
  listValues: (cell: string) => string[],
  subject: string,
): Reading<string | null> {
  if (isPlaceholder(cell)) return { value: null };
  const [value = cell, ...otherValues] = listValues(cell);
  return otherValues.length > 0
    ? { value, warning: `only the first ${subject} is kept` }
    : { value };
}

function readMobileNumber(cell: string): Reading<string | null> {
  return isLandlineNumber(cell)
    ? { value: null, warning: `the landline number ${quoteCell(cell)} is left out` }
    : readFirstValue(cell, listMobileNumbers, 'mobile number');
}

function readActive(cell: string): Reading<boolean> {
  const value = cell === '' || (parseBooleanCell(cell) ?? parseRegistrationStatusCell(cell));
  return value === undefined
    ? { value: true, error: formatUnrecognized('status', cell) }
    : { value };
}

/** Converts the text of a row to party values, without validating them. */
export function readDraft(cells: RowCells, fallbackScheme: StatedScheme): DraftReading {
  const gstin = parseGstinCell(cells.gstin);
  const name = readName(cells.name, gstin);
  const scheme = readScheme(cells, fallbackScheme);
  const state = readState(cells.state, gstin);
  const mobileNumber = readMobileNumber(cells.mobileNumber);
  const email = readFirstValue(cells.email, listEmails, 'email');
  const active = readActive(cells.active);
  const readings = [name, scheme, state, mobileNumber, email, active];
  const { dealerType, filingFrequency = null } = scheme.value;

  return {
    draft: {
      ...DEFAULT_PARTY_VALUES,
      name: name.value,
      gstin,
      dealerType: dealerType === 'UNREGISTERED' ? undefined : dealerType,
      filingFrequency,
      stateCode: state.value,
      mobileNumber: mobileNumber.value,
      email: email.value,
      notes: cells.notes,
      active: active.value,
    },
    isUnregistered: dealerType ? dealerType === 'UNREGISTERED' : isUnregisteredMarker(cells.gstin),
    isDealerTypeMissing: !dealerType && parseSchemeCell(cells.dealerType) !== undefined,
    errors: readings.flatMap(({ error }) => error ?? []),
    warnings: readings.flatMap(({ warning }) => warning ?? []),
  };
}
