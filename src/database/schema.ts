import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { FilingProfile } from '../domain/parties/filing-profiles';
import type { OptionalReturn, TurnoverBand } from '../domain/parties/party';
import type { ReminderRepeat } from '../domain/reminders/reminder';
import type { ExtensionScope } from '../domain/returns/extensions';
import type { GstReturnType } from '../domain/returns/return-types';
import type { Appearance, LeadTimeDays, MessageLanguage, Settings } from '../domain/settings';
import type { TaskStatus, WorkflowStatus } from '../domain/tasks/task';

export const parties = sqliteTable(
  'parties',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    gstin: text(),
    stateCode: text(),
    active: integer({ mode: 'boolean' }).notNull(),
    filingProfiles: text({ mode: 'json' }).$type<FilingProfile[]>().notNull(),
    optionalReturns: text({ mode: 'json' }).$type<OptionalReturn[]>().notNull(),
    trackingStartDate: text().notNull(),
    deactivationDate: text(),
    turnoverBand: text().$type<TurnoverBand>(),
    mobileNumber: text(),
    email: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('parties_name').on(sql`${table.name} collate nocase`),
    index('parties_active').on(table.active, table.id),
  ],
);

export const tasks = sqliteTable(
  'tasks',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    partyId: text()
      .notNull()
      .references(() => parties.id, { onDelete: 'cascade' }),
    returnType: text().$type<GstReturnType>().notNull(),
    periodLabel: text().notNull(),
    periodStart: text().notNull(),
    statutoryDueDate: text().notNull(),
    extendedDueDate: text(),
    editedDueDate: text(),
    dueDate: text().notNull(),
    status: text().$type<TaskStatus>().notNull().default('PENDING'),
    workflowStatus: text().$type<WorkflowStatus>().notNull().default('NOT_STARTED'),
    documentsRequestedAt: text(),
    completedAt: text(),
    filingDate: text(),
    arn: text(),
    isNil: integer({ mode: 'boolean' }).notNull().default(false),
    note: text(),
    isPruned: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('tasks_party_return_period').on(table.partyId, table.returnType, table.periodLabel),
    // Covers the Dashboard's counts and the notification plan, which therefore read no task row.
    index('tasks_status_due_date').on(table.status, table.dueDate, table.returnType, table.partyId),
    index('tasks_completed_at')
      .on(table.completedAt)
      .where(sql`${table.completedAt} is not null`),
  ],
);

export const extensions = sqliteTable('extensions', {
  id: text().primaryKey(),
  returnType: text().$type<GstReturnType>().notNull(),
  periodLabel: text().notNull(),
  extendedDueDate: text().notNull(),
  scope: text({ mode: 'json' }).$type<ExtensionScope>().notNull(),
  notificationNumber: text(),
  createdAt: text().notNull(),
});

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    partyId: text().references(() => parties.id, { onDelete: 'cascade' }),
    taskId: integer().references(() => tasks.id, { onDelete: 'set null' }),
    fireAt: text().notNull(),
    repeat: text().$type<ReminderRepeat>().notNull(),
    enabled: integer({ mode: 'boolean' }).notNull(),
    snoozedUntil: text(),
  },
  (table) => [index('reminders_party').on(table.partyId), index('reminders_task').on(table.taskId)],
);

/** Has exactly one row, which `openDatabase` inserts. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  appearance: text().$type<Appearance>().notNull().default('SYSTEM'),
  autoPrune: integer({ mode: 'boolean' }).notNull().default(false),
  briefingEnabled: integer({ mode: 'boolean' }).notNull().default(true),
  leadTimeDays: integer().$type<LeadTimeDays>(),
  isOverdueFollowUpEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  messageLanguage: text().$type<MessageLanguage>().notNull().default('ENGLISH'),
  messageTemplates: text({ mode: 'json' })
    .$type<Settings['messageTemplates']>()
    .notNull()
    .default({}),
  hasCompletedOnboarding: integer({ mode: 'boolean' }).notNull().default(false),
  hasAnsweredAlertOffer: integer({ mode: 'boolean' }).notNull().default(false),
  gstr4PromptDismissalYear: integer(),
  lastGenerationMonth: text(),
  lastPruneDate: text(),
  lastExportedAt: text(),
  firstUnexportedChangeAt: text(),
  backupPromptDismissedAt: text(),
});
