import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldMessage } from '../../components/inputs/field-frame';
import { SegmentedControl } from '../../components/inputs/segmented-control';
import { RadioRow } from '../../components/inputs/selection-rows';
import type { SelectOption } from '../../components/inputs/single-select';
import { RowCard } from '../../components/layout/card';
import { Section } from '../../components/layout/section-header';
import { DEALER_TYPE_LABELS, type DealerType } from '../../domain/parties/filing-profiles';
import type { PartyFieldProps } from './use-party-form';

const OTHER_DEALER_TYPE_OPTIONS: SelectOption<DealerType>[] = [
  { value: 'TDS', label: 'TDS deductor', description: 'Files GSTR-7' },
  { value: 'TCS', label: 'TCS e-commerce operator', description: 'Files GSTR-8' },
  { value: 'ISD', label: 'Input service distributor (ISD)', description: 'Files GSTR-6' },
];

/** Also keeps the form's `filingFrequency` valid for the dealer type. */
export function DealerTypeField({ form }: PartyFieldProps): ReactNode {
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'dealerType',
  });
  const isOtherType = OTHER_DEALER_TYPE_OPTIONS.some(({ value }) => value === field.value);
  const segments: SelectOption<DealerType>[] = [
    { value: 'REGULAR', label: DEALER_TYPE_LABELS.REGULAR },
    { value: 'COMPOSITION', label: DEALER_TYPE_LABELS.COMPOSITION },
    { value: isOtherType ? field.value : 'TDS', label: 'Other' },
  ];

  function changeDealerType(dealerType: DealerType): void {
    const regularFrequency = formState.defaultValues?.filingFrequency ?? 'MONTHLY';
    form.setValue('filingFrequency', dealerType === 'REGULAR' ? regularFrequency : null, {
      shouldDirty: true,
    });
    field.onChange(dealerType);
    void form.trigger('gstin');
    form.clearErrors('stateCode');
  }

  return (
    <>
      <Section title="Dealer type">
        <SegmentedControl
          label="Dealer type"
          options={segments}
          value={field.value}
          onChange={(dealerType) => dealerType !== field.value && changeDealerType(dealerType)}
        />
        <FieldMessage error={fieldState.error?.message} />
      </Section>
      {isOtherType && (
        <RowCard>
          {OTHER_DEALER_TYPE_OPTIONS.map(({ value, label, description }) => (
            <RadioRow
              key={value}
              title={label}
              subtitle={description}
              isChecked={value === field.value}
              onPress={() => changeDealerType(value)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
