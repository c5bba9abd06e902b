import { eq, getTableColumns, sql } from 'drizzle-orm';
import { chunk, omit } from 'es-toolkit';

import {
  expandBackupTask,
  type Backup,
  type BackupParty,
  type BackupReminder,
} from '../domain/backup/backup';
import type { Party } from '../domain/parties/party';
import type { Reminder } from '../domain/reminders/reminder';
import { isSameReturn, type Task, type TaskId } from '../domain/tasks/task';
import type { Database } from './database';
import { insertRows } from './insert-rows';
import { extensions, parties, reminders, settings, tasks } from './schema';
import { insertDefaultSettings, selectSettings, updateSettings } from './settings-queries';
import { selectPartyTasks } from './task-queries';

/** Bounds the number of expanded tasks in memory. */
const PARTIES_PER_INSERT = 20;

/** A `BackupTask`. `json_patch` removes the properties that are null, as each default is here. */
const backupTaskJson = sql`
  json_array(return_type, period_label, statutory_due_date, created_at, json_patch('{}', json_object(
    'extendedDueDate', extended_due_date,
    'editedDueDate', edited_due_date,
    'status', nullif(status, 'PENDING'),
    'workflowStatus', nullif(workflow_status, 'NOT_STARTED'),
    'documentsRequestedAt', documents_requested_at,
    'completedAt', completed_at,
    'filingDate', filing_date,
    'arn', arn,
    'isNil', json(iif(is_nil, 'true', null)),
    'note', note,
    'isPruned', json(iif(is_pruned, 'true', null))
  )))`;

/** `tasksJson` is the party's `BackupTask[]`, serialized by SQLite. */
export function selectPartiesWithTasksJson(
  database: Database,
): { party: Party; tasksJson: string }[] {
  const tasksJson = sql<string>`(
    select json_group_array(${backupTaskJson}) from tasks where tasks.party_id = parties.id
  )`;
  return database.select({ party: parties, tasksJson }).from(parties).all();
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

/** Returns the highest id that any task ever had, including deleted tasks. */
function selectLastTaskId(database: Database): TaskId {
  const [row] = database.values<[TaskId]>(
    sql`select seq from sqlite_sequence where name = 'tasks'`,
  );
  return row?.[0] ?? 0;
}

/** Assigns unused ids, so that an Undo or a notification from before the import matches no task. */
function insertBackupTasks(database: Database, backupParties: BackupParty[]): void {
  const firstTaskId = selectLastTaskId(database) + 1;
  const rows: Task[] = [];
  for (const party of backupParties) {
    for (const task of party.tasks) {
      rows.push(expandBackupTask(task, firstTaskId + rows.length, party.id));
    }
  }
  insertRows(database, tasks, rows);
}

function resolveReminderTask(database: Database, { task, ...fields }: BackupReminder): Reminder {
  if (task === null || fields.partyId === null) return { ...fields, taskId: null };
  const linkedTask = selectPartyTasks(database, fields.partyId).find((partyTask) =>
    isSameReturn(partyTask, task),
  );
  return { ...fields, taskId: linkedTask?.id ?? null };
}

/** Expects a database without records. */
export function insertBackup(database: Database, backup: Backup): void {
  insertRows(database, parties, backup.parties);
  for (const partyChunk of chunk(backup.parties, PARTIES_PER_INSERT)) {
    insertBackupTasks(database, partyChunk);
  }
  const reminderRows = backup.reminders.map((reminder) => resolveReminderTask(database, reminder));
  insertRows(database, reminders, reminderRows);
  insertRows(database, extensions, backup.extensions);
  updateSettings(database, backup.settings);
}
