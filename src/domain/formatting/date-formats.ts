import dayjs from 'dayjs';

import { countDaysBetween, type IsoDate, type IsoInstant, type IsoMonth } from '../calendar/dates';
import { getFinancialYear, parsePeriodLabel, type PeriodLabel } from '../calendar/periods';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function formatWithOptionalYear(date: IsoDate, today: IsoDate, template: string): string {
  return dayjs(date).format(dayjs(date).isSame(today, 'year') ? template : `${template} YYYY`);
}

/** "Mon, 11 Jan 2027" */
export function formatLongDate(date: IsoDate): string {
  return dayjs(date).format('ddd, D MMM YYYY');
}

/** "11 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "11 Jan", with the year when it is not the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, today, 'D MMM');
}

/** "Mon, 11 Jan", with the year when it is not the year of `today`. */
export function formatWeekdayDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, today, 'ddd, D MMM');
}

/** "Yesterday", "Today" or "Tomorrow"; otherwise the result of `formatWeekdayDate`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatWeekdayDate(date, today);
}

/** "today", "yesterday" or "6 days ago" */
export function formatDaysAgo(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

/** "tomorrow" or "in 6 days". `date` must be after `today`. */
export function formatDaysUntil(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** "January 2027" */
export function formatMonth(month: IsoMonth): string {
  return dayjs(month).format('MMMM YYYY');
}

/** "4:00 pm", in the device's time zone. */
export function formatTime(instant: Date | IsoInstant): string {
  return dayjs(instant).format('h:mm a');
}

/** "Apr 2027", "Apr–Jun 2027" or "FY 2027-28" */
export function formatPeriod(label: PeriodLabel): string {
  const { kind, endMonth } = parsePeriodLabel(label);
  const shortPeriod = formatShortPeriod(label);
  return kind === 'FINANCIAL_YEAR' ? shortPeriod : `${shortPeriod} ${dayjs(endMonth).year()}`;
}

/** "Apr", "Apr–Jun" or "FY 2027-28" */
export function formatShortPeriod(label: PeriodLabel): string {
  const { kind, startMonth, endMonth } = parsePeriodLabel(label);
  switch (kind) {
    case 'MONTH':
      return dayjs(startMonth).format('MMM');
    case 'QUARTER':
      return `${dayjs(startMonth).format('MMM')}–${dayjs(endMonth).format('MMM')}`;
    case 'FINANCIAL_YEAR':
      return `FY ${dayjs(startMonth).format('YYYY')}-${dayjs(endMonth).format('YY')}`;
  }
}

/** "FY 2027-28" */
export function formatFinancialYear(startYear: number): string {
  return formatPeriod(getFinancialYear(startYear).label);
}
