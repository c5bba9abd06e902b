import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useReminderDraft } from '../../query-hooks/reminders';
import { ReminderForm } from './reminder-form';

export function NewReminderScreen(): ReactNode {
  const { partyId, taskId } = useLocalSearchParams<{ partyId?: string; taskId?: string }>();
  const draft = useReminderDraft({ partyId, taskId: taskId ? Number(taskId) : undefined });
  return (
    <ReminderForm reminderId={draft.reminderId} initialValues={draft.values} isSaved={false} />
  );
}
