import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import { compact, uniq } from 'es-toolkit';

import type { IsoMonth } from '../calendar/dates';
import { getFinancialYearStartYear, getPeriod } from '../calendar/periods';
import type { DealerType, FilingScheme } from '../parties/filing-profiles';
import { STATES, type StateCode } from '../parties/states';
import {
  getStatutoryDueDate,
  RULES_AS_OF_MONTH,
  type DueDateRule,
} from '../returns/due-date-rules';
import { formatFinancialYear } from './date-formats';

dayjs.extend(advancedFormat);

const FILER_LABELS: Record<DealerType, string> = {
  REGULAR: 'All Regular dealers',
  COMPOSITION: 'Composition dealers',
  TDS: 'Tax deductors (TDS)',
  TCS: 'E-commerce operators (TCS)',
  ISD: 'Input service distributors (ISD)',
};

/** Names the parties to which the scheme of a rule applies. */
export function formatRuleScheme({ dealerType, filingFrequency }: FilingScheme): string {
  if (filingFrequency === 'MONTHLY') return 'Regular dealers filing monthly';
  if (filingFrequency === 'QUARTERLY') return 'Regular dealers filing quarterly (QRMP)';
  return FILER_LABELS[dealerType];
}

/** Formats the parts of a due date that are the same for every period of `rule`. */
function formatDueDatePart(
  rule: DueDateRule,
  stateCode: StateCode | null,
  template: string,
): string {
  const anyPeriod = getPeriod(rule.periodKind, RULES_AS_OF_MONTH);
  return dayjs(getStatutoryDueDate(rule, anyPeriod, stateCode)).format(template);
}

/** "22nd" */
export function formatDueDay(rule: DueDateRule, stateCode: StateCode): string {
  return formatDueDatePart(rule, stateCode, 'Do');
}

/** "11th", "22nd or 24th", or "31 December" for an annual return. */
function formatRuleDate(rule: DueDateRule): string {
  if (rule.periodKind === 'FINANCIAL_YEAR') return formatDueDatePart(rule, null, 'D MMMM');
  const dueDays = uniq(STATES.map(({ code }) => formatDueDay(rule, code)));
  return dueDays.sort().join(' or ');
}

function formatDueMonth({ periodKind, dueMonthOffset }: DueDateRule): string {
  if (periodKind === 'FINANCIAL_YEAR')
    return dueMonthOffset < 0 ? 'before the year' : 'after the year';
  if (dueMonthOffset !== 1) return `of month ${dueMonthOffset} after the period`;
  return periodKind === 'MONTH' ? 'of the next month' : 'of the month after the quarter';
}

function formatFinancialYearOf(month: IsoMonth): string {
  return formatFinancialYear(getFinancialYearStartYear(month));
}

/** "11th of the next month" or "30 April after the year, up to FY 2023-24" */
export function formatRuleSchedule(rule: DueDateRule): string {
  return compact([
    `${formatRuleDate(rule)} ${formatDueMonth(rule)}`,
    rule.isQuarterEndExcluded && 'for the first two months of each quarter',
    rule.validFromMonth && `from ${formatFinancialYearOf(rule.validFromMonth)}`,
    rule.validUntilMonth && `up to ${formatFinancialYearOf(rule.validUntilMonth)}`,
  ]).join(', ');
}
