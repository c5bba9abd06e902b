import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SwitchRow } from '../../components/inputs/switch';
import { findState, getQuarterlyGstr3bDueDay, type StateCode } from '../../domain/parties/states';
import type { PartyFieldProps } from './use-party-form';

const DUE_DAY_ORDINALS = { 22: '22nd', 24: '24th' };

function formatQuarterlyDueDay(stateCode: StateCode | null): string {
  const state = findState(stateCode);
  if (!state) return 'Choose a state to set the GSTR-3B date';
  return `GSTR-3B on the ${DUE_DAY_ORDINALS[getQuarterlyGstr3bDueDay(stateCode)]} in ${state.name}`;
}

/** Applies only to a Regular dealer. */
export function QuarterlyFilingRow({ form }: PartyFieldProps): ReactNode {
  const [filingFrequency, stateCode] = useWatch({
    control: form.control,
    name: ['filingFrequency', 'stateCode'],
  });
  const isQuarterly = filingFrequency === 'QUARTERLY';
  return (
    <SwitchRow
      title="Files quarterly (QRMP)"
      subtitle={isQuarterly ? formatQuarterlyDueDay(stateCode) : 'Off: files every month'}
      isOn={isQuarterly}
      onChange={(isOn) => {
        form.setValue('filingFrequency', isOn ? 'QUARTERLY' : 'MONTHLY', { shouldDirty: true });
        form.clearErrors(['filingFrequency', 'stateCode']);
      }}
    />
  );
}
