import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SelectField } from '../../components/inputs/select-field';
import type { SelectOption } from '../../components/inputs/single-select';
import { OptionSheet } from '../../components/overlays/option-sheet';
import {
  TURNOVER_BAND_LABELS,
  TURNOVER_BANDS,
  type TurnoverBand,
} from '../../domain/parties/party';
import type { PartyFieldProps } from './use-party-form';

const UNKNOWN_BAND_LABEL = 'Not known';

const TURNOVER_BAND_OPTIONS: SelectOption<TurnoverBand | null>[] = [
  ...TURNOVER_BANDS.map((band) => ({ value: band, label: TURNOVER_BAND_LABELS[band] })),
  { value: null, label: UNKNOWN_BAND_LABEL },
];

export function TurnoverBandField({ form }: PartyFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'turnoverBand' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Last year’s turnover (optional)"
        valueText={field.value ? TURNOVER_BAND_LABELS[field.value] : undefined}
        placeholder={UNKNOWN_BAND_LABEL}
        helperText="Sets the maximum late fee."
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label="Last year’s turnover"
          options={TURNOVER_BAND_OPTIONS}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
