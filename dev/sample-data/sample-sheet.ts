import { capitalize } from 'es-toolkit';

import { DEALER_TYPE_LABELS } from '../../src/domain/parties/filing-profiles';
import { generateSampleParties } from './sample-parties';

const HEADER = ['Sr No', 'Client Name', 'GST No.', 'Scheme', 'Filing', 'Mobile No', 'Password'];

/** Returns a practitioner's client list: a header row, then one valid row for each party. */
export function generateSampleSheet(partyCount: number): string[][] {
  const rows = generateSampleParties(partyCount).map((party, index) => [
    String(index + 1),
    party.name,
    party.gstin ?? '',
    DEALER_TYPE_LABELS[party.dealerType],
    capitalize(party.filingFrequency ?? ''),
    String(9876500000 + index),
    `Sample@${index}`,
  ]);
  return [HEADER, ...rows];
}
