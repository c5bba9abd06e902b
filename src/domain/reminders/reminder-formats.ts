import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import { compact } from 'es-toolkit';

import { toIsoDate, type IsoDate, type IsoInstant } from '../calendar/dates';
import { formatRelativeDate, formatTime } from '../formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../returns/return-types';
import { isReminderPaused, type ListedReminder, type Reminder } from './reminder';

dayjs.extend(advancedFormat);

const SHORTEST_MONTH_DAY_COUNT = 28;
const NON_BREAKING_HYPHEN = '\u2011';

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

/** Returns `null` when the title already names the return, as a prefilled title does. */
function formatReturnName({ title, task }: ListedReminder): string | null {
  if (task === null) return null;
  const label = RETURN_TYPE_LABELS[task.returnType];
  return title.includes(label) ? null : label.replace('-', NON_BREAKING_HYPHEN);
}

/** Returns a line for the party and task, then a line for the state, omitting an empty one. */
export function formatReminderCaption(reminder: ListedReminder, today: IsoDate): string {
  const { partyName, nextFireAt, fireAt } = reminder;
  const linkParts = [partyName, formatReturnName(reminder)];
  const stateParts =
    nextFireAt === null
      ? [formatRelativeDate(toIsoDate(fireAt), today)]
      : [formatReminderState(reminder), formatRepeat(reminder)];
  const lines = compact([linkParts, stateParts].map((parts) => compact(parts).join(' · ')));
  return lines.length === 0 ? 'Once' : lines.join('\n');
}

/** "Every Monday at 10:00 am" */
export function formatRepeatHint(
  schedule: Pick<Reminder, 'fireAt' | 'repeat'>,
): string | undefined {
  const { fireAt, repeat } = schedule;
  if (repeat === 'NONE') return undefined;
  const hint = `${formatRepeat(schedule)} at ${formatTime(fireAt)}`;
  const isDayClamped = repeat === 'MONTHLY' && dayjs(fireAt).date() > SHORTEST_MONTH_DAY_COUNT;
  return isDayClamped ? `${hint}, or on the last day of a shorter month` : hint;
}
