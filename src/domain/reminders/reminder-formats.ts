import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';

import { toIsoDate, type IsoDate, type IsoInstant } from '../calendar/dates';
import { formatRelativeDate, formatTime } from '../formatting/date-formats';
import { isReminderPaused, type ListedReminder, type Reminder } from './reminder';

dayjs.extend(advancedFormat);

/** "Today, 4:00 pm" or "Mon, 25 Jan, 10:00 am" */
export function formatFireTime(fireAt: IsoInstant, today: IsoDate): string {
  return `${formatRelativeDate(toIsoDate(fireAt), today)}, ${formatTime(fireAt)}`;
}

export function formatRepeat({
  fireAt,
  repeat,
}: Pick<Reminder, 'fireAt' | 'repeat'>): string | null {
  switch (repeat) {
    case 'NONE':
      return null;
    case 'DAILY':
      return 'Every day';
    case 'WEEKLY':
      return `Every ${dayjs(fireAt).format('dddd')}`;
    case 'MONTHLY':
      return `Monthly on the ${dayjs(fireAt).format('Do')}`;
  }
}

/** Returns `null` for a reminder that is past or that will fire at its next occurrence. */
export function formatReminderState(reminder: ListedReminder): string | null {
  if (reminder.nextFireAt === null) return null;
  if (!reminder.enabled) return 'Off';
  if (isReminderPaused(reminder)) {
    return reminder.task?.status === 'DONE' ? 'Paused: return filed' : 'Paused: not applicable';
  }
  return reminder.nextFireAt === reminder.snoozedUntil ? 'Snoozed' : null;
}
