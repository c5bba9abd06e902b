import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SelectField } from '../../components/inputs/select-field';
import { getGstinStateCode } from '../../domain/parties/gstin';
import { findState } from '../../domain/parties/states';
import { StatePickerSheet } from '../pickers/state-picker-sheet';
import type { PartyFieldProps } from './use-party-form';

/** Renders nothing while the GSTIN supplies the state. */
export function StateField({ form: { control } }: PartyFieldProps): ReactNode {
  const {
    field: { ref, value: stateCode, onChange },
    fieldState,
  } = useController({ control, name: 'stateCode' });
  const [gstin, filingFrequency] = useWatch({ control, name: ['gstin', 'filingFrequency'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A failed submit focuses the first invalid field, which can be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: (): void => setIsPickerOpen(true) }), []);

  if (stateCode !== null && stateCode === getGstinStateCode(gstin)) return null;
  return (
    <>
      <SelectField
        label={filingFrequency === 'QUARTERLY' ? 'State' : 'State (optional)'}
        valueText={findState(stateCode)?.name}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StatePickerSheet
          stateCode={stateCode}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
