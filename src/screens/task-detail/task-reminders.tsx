import type { ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import type { TaskId } from '../../domain/tasks/task';
import { useReminders } from '../../query-hooks/reminders';
import { ReminderLinkRow } from '../reminders/reminder-link-row';

export function TaskReminders({ taskId }: { taskId: TaskId }): ReactNode {
  const reminders = useReminders({ taskId }) ?? [];
  if (reminders.length === 0) return null;

  return (
    <RowCard>
      {reminders.map((reminder) => (
        <ReminderLinkRow key={reminder.id} reminder={reminder} />
      ))}
    </RowCard>
  );
}
