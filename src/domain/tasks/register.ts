import { uniqBy } from 'es-toolkit';

import { addMonths, listMonths, toIsoMonth, type IsoDate, type IsoMonth } from '../calendar/dates';
import { getFinancialYear, getPeriod, parsePeriodLabel, type Period } from '../calendar/periods';
import type { Party } from '../parties/party';
import { DUE_DATE_RULES, isRuleForPeriod } from '../returns/due-date-rules';
import type { GstReturnType } from '../returns/return-types';
import type { Task } from './task';

/** `startYear` is the calendar year in which the financial year starts. */
export type RegisterScope = { returnType: GstReturnType; startYear: number };

export type RegisterTask = Pick<
  Task,
  'id' | 'partyId' | 'periodLabel' | 'dueDate' | 'status' | 'filingDate'
>;

export type RegisterParty = Pick<Party, 'id' | 'name' | 'gstin' | 'active'>;

export type RegisterRow = RegisterParty & {
  /** Keyed by the last month of each task's period, so a quarter shares its third month's column. */
  tasksByEndMonth: Partial<Record<IsoMonth, RegisterTask>>;
};

/** Returns the tax month whose returns fall due in the month of `today`. */
export function getFilingMonth(today: IsoDate): IsoMonth {
  return addMonths(toIsoMonth(today), -1);
}

/** Lists the columns. A return that is filed monthly or quarterly has a column for each month. */
export function listRegisterPeriods({ returnType, startYear }: RegisterScope): Period[] {
  const { startMonth, endMonth } = getFinancialYear(startYear);
  const periods = DUE_DATE_RULES.filter((rule) => rule.returnType === returnType).flatMap((rule) =>
    listMonths(startMonth, endMonth)
      .map((month) => getPeriod(rule.periodKind, month))
      .filter((period) => isRuleForPeriod(rule, period)),
  );
  return uniqBy(periods, (period) => period.endMonth);
}

/** After a corrected frequency a column can have two tasks. It then shows the pending one. */
export function buildRegisterRow(party: RegisterParty, tasks: RegisterTask[]): RegisterRow {
  const tasksByEndMonth: RegisterRow['tasksByEndMonth'] = {};
  for (const task of tasks) {
    const { endMonth } = parsePeriodLabel(task.periodLabel);
    if (tasksByEndMonth[endMonth]?.status !== 'PENDING') tasksByEndMonth[endMonth] = task;
  }
  return { ...party, tasksByEndMonth };
}
