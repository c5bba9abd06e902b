import { useWatch, type Control } from 'react-hook-form';

import { DEFAULT_PARTY_VALUES, type PartyValues } from '../../domain/parties/party';
import type { SavePartyInput } from '../../services/parties/save-party';

/**
 * Returns the input for the form's previews. It has only the values that determine tasks, so typing
 * in another field runs no query.
 */
export function useCalendarDraft(control: Control<PartyValues>, partyId: string): SavePartyInput {
  const [dealerType, filingFrequency, stateCode, optionalReturnTypes, active] = useWatch({
    control,
    name: ['dealerType', 'filingFrequency', 'stateCode', 'optionalReturnTypes', 'active'],
  });
  const values = { dealerType, filingFrequency, stateCode, optionalReturnTypes, active };
  return { partyId, values: { ...DEFAULT_PARTY_VALUES, ...values } };
}
