import { useWatch, type Control } from 'react-hook-form';

import type { ReminderValues } from '../../domain/reminders/reminder';
import type { Task } from '../../domain/tasks/task';
import { usePartyTasks } from '../../query-hooks/parties';

export function useLinkedTask(control: Control<ReminderValues>): Task | undefined {
  const [partyId, taskId] = useWatch({ control, name: ['partyId', 'taskId'] });
  return usePartyTasks(partyId ?? '')?.find(({ id }) => id === taskId);
}
