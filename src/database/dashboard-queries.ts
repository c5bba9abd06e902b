import { and, asc, between, count, eq, gte, lte, min, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '../domain/calendar/dates';
import type { TaskCountRow } from '../domain/dashboard/month-summary';
import type { PartyTreeQuery, TreeParty } from '../domain/dashboard/tree-party';
import type { Database } from './database';
import { parties, tasks } from './schema';
import {
  isInList,
  isTaskOfActiveParty,
  isTaskPending,
  matchesPartySearch,
  partyNameOrder,
} from './sql-expressions';

function selectTaskCountRows(database: Database, condition: SQL | undefined): TaskCountRow[] {
  const { status, dueDate, returnType } = tasks;
  return database
    .select({ status, dueDate, returnType, taskCount: count() })
    .from(tasks)
    .where(and(condition, isTaskOfActiveParty))
    .groupBy(status, dueDate, returnType)
    .all();
}

/** Counts the pending tasks due through `lastDate` and the done ones due in the date range. */
export function selectMonthTaskCounts(
  database: Database,
  firstDate: IsoDate,
  lastDate: IsoDate,
): TaskCountRow[] {
  const isPending = and(isTaskPending, lte(tasks.dueDate, lastDate));
  const isDone = and(eq(tasks.status, 'DONE'), between(tasks.dueDate, firstDate, lastDate));
  return [...selectTaskCountRows(database, isPending), ...selectTaskCountRows(database, isDone)];
}

/**
 * Returns the active parties with a task that is due through `cutoffDate` and is pending or was
 * closed since `orderedAt`, by earliest due date. `nextDueDate` ignores later tasks.
 */
export function selectPartiesWithDueTasks(
  database: Database,
  cutoffDate: IsoDate,
  { searchText, partyLimit, orderedAt }: PartyTreeQuery,
): TreeParty[] {
  const taskFields = { partyId: tasks.partyId, dueDate: tasks.dueDate, status: tasks.status };
  const isDue = lte(tasks.dueDate, cutoffDate);
  const isRecentlyClosed = gte(tasks.completedAt, orderedAt);
  const dueTasks = unionAll(
    database.select(taskFields).from(tasks).where(and(isTaskPending, isDue)),
    database.select(taskFields).from(tasks).where(and(isRecentlyClosed, isDue)),
  ).as('due_tasks');

  const pendingFilter = sql`filter (where ${dueTasks.status} = 'PENDING')`;
  const totals = database
    .select({
      partyId: dueTasks.partyId,
      sortDate: min(dueTasks.dueDate).as('sort_date'),
      nextDueDate: sql<IsoDate | null>`min(${dueTasks.dueDate}) ${pendingFilter}`.as('next_date'),
      pendingCount: sql<number>`count(*) ${pendingFilter}`.as('pending_count'),
    })
    .from(dueTasks)
    .groupBy(dueTasks.partyId)
    .as('totals');

  // SQLite keeps the table order of a cross join, so it builds no temporary index on `totals`.
  return database
    .select({
      id: parties.id,
      name: parties.name,
      filingProfiles: parties.filingProfiles,
      pendingCount: totals.pendingCount,
      nextDueDate: totals.nextDueDate,
    })
    .from(totals)
    .crossJoin(parties)
    .where(
      and(eq(parties.id, totals.partyId), eq(parties.active, true), matchesPartySearch(searchText)),
    )
    .orderBy(asc(totals.sortDate), partyNameOrder, parties.id)
    .limit(partyLimit)
    .all();
}

/** Returns the earliest due date of each party's pending tasks, by party id. */
export function selectNextDueDates(
  database: Database,
  partyIds: string[],
): Map<string, IsoDate | null> {
  // In the `where` clause, the status condition would make SQLite scan every pending task.
  const dueDate = sql<IsoDate | null>`min(${tasks.dueDate}) filter (where ${isTaskPending})`;
  const rows = database
    .select({ partyId: tasks.partyId, dueDate })
    .from(tasks)
    .where(isInList(tasks.partyId, partyIds))
    .groupBy(tasks.partyId)
    .all();
  return new Map(rows.map((row) => [row.partyId, row.dueDate]));
}
