import { count, eq, lt, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts } from '../domain/backup/backup';
import type { IsoInstant } from '../domain/calendar/dates';
import type { Database } from './database';
import { extensions, parties, reminders, tasks } from './schema';

function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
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
