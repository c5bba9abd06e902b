import { and, eq, gte, inArray, lt, lte, or, sql } from 'drizzle-orm';

import { getFirstDate, getLastDate, type IsoDate } from '../domain/calendar/dates';
import type { DueDateGroup, DueTask, DueTaskFilter } from '../domain/dashboard/due-date-groups';
import type { ReturnKey, TaskId } from '../domain/tasks/task';
import type { Database } from './database';
import { parties, tasks } from './schema';
import {
  aggregateValues,
  isInList,
  isTaskOfActiveParty,
  isTaskPending,
  matchesPartySearch,
  partyNameOrder,
} from './sql-expressions';

/** Returns the groups by due date. */
export function selectDueDateGroups(
  database: Database,
  today: IsoDate,
  { month, workflowStatus, searchText }: DueTaskFilter,
): Omit<DueDateGroup, 'key' | 'loadedTasks'>[] {
  const { dueDate, returnType, periodLabel } = tasks;
  const taskIds = aggregateValues<TaskId>(tasks.id);
  const partyCondition = matchesPartySearch(searchText);
  const matchingPartyIds = database.select({ id: parties.id }).from(parties).where(partyCondition);

  return database
    .select({ dueDate, returnType, periodLabel, taskIds })
    .from(tasks)
    .where(
      and(
        isTaskPending,
        lte(dueDate, getLastDate(month)),
        or(lt(dueDate, today), gte(dueDate, getFirstDate(month))),
        isTaskOfActiveParty,
        workflowStatus ? eq(tasks.workflowStatus, workflowStatus) : undefined,
        partyCondition && inArray(tasks.partyId, matchingPartyIds),
      ),
    )
    .groupBy(dueDate, returnType, periodLabel)
    .orderBy(dueDate, returnType, periodLabel)
    .all();
}

/** Returns the first `limit` of `taskIds` by party name. */
export function selectDueTasks(
  database: Database,
  taskIds: TaskId[],
  limit: number,
): Omit<DueTask, 'blockingReturn'>[] {
  return database
    .select({
      id: tasks.id,
      partyId: tasks.partyId,
      returnType: tasks.returnType,
      periodLabel: tasks.periodLabel,
      statutoryDueDate: tasks.statutoryDueDate,
      workflowStatus: tasks.workflowStatus,
      documentsRequestedAt: tasks.documentsRequestedAt,
      partyName: parties.name,
      gstin: parties.gstin,
    })
    .from(tasks)
    .innerJoin(parties, eq(parties.id, tasks.partyId))
    .where(isInList(tasks.id, taskIds))
    .orderBy(partyNameOrder, tasks.id)
    .limit(limit)
    .all();
}

export function selectPendingReturns(
  database: Database,
  partyIds: string[],
  lastStatutoryDueDate: IsoDate,
): (ReturnKey & { partyId: string })[] {
  return database
    .select({
      partyId: tasks.partyId,
      returnType: tasks.returnType,
      periodLabel: tasks.periodLabel,
    })
    .from(tasks)
    .where(
      and(
        isInList(tasks.partyId, partyIds),
        // The unary plus excludes `tasks_status_due_date`, which would scan every pending task.
        eq(sql`+${tasks.status}`, 'PENDING'),
        lte(tasks.statutoryDueDate, lastStatutoryDueDate),
      ),
    )
    .all();
}

/** Returns each party of `taskIds` once, by name. */
export function selectTaskPartyIds(database: Database, taskIds: TaskId[]): string[] {
  const taskPartyIds = database
    .select({ partyId: tasks.partyId })
    .from(tasks)
    .where(isInList(tasks.id, taskIds));
  return database
    .select({ id: parties.id })
    .from(parties)
    .where(inArray(parties.id, taskPartyIds))
    .orderBy(partyNameOrder)
    .all()
    .map((party) => party.id);
}
