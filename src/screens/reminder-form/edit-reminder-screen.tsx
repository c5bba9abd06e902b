import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/layout/missing-record-screen';
import { goBack } from '../../components/navigation/go-back';
import { useInitialReminderValues } from '../../query-hooks/reminders';
import { ReminderForm } from './reminder-form';

export function EditReminderScreen(): ReactNode {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const values = useInitialReminderValues(reminderId);
  if (values) return <ReminderForm reminderId={reminderId} initialValues={values} isSaved />;

  return (
    <MissingRecordScreen
      icon="bell-remove-outline"
      title="Reminder not found"
      message="It was deleted, on its own or with its party."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
