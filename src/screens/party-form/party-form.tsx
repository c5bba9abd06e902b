import { useState, type ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { FormTextField } from '../../components/inputs/form-text-field';
import { FormContent } from '../../components/layout/form-content';
import { Screen } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import {
  DEFAULT_PARTY_VALUES,
  getPartyValues,
  type Party,
  type PartyValues,
} from '../../domain/parties/party';
import { isSchemeChange } from '../../domain/parties/scheme-changes';
import type { ReturnKey } from '../../domain/tasks/task';
import { useSubmitParty } from '../../query-hooks/party-edits';
import type { SubmitPartyResult } from '../../services/parties/edit-party';
import type { SavePartyInput } from '../../services/parties/save-party';
import { ContactFields } from './contact-fields';
import { DealerTypeField } from './dealer-type-field';
import { FilingOptionsCard } from './filing-options-card';
import { FirstDuePreview } from './first-due-preview';
import { FutureSchemeNotice } from './future-scheme-notice';
import { GstinField } from './gstin-field';
import { NameField } from './name-field';
import { SchemeChangeSheet } from './scheme-change/scheme-change-sheet';
import { StateField } from './state-field';
import { TurnoverBandField } from './turnover-band-field';
import { useCalendarDraft } from './use-calendar-draft';
import { usePartyForm } from './use-party-form';

type Props = {
  partyId: string;
  /** `undefined` for a new party. */
  savedParty?: Party;
  /** Runs with the discard prompt disabled. */
  onSaved: (result: SubmitPartyResult) => void;
};

export function PartyForm({ partyId, savedParty, onSaved }: Props): ReactNode {
  const form = usePartyForm(savedParty ? getPartyValues(savedParty) : DEFAULT_PARTY_VALUES);
  const draft = useCalendarDraft(form.control, partyId);
  // An earlier scheme's returns can fall due after a change, so its fields stay on the form.
  const schemes = [draft.values, ...(savedParty?.filingProfiles ?? [])];
  const [backlogKeys, setBacklogKeys] = useState<ReturnKey[]>([]);
  const [unconfirmedInput, setUnconfirmedInput] = useState<SavePartyInput | null>(null);
  const { discardPrompt, leaveWithoutPrompt } = useDiscardGuard(
    form.formState.isDirty || backlogKeys.length > 0,
  );
  const submitParty = useSubmitParty({
    onSuccess: (result) => {
      setUnconfirmedInput(null);
      leaveWithoutPrompt(() => onSaved(result));
    },
  });

  function submitValues(values: PartyValues): void {
    const input = { partyId, values, backlogKeys };
    if (savedParty && isSchemeChange(savedParty.filingProfiles, values)) setUnconfirmedInput(input);
    else submitParty.mutate(input);
  }

  const footer = (
    <>
      <FirstDuePreview draft={{ ...draft, backlogKeys }} />
      <Button
        label="Save"
        isLoading={submitParty.isPending}
        onPress={form.handleSubmit(submitValues)}
      />
    </>
  );

  return (
    <Screen>
      <StackHeader title={savedParty ? 'Edit party' : 'Add party'} navigationIcon="close" />
      <FormContent footer={footer}>
        <NameField form={form} autoFocus={!savedParty} />
        <GstinField form={form} partyId={partyId} />
        <StateField
          form={form}
          hasQuarterlyScheme={schemes.some((scheme) => scheme.filingFrequency === 'QUARTERLY')}
        />
        <DealerTypeField form={form} />
        {savedParty && !isSchemeChange(savedParty.filingProfiles, draft.values) && (
          <FutureSchemeNotice party={savedParty} />
        )}
        <FilingOptionsCard
          form={form}
          draft={draft}
          schemes={schemes}
          backlogKeys={backlogKeys}
          onChangeBacklog={setBacklogKeys}
        />
        <ContactFields form={form} />
        {schemes.some((scheme) => scheme.dealerType === 'REGULAR') && (
          <TurnoverBandField form={form} />
        )}
        <FormTextField control={form.control} name="notes" label="Notes" multiline />
      </FormContent>
      {savedParty && unconfirmedInput && (
        <SchemeChangeSheet
          savedProfiles={savedParty.filingProfiles}
          input={unconfirmedInput}
          onConfirm={submitParty.mutate}
          onDismiss={() => setUnconfirmedInput(null)}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
