import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { PartyValues } from '../../domain/parties/party';
import { partyValuesSchema } from '../../domain/parties/party-schema';

export type PartyFieldProps = { form: UseFormReturn<PartyValues> };

/** When `savedValues` changes, the fields that the user has not edited follow it. */
export function usePartyForm(savedValues: PartyValues): UseFormReturn<PartyValues> {
  return useForm<PartyValues>({
    defaultValues: savedValues,
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
    resolver: joiResolver(partyValuesSchema),
    mode: 'onTouched',
  });
}
