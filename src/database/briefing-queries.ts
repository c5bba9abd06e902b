import { and, count, eq, gte, sql } from 'drizzle-orm';

import type { IsoDate } from '../domain/calendar/dates';
import { MAX_NAMED_TASK_COUNT, type DueTaskGroup } from '../domain/notifications/briefings';
import type { Database } from './database';
import { parties, tasks } from './schema';
import { isInList, isTaskOfActiveParty, isTaskPending } from './sql-expressions';

const MAX_SORTED_GROUP_SIZE = 100;

/**
 * `cross join` fixes the outer table. A small group is read whole and sorted. For a large one,
 * scanning the `parties_name` index finds the first names after a few rows.
 */
function selectFirstParties(
  database: Database,
  { dueDate, returnType, taskCount }: Omit<DueTaskGroup, 'firstParties'>,
): DueTaskGroup['firstParties'] {
  const tables =
    taskCount <= MAX_SORTED_GROUP_SIZE
      ? sql`tasks cross join parties`
      : sql`parties cross join tasks`;
  const rows = database.values<[string, string]>(sql`
    select parties.id, name from ${tables}
    where party_id = parties.id and active and status = 'PENDING'
      and due_date = ${dueDate} and return_type = ${returnType}
    order by name collate nocase, parties.id
    limit ${MAX_NAMED_TASK_COUNT}
  `);
  return rows.map(([id, name]) => ({ id, name }));
}

/** Returns the groups due on or after `fromDate`, ordered by due date and return type. */
export function selectDueTaskGroups(database: Database, fromDate: IsoDate): DueTaskGroup[] {
  return database
    .select({ dueDate: tasks.dueDate, returnType: tasks.returnType, taskCount: count() })
    .from(tasks)
    .where(and(isTaskPending, gte(tasks.dueDate, fromDate), isTaskOfActiveParty))
    .groupBy(tasks.dueDate, tasks.returnType)
    .orderBy(tasks.dueDate, tasks.returnType)
    .all()
    .map((group) => ({ ...group, firstParties: selectFirstParties(database, group) }));
}

export function countTasksDueOn(database: Database, dueDate: IsoDate): number {
  const row = database
    .select({ taskCount: count() })
    .from(tasks)
    .where(and(isTaskPending, eq(tasks.dueDate, dueDate), isTaskOfActiveParty))
    .get();
  return row?.taskCount ?? 0;
}

/** Counts all active parties, or only those in `partyIds`. */
export function countActiveParties(database: Database, partyIds?: string[]): number {
  const row = database
    .select({ partyCount: count() })
    .from(parties)
    .where(and(eq(parties.active, true), partyIds && isInList(parties.id, partyIds)))
    .get();
  return row?.partyCount ?? 0;
}
