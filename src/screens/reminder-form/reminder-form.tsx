import { joiResolver } from '@hookform/resolvers/joi';
import { useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/buttons/button';
import { IconButton } from '../../components/buttons/icon-button';
import { FormTextField } from '../../components/inputs/form-text-field';
import { FormContent } from '../../components/layout/form-content';
import { Screen } from '../../components/layout/screen';
import { goBack } from '../../components/navigation/go-back';
import { StackHeader } from '../../components/navigation/headers';
import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import type { ReminderValues } from '../../domain/reminders/reminder';
import { createReminderValuesSchema } from '../../domain/reminders/reminder-schema';
import { useAppContext } from '../../query-hooks/app-context';
import { useDeleteReminder, useSaveReminder } from '../../query-hooks/reminders';
import { AlertsOffBanner } from '../notifications/alerts-off-banner';
import { FireTimeField } from './fire-time-field';
import { LinkFields } from './link-fields';
import { RepeatField } from './repeat-field';

type Props = { reminderId: string; initialValues: ReminderValues; isSaved: boolean };

export function ReminderForm({ reminderId, initialValues, isSaved }: Props): ReactNode {
  const { getNow } = useAppContext().clock;
  const schema = useMemo(() => createReminderValuesSchema({ getNow, isSaved }), [getNow, isSaved]);
  const { control, formState, handleSubmit } = useForm<ReminderValues>({
    defaultValues: initialValues,
    resolver: joiResolver(schema),
    mode: 'onChange',
  });
  const { discardPrompt, leaveWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const closeForm = (): void => leaveWithoutPrompt(goBack);
  const saveReminder = useSaveReminder(closeForm);
  const deleteReminder = useDeleteReminder(closeForm);
  const submitForm = handleSubmit((values) => saveReminder.mutate({ reminderId, values }));

  return (
    <Screen>
      <StackHeader title={isSaved ? 'Edit reminder' : 'New reminder'} navigationIcon="close">
        {isSaved && (
          <IconButton
            icon="trash-can-outline"
            label="Delete reminder"
            color="overdue"
            onPress={() => deleteReminder.mutate(reminderId)}
          />
        )}
      </StackHeader>
      <FormContent footer={<Button label="Save" onPress={submitForm} />}>
        <AlertsOffBanner channel="REMINDERS" />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="For example, Collect bills"
          autoFocus={initialValues.title === ''}
          enterKeyHint="done"
        />
        <LinkFields control={control} />
        <FireTimeField control={control} />
        <RepeatField control={control} />
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
