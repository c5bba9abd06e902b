import dayjs from 'dayjs';

import type { IsoDate, IsoInstant } from '../calendar/dates';
import type { Reminder } from './reminder';

const REPEAT_INTERVALS = {
  DAILY: { unit: 'day', maxDayCount: 1 },
  WEEKLY: { unit: 'week', maxDayCount: 7 },
  MONTHLY: { unit: 'month', maxDayCount: 31 },
} as const;

/** Adds whole intervals to the first occurrence, so a short month does not shift later months. */
function getNextOccurrence(
  { fireAt, repeat }: Pick<Reminder, 'fireAt' | 'repeat'>,
  after: IsoInstant,
): IsoInstant | null {
  if (fireAt > after) return fireAt;
  if (repeat === 'NONE') return null;

  const { unit, maxDayCount } = REPEAT_INTERVALS[repeat];
  const firstOccurrence = dayjs(fireAt);
  // A difference in days is several times cheaper in dayjs than one in months.
  const minIntervalCount = Math.floor(dayjs(after).diff(firstOccurrence, 'day') / maxDayCount);
  for (let intervalCount = minIntervalCount; ; intervalCount += 1) {
    const occurrence = firstOccurrence.add(intervalCount, unit).toISOString();
    if (occurrence > after) return occurrence;
  }
}

/** Returns the earlier of the next occurrence and the end of a running snooze. */
export function getNextFireTime(reminder: Reminder, after: IsoInstant): IsoInstant | null {
  const { snoozedUntil } = reminder;
  const occurrence = getNextOccurrence(reminder, after);
  if (snoozedUntil === null || snoozedUntil <= after) return occurrence;
  return occurrence !== null && occurrence < snoozedUntil ? occurrence : snoozedUntil;
}

/** Returns the instant on the local `date` that has the local hour and minute of `time`. */
export function combineDateAndTime(date: IsoDate, time: Date): IsoInstant {
  return dayjs(date).hour(time.getHours()).minute(time.getMinutes()).toISOString();
}
