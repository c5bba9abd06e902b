import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { Icon } from '../../components/display/icon';
import { TextField } from '../../components/inputs/text-field';
import {
  getGstinStateCode,
  normalizeGstin,
  validateGstin,
  type GstinValidationResult,
} from '../../domain/parties/gstin';
import { findState } from '../../domain/parties/states';
import { useDuplicatePartyName } from '../../query-hooks/parties';
import type { PartyFieldProps } from './use-party-form';

const WARNING_MESSAGES: Partial<Record<GstinValidationResult, string>> = {
  WARNING_CHECK_CHARACTER: 'The last character does not match the rest.',
  WARNING_STATE_CODE: 'The first two digits are not a state code.',
};

/** Android's other keyboards compose words, and repeat letters when the text is uppercased. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

type Props = PartyFieldProps & {
  /** The party being edited, which is not a duplicate of itself. */
  partyId?: string;
};

/** Also fills the form's `stateCode` from the GSTIN. */
export function GstinField({ form, partyId }: Props): ReactNode {
  const { control } = form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name: 'gstin' });
  const dealerType = useWatch({ control, name: 'dealerType' });
  const gstin = value ?? '';
  const duplicateName = useDuplicatePartyName(gstin, partyId);
  // A sheet row that is being fixed can lack its dealer type.
  const validationResult = validateGstin(gstin, dealerType || 'REGULAR');
  const warnings = compact([
    WARNING_MESSAGES[validationResult],
    duplicateName && `${duplicateName} already has this GSTIN.`,
  ]);

  function changeGstin(text: string): void {
    const newStateCode = getGstinStateCode(text);
    if (newStateCode !== getGstinStateCode(gstin)) {
      form.setValue('stateCode', newStateCode ?? formState.defaultValues?.stateCode ?? null, {
        shouldDirty: true,
      });
      form.clearErrors('stateCode');
    }
    onChange(normalizeGstin(text) || null);
  }

  return (
    <TextField
      ref={ref}
      label="GSTIN (optional)"
      value={gstin}
      onChangeText={changeGstin}
      onBlur={onBlur}
      error={fieldState.error?.message}
      warning={warnings.length > 0 ? `${warnings.join(' ')} Check it, or save anyway.` : undefined}
      helperText={findState(getGstinStateCode(gstin))?.name}
      trailing={
        validationResult === 'VALID' &&
        !duplicateName && <Icon name="check-circle" color="done" size={20} />
      }
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
