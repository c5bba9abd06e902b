import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import {
  getDueDate,
  getPeriodStart,
  type Backup,
  type BackupParty,
  type BackupReminder,
  type TaskDetails,
} from '../domain/backup/backup';
import type { PageRange } from '../domain/page-range';
import type { Party } from '../domain/parties/party';
import type { Reminder } from '../domain/reminders/reminder';
import { isSameReturn } from '../domain/tasks/task';
import type { Database } from './database';
import { insertRows } from './insert-rows';
import { extensions, parties, reminders, settings, tasks } from './schema';
import { insertDefaultSettings, selectSettings, updateSettings } from './settings-queries';
import { selectPartyTasks } from './task-queries';

/** Each expression is null when its field has the default value. */
const DETAIL_EXPRESSIONS: Record<keyof TaskDetails, string> = {
  extendedDueDate: 'extended_due_date',
  editedDueDate: 'edited_due_date',
  status: "nullif(status, 'PENDING')",
  workflowStatus: "nullif(workflow_status, 'NOT_STARTED')",
  documentsRequestedAt: 'documents_requested_at',
  completedAt: 'completed_at',
  filingDate: 'filing_date',
  arn: 'arn',
  isNil: "json(iif(is_nil, 'true', null))",
  note: 'note',
  isPruned: "json(iif(is_pruned, 'true', null))",
};

/** Each evaluates to the JSON text `"name":value`, or to null for a default value. */
const detailProperties = Object.entries(DETAIL_EXPRESSIONS).map(
  ([name, expression]) => `'"${name}":' || nullif(json_quote(${expression}), 'null')`,
);

/** A `BackupTask`. `concat_ws` skips the nulls in half the time that `json_patch` takes. */
const backupTaskJson = sql.raw(`
  format('["%s","%s","%s","%s",{%s}]', return_type, period_label, statutory_due_date, created_at,
    concat_ws(',', ${detailProperties.join(', ')}))`);

/** `tasksJson` is the party's `BackupTask[]`, serialized by SQLite. */
export function selectPartiesWithTasksJson(
  database: Database,
  { offset, limit }: PageRange,
): { party: Party; tasksJson: string }[] {
  const tasksJson = sql<string>`(
    select format('[%s]', group_concat(${backupTaskJson}))
    from tasks where tasks.party_id = parties.id
  )`;
  return database
    .select({ party: parties, tasksJson })
    .from(parties)
    .orderBy(sql`rowid`)
    .limit(limit)
    .offset(offset)
    .all();
}

export function selectBackupReminders(database: Database): BackupReminder[] {
  return database
    .select({
      ...omit(getTableColumns(reminders), ['taskId']),
      task: { returnType: tasks.returnType, periodLabel: tasks.periodLabel },
    })
    .from(reminders)
    .leftJoin(tasks, eq(tasks.id, reminders.taskId))
    .all();
}

/** Returns a number that increases with each row that this connection writes. */
export function selectChangeCount(database: Database): number | undefined {
  return database.values<[number]>(sql`select total_changes()`)[0]?.[0];
}

/** Deletes every record and resets every setting except `hasCompletedOnboarding`. */
export function resetDatabase(database: Database): void {
  const { hasCompletedOnboarding } = selectSettings(database);
  for (const table of [reminders, tasks, parties, extensions, settings]) {
    database.delete(table).run();
  }
  insertDefaultSettings(database);
  updateSettings(database, { hasCompletedOnboarding });
}

/** Erases deleted rows from the free pages and the write-ahead log. Fails inside a transaction. */
export function vacuumDatabase(database: Database): void {
  database.run(sql`vacuum`);
  database.values(sql`pragma wal_checkpoint(truncate)`);
}

/** SQLite assigns unused ids, so an Undo from before the import matches no imported task. */
function insertBackupTasks(database: Database, party: BackupParty): void {
  const rows = party.tasks.map((task) => [...task, getPeriodStart(task), getDueDate(task)]);
  database.run(sql`
    with backup_tasks as materialized (
      select jsonb(value) as task from json_each(${JSON.stringify(rows)})
    )
    insert into ${tasks} (party_id, return_type, period_label, statutory_due_date, created_at,
      period_start, due_date, extended_due_date, edited_due_date, status, workflow_status,
      documents_requested_at, completed_at, filing_date, arn, is_nil, note, is_pruned)
    select ${party.id}, task ->> 0, task ->> 1, task ->> 2, task ->> 3, task ->> 5, task ->> 6,
      task ->> '$[4].extendedDueDate',
      task ->> '$[4].editedDueDate',
      coalesce(task ->> '$[4].status', 'PENDING'),
      coalesce(task ->> '$[4].workflowStatus', 'NOT_STARTED'),
      task ->> '$[4].documentsRequestedAt',
      task ->> '$[4].completedAt',
      task ->> '$[4].filingDate',
      task ->> '$[4].arn',
      coalesce(task ->> '$[4].isNil', false),
      task ->> '$[4].note',
      coalesce(task ->> '$[4].isPruned', false)
    from backup_tasks
  `);
}

function resolveReminderTask(database: Database, { task, ...fields }: BackupReminder): Reminder {
  if (task === null || fields.partyId === null) return { ...fields, taskId: null };
  const linkedTask = selectPartyTasks(database, fields.partyId).find((partyTask) =>
    isSameReturn(partyTask, task),
  );
  return { ...fields, taskId: linkedTask?.id ?? null };
}

/** Building an index once is several times faster than updating it for every row of the table. */
function runWithoutTaskIndexes(database: Database, write: () => void): void {
  const indexes = database.values<[name: string, definition: string]>(
    sql`select name, sql from sqlite_schema where type = 'index' and tbl_name = 'tasks'`,
  );
  for (const [name] of indexes) database.run(sql`drop index ${sql.identifier(name)}`);
  write();
  for (const [, definition] of indexes) database.run(sql.raw(definition));
}

/** Runs in the caller's transaction, whose rollback also restores the indexes. */
export function replaceAllRows(database: Database, backup: Backup): void {
  runWithoutTaskIndexes(database, () => {
    resetDatabase(database);
    insertRows(database, parties, backup.parties);
    backup.parties.forEach((party) => insertBackupTasks(database, party));
  });
  const reminderRows = backup.reminders.map((reminder) => resolveReminderTask(database, reminder));
  insertRows(database, reminders, reminderRows);
  insertRows(database, extensions, backup.extensions);
  updateSettings(database, backup.settings);
}
