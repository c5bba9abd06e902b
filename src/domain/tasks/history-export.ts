import dayjs from 'dayjs';
import { groupBy, sumBy } from 'es-toolkit';

import { addMonths, type IsoInstant } from '../calendar/dates';
import { getPeriod, parsePeriodLabel, type Period } from '../calendar/periods';

/** Limits memory use, because write-excel-file builds a whole sheet as one string. */
export const MAX_EXPORT_ROW_COUNT = 25_000;

/** `recordCount` is the number of tasks that were closed during `period`. */
export type HistoryPeriod = { period: Period; recordCount: number };

export type HistoryYear = HistoryPeriod & { months: HistoryPeriod[] };

/** Excludes `endInstant`. */
export type InstantRange = { startInstant: IsoInstant; endInstant: IsoInstant };

/** Returns the bounds of `period` in the device's time zone. */
export function getInstantRange({ startMonth, endMonth }: Period): InstantRange {
  return {
    startInstant: dayjs(startMonth).toISOString(),
    endInstant: dayjs(addMonths(endMonth, 1)).toISOString(),
  };
}

/** Keeps the order of `months`. */
export function groupByFinancialYear(months: HistoryPeriod[]): HistoryYear[] {
  const monthsByYearLabel = groupBy(
    months,
    ({ period }) => getPeriod('FINANCIAL_YEAR', period.startMonth).label,
  );
  return Object.entries(monthsByYearLabel).map(([label, yearMonths]) => ({
    period: parsePeriodLabel(label),
    recordCount: sumBy(yearMonths, ({ recordCount }) => recordCount),
    months: yearMonths,
  }));
}
