import { addMonths, listMonths, type IsoDate, type IsoMonth } from '../calendar/dates';
import { getPeriod, type Period, type PeriodKind } from '../calendar/periods';
import type { FilingScheme } from '../parties/filing-profiles';
import { getQuarterlyGstr3bDueDay, type StateCode } from '../parties/states';
import type { GstReturnType } from './return-types';

export type DueDateRule = {
  returnType: GstReturnType;
  scheme: FilingScheme;
  periodKind: PeriodKind;
  /** Months from the last month of the period to the month of the due date. */
  dueMonthOffset: number;
  dueDay: number | 'BY_STATE';
  /** The third month of each quarter has no return; the quarterly return covers it. */
  isQuarterEndExcluded?: boolean;
  /** The rule applies to periods that end in or after this month. */
  validFromMonth?: IsoMonth;
  /** The rule applies to periods that end in or before this month. */
  validUntilMonth?: IsoMonth;
};

export const RULES_AS_OF_MONTH: IsoMonth = '2026-11';

const MONTHLY: FilingScheme = { dealerType: 'REGULAR', filingFrequency: 'MONTHLY' };
const QRMP: FilingScheme = { dealerType: 'REGULAR', filingFrequency: 'QUARTERLY' };
/** In a rule, `filingFrequency: null` matches every frequency. */
const REGULAR: FilingScheme = { dealerType: 'REGULAR', filingFrequency: null };
const COMPOSITION: FilingScheme = { dealerType: 'COMPOSITION', filingFrequency: null };
const TDS: FilingScheme = { dealerType: 'TDS', filingFrequency: null };
const TCS: FilingScheme = { dealerType: 'TCS', filingFrequency: null };
const ISD: FilingScheme = { dealerType: 'ISD', filingFrequency: null };

/** The only source of statutory due dates. A date on a Sunday or holiday does not move. */
// prettier-ignore
export const DUE_DATE_RULES: DueDateRule[] = [
  { returnType: 'GSTR1',  scheme: MONTHLY,     periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 11 },
  { returnType: 'GSTR3B', scheme: MONTHLY,     periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 20 },
  { returnType: 'GSTR1',  scheme: QRMP,        periodKind: 'QUARTER',        dueMonthOffset: 1,   dueDay: 13 },
  { returnType: 'GSTR3B', scheme: QRMP,        periodKind: 'QUARTER',        dueMonthOffset: 1,   dueDay: 'BY_STATE' },
  { returnType: 'PMT06',  scheme: QRMP,        periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 25, isQuarterEndExcluded: true },
  { returnType: 'IFF',    scheme: QRMP,        periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 13, isQuarterEndExcluded: true },
  { returnType: 'GSTR9',  scheme: REGULAR,     periodKind: 'FINANCIAL_YEAR', dueMonthOffset: 9,   dueDay: 31 },
  { returnType: 'GSTR9C', scheme: REGULAR,     periodKind: 'FINANCIAL_YEAR', dueMonthOffset: 9,   dueDay: 31 },
  { returnType: 'LUT',    scheme: REGULAR,     periodKind: 'FINANCIAL_YEAR', dueMonthOffset: -12, dueDay: 31 },
  { returnType: 'CMP08',  scheme: COMPOSITION, periodKind: 'QUARTER',        dueMonthOffset: 1,   dueDay: 18 },
  { returnType: 'GSTR4',  scheme: COMPOSITION, periodKind: 'FINANCIAL_YEAR', dueMonthOffset: 3,   dueDay: 30, validFromMonth: '2024-04' },
  { returnType: 'GSTR4',  scheme: COMPOSITION, periodKind: 'FINANCIAL_YEAR', dueMonthOffset: 1,   dueDay: 30, validUntilMonth: '2024-03' },
  { returnType: 'GSTR7',  scheme: TDS,         periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 10 },
  { returnType: 'GSTR8',  scheme: TCS,         periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 10 },
  { returnType: 'GSTR6',  scheme: ISD,         periodKind: 'MONTH',          dueMonthOffset: 1,   dueDay: 13 },
];

export function isRuleForScheme(
  { scheme: ruleScheme }: DueDateRule,
  scheme: FilingScheme,
): boolean {
  return (
    ruleScheme.dealerType === scheme.dealerType &&
    (ruleScheme.filingFrequency === null || ruleScheme.filingFrequency === scheme.filingFrequency)
  );
}

export function isRuleForPeriod(rule: DueDateRule, { kind, endMonth }: Period): boolean {
  if (kind !== rule.periodKind) return false;
  if (rule.validFromMonth && endMonth < rule.validFromMonth) return false;
  if (rule.validUntilMonth && endMonth > rule.validUntilMonth) return false;
  return !(rule.isQuarterEndExcluded && getPeriod('QUARTER', endMonth).endMonth === endMonth);
}

/** Lists the periods of `rule` that are due from `firstDueMonth` through `lastDueMonth`. */
export function listRulePeriods(
  rule: DueDateRule,
  firstDueMonth: IsoMonth,
  lastDueMonth: IsoMonth,
): Period[] {
  const endMonths = listMonths(
    addMonths(firstDueMonth, -rule.dueMonthOffset),
    addMonths(lastDueMonth, -rule.dueMonthOffset),
  );
  return endMonths.flatMap((endMonth) => {
    const period = getPeriod(rule.periodKind, endMonth);
    return period.endMonth === endMonth && isRuleForPeriod(rule, period) ? [period] : [];
  });
}

export function getStatutoryDueDate(
  rule: DueDateRule,
  period: Period,
  stateCode: StateCode | null,
): IsoDate {
  const dueDay = rule.dueDay === 'BY_STATE' ? getQuarterlyGstr3bDueDay(stateCode) : rule.dueDay;
  return `${addMonths(period.endMonth, rule.dueMonthOffset)}-${String(dueDay).padStart(2, '0')}`;
}
