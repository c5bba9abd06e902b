import type { IsoInstant } from '../calendar/dates';
import type { Task, TaskId } from '../tasks/task';

export const REMINDER_REPEATS = ['NONE', 'DAILY', 'WEEKLY', 'MONTHLY'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

/** The validated input of the reminder form. */
export type ReminderValues = {
  title: string;
  /** Set whenever `taskId` is set. */
  partyId: string | null;
  taskId: TaskId | null;
  /** The first occurrence. Repeats are calculated from it. */
  fireAt: IsoInstant;
  repeat: ReminderRepeat;
};

export type Reminder = ReminderValues & {
  id: string;
  enabled: boolean;
  snoozedUntil: IsoInstant | null;
};

/** A reminder joined with its party and its task. */
export type LinkedReminder = Reminder & {
  partyName: string | null;
  task: Pick<Task, 'returnType' | 'periodLabel' | 'dueDate' | 'status'> | null;
};

/** `nextFireAt` is `null` for a past reminder. It is also set while the reminder is inactive. */
export type ListedReminder = LinkedReminder & { nextFireAt: IsoInstant | null };

export type ReminderLink = { partyId?: string; taskId?: TaskId };

export function isReminderPaused({ task }: LinkedReminder): boolean {
  return task !== null && task.status !== 'PENDING';
}

export function isReminderActive(reminder: LinkedReminder): boolean {
  return reminder.enabled && !isReminderPaused(reminder);
}

export function isReminderScheduled(reminder: ListedReminder): boolean {
  return reminder.nextFireAt !== null && isReminderActive(reminder);
}
