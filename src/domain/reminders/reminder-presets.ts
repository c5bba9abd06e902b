import dayjs from 'dayjs';
import { uniqBy } from 'es-toolkit';

import { addDays, toIsoDate, type IsoDate, type IsoInstant } from '../calendar/dates';

const MORNING_HOUR = 10;
const EVENING_HOUR = 18;
const MIN_DEFAULT_LEAD_TIME_MINUTES = 15;

export type TimePreset = { label: string; value: IsoInstant };

function getInstantAtHour(date: IsoDate, hour: number): IsoInstant {
  return dayjs(date).hour(hour).toISOString();
}

function getMorningBefore(date: IsoDate): IsoInstant {
  return getInstantAtHour(addDays(date, -1), MORNING_HOUR);
}

/** Lists the presets that are after `now`. `dueDate` is that of the linked task. */
export function listTimePresets(now: IsoInstant, dueDate?: IsoDate): TimePreset[] {
  const today = toIsoDate(now);
  const presets = [
    { label: 'This evening', value: getInstantAtHour(today, EVENING_HOUR) },
    { label: 'Tomorrow morning', value: getInstantAtHour(addDays(today, 1), MORNING_HOUR) },
  ];
  if (dueDate) presets.unshift({ label: 'Day before it is due', value: getMorningBefore(dueDate) });
  return uniqBy(presets, ({ value }) => value).filter(({ value }) => value > now);
}

/** Returns the morning before `dueDate` if it is in the future, otherwise the start of an hour. */
export function getDefaultFireTime(now: IsoInstant, dueDate?: IsoDate): IsoInstant {
  const earliestTime = dayjs(now).add(MIN_DEFAULT_LEAD_TIME_MINUTES, 'minute');
  if (dueDate && earliestTime.isBefore(getMorningBefore(dueDate))) return getMorningBefore(dueDate);
  return earliestTime.add(1, 'hour').startOf('hour').toISOString();
}
