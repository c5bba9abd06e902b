import { upperFirst } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Banner } from '../../../components/display/banner';
import { FormTextField } from '../../../components/inputs/form-text-field';
import { SwitchRow } from '../../../components/inputs/switch';
import { RowCard } from '../../../components/layout/card';
import { BottomSheet } from '../../../components/overlays/bottom-sheet';
import { SheetActions } from '../../../components/overlays/confirm-sheet';
import type { PartyValues } from '../../../domain/parties/party';
import type { ImportRow } from '../../../domain/party-sheets/rows/import-row';
import { ContactFields } from '../../party-form/contact-fields';
import { DealerTypeField } from '../../party-form/dealer-type-field';
import { GstinField } from '../../party-form/gstin-field';
import { NameField } from '../../party-form/name-field';
import { QuarterlyFilingRow } from '../../party-form/quarterly-filing-row';
import { StateField } from '../../party-form/state-field';
import { usePartyForm, type PartyFieldProps } from '../../party-form/use-party-form';
import { useDiscardConfirmation } from '../use-discard-confirmation';
import { MESSAGE_APPEARANCES } from './preview-row';

/** Validates when mounted, so each invalid field shows its error at once. */
function RowFields({ form }: PartyFieldProps): ReactNode {
  const { control, trigger } = form;
  const dealerType = useWatch({ control, name: 'dealerType' });
  const { field: activeField } = useController({ control, name: 'active' });
  useEffect(() => void trigger(), [trigger]);

  return (
    <>
      <NameField form={form} />
      <GstinField form={form} />
      <DealerTypeField form={form} />
      <StateField form={form} />
      <RowCard>
        {dealerType === 'REGULAR' && <QuarterlyFilingRow form={form} />}
        <SwitchRow title="Active" isOn={activeField.value} onChange={activeField.onChange} />
      </RowCard>
      <ContactFields form={form} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

type Props = { row: ImportRow; onSave: (values: PartyValues) => void; onDismiss: () => void };

export function FixRowSheet({ row, onSave, onDismiss }: Props): ReactNode {
  // A draft can lack its dealer type. The form shows that as no selection and does not submit it.
  const form = usePartyForm(row.values as PartyValues);
  const { requestDiscard, discardConfirmation } = useDiscardConfirmation(
    form.formState.isDirty,
    onDismiss,
  );
  return (
    <>
      <BottomSheet
        title={`${row.status === 'INVALID' ? 'Fix' : 'Edit'} row ${row.rowNumber}`}
        onDismiss={requestDiscard}
        footer={
          <SheetActions
            confirmLabel="Save row"
            onConfirm={form.handleSubmit(onSave)}
            onDismiss={requestDiscard}
          />
        }
      >
        {row.messages.length > 0 && (
          <Banner
            {...MESSAGE_APPEARANCES[row.status]}
            title="In your list"
            message={upperFirst(row.messages.join('; '))}
          />
        )}
        <RowFields form={form} />
      </BottomSheet>
      {discardConfirmation}
    </>
  );
}
