import type { IsoInstant } from '../calendar/dates';
import type { TaskId } from '../tasks/task';

export const REMINDER_REPEATS = ['NONE', 'DAILY', 'WEEKLY', 'MONTHLY'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

export type Reminder = {
  id: string;
  title: string;
  /** Set whenever `taskId` is set. */
  partyId: string | null;
  taskId: TaskId | null;
  /** The first occurrence. Repeats are calculated from it. */
  fireAt: IsoInstant;
  repeat: ReminderRepeat;
  enabled: boolean;
  snoozedUntil: IsoInstant | null;
};
