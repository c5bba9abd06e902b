import { joiResolver } from '@hookform/resolvers/joi';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/buttons/button';
import { FormTextField } from '../../components/inputs/form-text-field';
import { SwitchRow } from '../../components/inputs/switch';
import { RowCard } from '../../components/layout/card';
import { FormContent } from '../../components/layout/form-content';
import { ListRow } from '../../components/layout/list-row';
import { goBack } from '../../components/navigation/go-back';
import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import { showToast } from '../../components/overlays/toast';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { formatReturn } from '../../domain/formatting/return-formats';
import type { Party } from '../../domain/parties/party';
import {
  filingDetailsSchema,
  findArnWarning,
  type FilingDetails,
} from '../../domain/tasks/filing-details';
import type { Task } from '../../domain/tasks/task';
import { useSaveFilingDetails } from '../../query-hooks/task-detail';
import { FilingDateField } from './filing-date-field';

type Props = { task: Task; party: Party };

export function FilingDetailsForm({ task, party }: Props): ReactNode {
  const { control, formState, handleSubmit, setFocus } = useForm<FilingDetails>({
    // `task` can come from the query cache; `values` also applies the refetched one.
    values: pick(task, ['filingDate', 'arn', 'isNil', 'note']),
    resolver: joiResolver(filingDetailsSchema),
  });
  const { field: filingDate } = useController({ control, name: 'filingDate' });
  const { field: isNil } = useController({ control, name: 'isNil' });
  const arn = useWatch({ control, name: 'arn' });
  const { discardPrompt, leaveWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const saveFilingDetails = useSaveFilingDetails({
    onSuccess: () => {
      showToast('Filing details saved');
      leaveWithoutPrompt(goBack);
    },
  });
  const submitForm = handleSubmit((details) =>
    saveFilingDetails.mutate({ taskId: task.id, details }),
  );

  return (
    <FormContent footer={<Button label="Save" onPress={submitForm} />}>
      <RowCard>
        <ListRow
          leading={<PartyAvatar name={party.name} />}
          title={party.name}
          subtitle={formatReturn(task)}
        />
      </RowCard>
      <FilingDateField
        draftTask={{ ...task, filingDate: filingDate.value, isNil: isNil.value }}
        turnoverBand={party.turnoverBand}
        onChange={filingDate.onChange}
      />
      <RowCard>
        <SwitchRow
          title="Nil return"
          subtitle="Nothing to report for this period"
          isOn={isNil.value}
          onChange={isNil.onChange}
        />
      </RowCard>
      <FormTextField
        control={control}
        name="arn"
        label="ARN (optional)"
        helperText="From the portal’s acknowledgement"
        warning={formState.touchedFields.arn ? findArnWarning(arn) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
      {discardPrompt}
    </FormContent>
  );
}
