import { and, eq, getTableColumns } from 'drizzle-orm';

import type { LinkedReminder, Reminder, ReminderLink } from '../domain/reminders/reminder';
import type { Database } from './database';
import { parties, reminders, tasks } from './schema';

export function selectReminder(database: Database, reminderId: string): Reminder | undefined {
  return database.select().from(reminders).where(eq(reminders.id, reminderId)).get();
}

export function selectLinkedReminders(
  database: Database,
  { partyId, taskId }: ReminderLink = {},
): LinkedReminder[] {
  const { returnType, periodLabel, dueDate, status } = getTableColumns(tasks);
  return database
    .select({
      ...getTableColumns(reminders),
      partyName: parties.name,
      task: { returnType, periodLabel, dueDate, status },
    })
    .from(reminders)
    .leftJoin(parties, eq(parties.id, reminders.partyId))
    .leftJoin(tasks, eq(tasks.id, reminders.taskId))
    .where(
      and(
        partyId === undefined ? undefined : eq(reminders.partyId, partyId),
        taskId === undefined ? undefined : eq(reminders.taskId, taskId),
      ),
    )
    .orderBy(reminders.title, reminders.id)
    .all();
}

export function upsertReminder(database: Database, { id, ...fields }: Reminder): void {
  database
    .insert(reminders)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: reminders.id, set: fields })
    .run();
}

export function updateReminder(
  database: Database,
  reminderId: string,
  fields: Partial<Reminder>,
): void {
  database.update(reminders).set(fields).where(eq(reminders.id, reminderId)).run();
}

export function deleteReminderRow(database: Database, reminderId: string): void {
  database.delete(reminders).where(eq(reminders.id, reminderId)).run();
}
