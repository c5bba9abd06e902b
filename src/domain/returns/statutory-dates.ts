import { orderBy, uniq } from 'es-toolkit';

import { addMonths, toIsoMonth, type IsoDate } from '../calendar/dates';
import {
  getPeriod,
  parsePeriodLabel,
  type Period,
  type PeriodKind,
  type PeriodLabel,
} from '../calendar/periods';
import { STATES } from '../parties/states';
import type { ReturnKey } from '../tasks/task';
import {
  DUE_DATE_RULES,
  getStatutoryDueDate,
  isRuleForPeriod,
  listRulePeriods,
} from './due-date-rules';
import type { GstReturnType } from './return-types';

const PAST_MONTH_COUNT = 36;
const PERIOD_MONTH_COUNTS: Record<PeriodKind, number> = {
  MONTH: 1,
  QUARTER: 3,
  FINANCIAL_YEAR: 12,
};

/**
 * Lists the statutory dates of a return over all states, in ascending order. The list is empty
 * when no rule of `returnType` has the period `periodLabel`.
 */
export function listStatutoryDueDates({ returnType, periodLabel }: ReturnKey): IsoDate[] {
  if (periodLabel === '') return [];
  const period = parsePeriodLabel(periodLabel);
  const dates = DUE_DATE_RULES.filter(
    (rule) => rule.returnType === returnType && isRuleForPeriod(rule, period),
  ).flatMap((rule) => STATES.map(({ code }) => getStatutoryDueDate(rule, period, code)));
  return uniq(dates).sort();
}

/** Lists the periods due in the past three years and the next one to fall due, latest first. */
export function listRecentPeriodLabels(returnType: GstReturnType, today: IsoDate): PeriodLabel[] {
  const currentMonth = toIsoMonth(today);
  const periods = DUE_DATE_RULES.filter((rule) => rule.returnType === returnType).flatMap((rule) =>
    listRulePeriods(
      rule,
      addMonths(currentMonth, -PAST_MONTH_COUNT),
      addMonths(currentMonth, PERIOD_MONTH_COUNTS[rule.periodKind]),
    ),
  );
  return orderBy(periods, ['endMonth', 'startMonth'], ['desc', 'desc']).map(({ label }) => label);
}

/**
 * For a return that is filed both monthly and quarterly, returns the period of the other frequency
 * that ends in the same month.
 */
export function findOtherFrequencyPeriod({
  returnType,
  periodLabel,
}: ReturnKey): Period | undefined {
  const { kind, endMonth } = parsePeriodLabel(periodLabel);
  const otherPeriod = getPeriod(kind === 'MONTH' ? 'QUARTER' : 'MONTH', endMonth);
  const hasRule = listStatutoryDueDates({ returnType, periodLabel: otherPeriod.label }).length > 0;
  return hasRule && otherPeriod.endMonth === endMonth ? otherPeriod : undefined;
}
