import { groupBy, sortBy, uniq } from 'es-toolkit';

import { addMonths, listMonths, toIsoMonth, type IsoDate, type IsoMonth } from '../calendar/dates';
import { getFinancialYear, getFinancialYearStartYear, parsePeriodLabel } from '../calendar/periods';
import { countDaysLate } from '../returns/late-fees';
import { RETURN_TYPES, type GstReturnType } from '../returns/return-types';
import { getTaskDisplayStatus, type Task } from '../tasks/task';

/** Spans the period of `task`, or one month that has no task. */
type GridCell = { startMonth: IsoMonth; monthCount: number; task: Task | null };

/** The cells cover April through March. */
export type GridRow = { key: string; returnType: GstReturnType; cells: GridCell[] };

export type FinancialYearGrid = {
  months: IsoMonth[];
  rows: GridRow[];
  filedOrOverdueCount: number;
  onTimeCount: number;
};

function getTaskStartYear(task: Task): number {
  return getFinancialYearStartYear(toIsoMonth(task.periodStart));
}

/** Lists the start years of the financial years that have a task, in ascending order. */
export function listTaskStartYears(tasks: Task[]): number[] {
  return uniq(tasks.map(getTaskStartYear)).sort((first, second) => first - second);
}

/** Prefers the year of the previous month, whose returns are the ones due now. */
export function findDefaultStartYear(startYears: number[], today: IsoDate): number | undefined {
  const preferredYear = getFinancialYearStartYear(addMonths(toIsoMonth(today), -1));
  return startYears.find((startYear) => startYear >= preferredYear) ?? startYears.at(-1);
}

function listTaskMonths(task: Task): IsoMonth[] {
  const { startMonth, endMonth } = parsePeriodLabel(task.periodLabel);
  return listMonths(startMonth, endMonth);
}

function buildCells(rowTasks: Task[], months: IsoMonth[]): GridCell[] {
  const coveredMonths = rowTasks.flatMap(listTaskMonths);
  const emptyCells = months
    .filter((month) => !coveredMonths.includes(month))
    .map((startMonth) => ({ startMonth, monthCount: 1, task: null }));
  const taskCells = rowTasks.map((task) => ({
    startMonth: toIsoMonth(task.periodStart),
    monthCount: listTaskMonths(task).length,
    task,
  }));
  return sortBy<GridCell>([...emptyCells, ...taskCells], ['startMonth']);
}

/** A return with both monthly and quarterly tasks gets two rows, because their periods can overlap. */
export function buildFinancialYearGrid(
  tasks: Task[],
  startYear: number,
  today: IsoDate,
): FinancialYearGrid {
  const { startMonth, endMonth } = getFinancialYear(startYear);
  const months = listMonths(startMonth, endMonth);
  const yearTasks = tasks.filter((task) => getTaskStartYear(task) === startYear);
  const filedTasks = yearTasks.filter((task) => task.status === 'DONE');
  const overdueTasks = yearTasks.filter((task) => getTaskDisplayStatus(task, today) === 'OVERDUE');
  const rows = RETURN_TYPES.flatMap((returnType) => {
    const tasksByPeriodKind = groupBy(
      yearTasks.filter((task) => task.returnType === returnType),
      (task) => parsePeriodLabel(task.periodLabel).kind,
    );
    return Object.entries(tasksByPeriodKind).map(([periodKind, rowTasks]) => ({
      key: `${returnType} ${periodKind}`,
      returnType,
      cells: buildCells(rowTasks, months),
    }));
  });

  return {
    months,
    rows,
    filedOrOverdueCount: filedTasks.length + overdueTasks.length,
    onTimeCount: filedTasks.filter((task) => countDaysLate(task, today) === 0).length,
  };
}
