import { groupBy, orderBy, partition, sortBy, sumBy, uniq } from 'es-toolkit';

import { toIsoMonth, type IsoDate } from '../calendar/dates';
import type { GstReturnType } from '../returns/return-types';
import { getTaskDisplayStatus, type Task, type TaskDisplayStatus } from '../tasks/task';

export type TaskCountRow = Pick<Task, 'status' | 'dueDate' | 'returnType'> & { taskCount: number };

export type Deadline = {
  dueDate: IsoDate;
  /** Types with pending tasks come first, each by descending task count. */
  returnTypes: GstReturnType[];
  pendingCount: number;
};

export type MonthSummary = {
  doneCount: number;
  /** The done and pending tasks that are due this month. */
  totalCount: number;
  /** Includes `earlierOverdueCount`. */
  overdueCount: number;
  /** The pending tasks that were due before this month. */
  earlierOverdueCount: number;
  dueTodayCount: number;
  upcomingCount: number;
  /** The due dates of this month, in order. */
  deadlines: Deadline[];
};

function sumTaskCounts(rows: TaskCountRow[]): number {
  return sumBy(rows, (row) => row.taskCount);
}

function isPending(row: TaskCountRow): boolean {
  return row.status === 'PENDING';
}

function listDeadlines(monthRows: TaskCountRow[]): Deadline[] {
  const rowsByDueDate = groupBy(sortBy(monthRows, ['dueDate']), (row) => row.dueDate);
  return Object.entries(rowsByDueDate).map(([dueDate, rows]) => {
    const orderedRows = orderBy(rows, [isPending, 'taskCount'], ['desc', 'desc']);
    return {
      dueDate,
      returnTypes: uniq(orderedRows.map((row) => row.returnType)),
      pendingCount: sumTaskCounts(rows.filter(isPending)),
    };
  });
}

/** `rows` count the tasks that are overdue, and the done and pending ones due this month. */
export function summarizeMonth(rows: TaskCountRow[], today: IsoDate): MonthSummary {
  const [monthRows, earlierRows] = partition(
    rows,
    (row) => toIsoMonth(row.dueDate) === toIsoMonth(today),
  );
  const countTasks = (status: TaskDisplayStatus): number =>
    sumTaskCounts(rows.filter((row) => getTaskDisplayStatus(row, today) === status));

  return {
    doneCount: countTasks('DONE'),
    totalCount: sumTaskCounts(monthRows),
    overdueCount: countTasks('OVERDUE'),
    earlierOverdueCount: sumTaskCounts(earlierRows),
    dueTodayCount: countTasks('DUE_TODAY'),
    upcomingCount: countTasks('PENDING'),
    deadlines: listDeadlines(monthRows),
  };
}

/** Rounds down, so the result is 100 only when every task is done. */
export function getCompletionPercentage(doneCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount);
}
