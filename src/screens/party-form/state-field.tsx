import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SelectField } from '../../components/inputs/select-field';
import { getGstinStateCode } from '../../domain/parties/gstin';
import { findState } from '../../domain/parties/states';
import { StatePickerSheet } from '../pickers/state-picker-sheet';
import type { PartyFieldProps } from './use-party-form';

type Props = PartyFieldProps & {
  /** Keeps the state from being cleared, even while the form's frequency is not quarterly. */
  hasQuarterlyScheme?: boolean;
};

/** Renders nothing while the GSTIN supplies the state. */
export function StateField({ form: { control }, hasQuarterlyScheme = false }: Props): ReactNode {
  const {
    field: { ref, value: stateCode, onChange },
    fieldState,
  } = useController({ control, name: 'stateCode' });
  const [gstin, filingFrequency] = useWatch({ control, name: ['gstin', 'filingFrequency'] });
  const isRequired = hasQuarterlyScheme || filingFrequency === 'QUARTERLY';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A failed submit focuses the first invalid field, which can be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: (): void => setIsPickerOpen(true) }), []);

  if (stateCode !== null && stateCode === getGstinStateCode(gstin)) return null;
  return (
    <>
      <SelectField
        label={isRequired ? 'State' : 'State (optional)'}
        valueText={findState(stateCode)?.name}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StatePickerSheet
          stateCode={stateCode}
          isClearable={!isRequired}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
