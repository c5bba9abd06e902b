import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import type { IsoInstant } from '../domain/calendar/dates';
import type { ExpectedTask, Task, TaskId } from '../domain/tasks/task';
import type { Database } from './database';
import { reminders, tasks } from './schema';
import { isInList } from './sql-expressions';

export function selectTasks(database: Database, taskIds: TaskId[]): Task[] {
  return database.select().from(tasks).where(isInList(tasks.id, taskIds)).all();
}

/** Includes closed and pruned tasks, ordered by due date. */
export function selectPartyTasks(database: Database, partyId: string): Task[] {
  return database
    .select()
    .from(tasks)
    .where(eq(tasks.partyId, partyId))
    .orderBy(tasks.dueDate, tasks.returnType)
    .all();
}

/** Gives every party in `partyIds` each of `expectedTasks` that it lacks, in one statement. */
export function insertExpectedTasks(
  database: Database,
  partyIds: string[],
  expectedTasks: ExpectedTask[],
  createdAt: IsoInstant,
): void {
  // Sorted ids fill the indexes in order, which writes each page once.
  const sortedPartyIds = [...partyIds].sort();
  // `where true` stops SQLite from parsing `on conflict` as the condition of the join.
  database.run(sql`
    with expected as materialized (
      select value ->> 'returnType', value ->> 'periodLabel', value ->> 'periodStart',
        value ->> 'statutoryDueDate', value ->> 'extendedDueDate', value ->> 'dueDate'
      from json_each(${JSON.stringify(expectedTasks)})
    )
    insert into ${tasks} (party_id, created_at, return_type, period_label, period_start,
      statutory_due_date, extended_due_date, due_date)
    select party.value, ${createdAt}, expected.*
    from json_each(${JSON.stringify(sortedPartyIds)}) as party cross join expected
    where true
    on conflict do nothing
  `);
}

export function updateTasks(database: Database, taskIds: TaskId[], fields: Partial<Task>): void {
  database.update(tasks).set(fields).where(isInList(tasks.id, taskIds)).run();
}

/** A foreign key removes the link from each reminder of a deleted task. */
export function deleteTasks(database: Database, taskIds: TaskId[]): void {
  database.delete(tasks).where(isInList(tasks.id, taskIds)).run();
}

/** Erases the filing records of tasks closed before `cutoff` and disables their reminders. */
export function pruneTasksClosedBefore(database: Database, cutoff: IsoInstant): void {
  const isExpired = lt(tasks.completedAt, cutoff);
  const expiredTaskIds = database.select({ id: tasks.id }).from(tasks).where(isExpired);
  database
    .update(reminders)
    .set({ enabled: false })
    .where(and(eq(reminders.enabled, true), inArray(reminders.taskId, expiredTaskIds)))
    .run();
  database
    .update(tasks)
    .set({ isPruned: true, completedAt: null, filingDate: null, arn: null, note: null })
    .where(isExpired)
    .run();
}
