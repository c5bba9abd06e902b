import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** A UTC instant in the format of `Date.prototype.toISOString`. */
export type IsoInstant = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | IsoInstant): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYear(month: IsoMonth): number {
  return Number(month.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(month: IsoMonth): number {
  return Number(month.slice(5, 7));
}

/** Uses integer arithmetic instead of dayjs because renewal calls it for every task. */
export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

/** Lists the months from `firstMonth` through `lastMonth`, inclusive. */
export function listMonths(firstMonth: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDate(month: IsoMonth): IsoDate {
  return dayjs(month).endOf('month').format(ISO_DATE_FORMAT);
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return dayjs(toDate).diff(fromDate, 'day');
}
