import { useWatch, type Control } from 'react-hook-form';

import { toIsoMonth } from '../../domain/calendar/dates';
import { DEFAULT_PARTY_VALUES, type Party, type PartyValues } from '../../domain/parties/party';
import { isSchemeChange, suggestStartMonth } from '../../domain/parties/scheme-changes';
import { useToday } from '../../query-hooks/today';
import type { SavePartyInput } from '../../services/parties/save-party';

/**
 * Returns the input for the form's previews. It has only the values that determine tasks, so typing
 * in another field runs no query. It assumes that a scheme change starts in the suggested month.
 */
export function useCalendarDraft(
  control: Control<PartyValues>,
  partyId: string,
  savedParty: Party | undefined,
): SavePartyInput {
  const currentMonth = toIsoMonth(useToday());
  const [dealerType, filingFrequency, stateCode, optionalReturnTypes, active] = useWatch({
    control,
    name: ['dealerType', 'filingFrequency', 'stateCode', 'optionalReturnTypes', 'active'],
  });
  const values = {
    ...DEFAULT_PARTY_VALUES,
    dealerType,
    filingFrequency,
    stateCode,
    optionalReturnTypes,
    active,
  };
  if (!savedParty || !isSchemeChange(savedParty.filingProfiles, values)) return { partyId, values };

  const startMonth = suggestStartMonth(savedParty.filingProfiles, values, currentMonth);
  return { partyId, values, profileChange: { kind: 'SCHEME_CHANGE', startMonth } };
}
