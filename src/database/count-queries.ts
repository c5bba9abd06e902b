import { and, count, eq, lt, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts } from '../domain/backup/backup';
import type { IsoDate, IsoInstant } from '../domain/calendar/dates';
import type { Database } from './database';
import { extensions, parties, reminders, tasks } from './schema';
import { isInList, isTaskOfActiveParty, isTaskPending } from './sql-expressions';

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

export function selectRecordCounts(database: Database): RecordCounts {
  return {
    partyCount: countRows(database, parties),
    doneTaskCount: countRows(database, tasks, eq(tasks.status, 'DONE')),
    reminderCount: countRows(database, reminders),
    extensionCount: countRows(database, extensions),
  };
}

export function countTasksClosedBefore(database: Database, cutoff: IsoInstant): number {
  return countRows(database, tasks, lt(tasks.completedAt, cutoff));
}

export function countTasksDueOn(database: Database, dueDate: IsoDate): number {
  const isDue = and(isTaskPending, eq(tasks.dueDate, dueDate), isTaskOfActiveParty);
  return countRows(database, tasks, isDue);
}

/** Counts all active parties, or only those in `partyIds`. */
export function countActiveParties(database: Database, partyIds?: string[]): number {
  const isCounted = and(eq(parties.active, true), partyIds && isInList(parties.id, partyIds));
  return countRows(database, parties, isCounted);
}
