import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { goBack } from '../../components/navigation/go-back';
import { StackHeader } from '../../components/navigation/headers';
import { useInitialReminderValues } from '../../query-hooks/reminders';
import { ReminderForm } from './reminder-form';

export function EditReminderScreen(): ReactNode {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const values = useInitialReminderValues(reminderId);
  if (values) return <ReminderForm reminderId={reminderId} initialValues={values} isSaved />;

  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="bell-remove-outline" tone="neutral" />}
          title="Reminder not found"
          message="It was deleted, on its own or with its party."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
