import dayjs from 'dayjs';
import { orderBy, partition, sortBy } from 'es-toolkit';

import {
  deleteReminderRow,
  selectLinkedReminders,
  selectReminder,
  updateReminder,
  upsertReminder,
} from '../database/reminder-queries';
import { selectTasks } from '../database/task-queries';
import type { IsoInstant } from '../domain/calendar/dates';
import { formatReturn } from '../domain/formatting/return-formats';
import type {
  ListedReminder,
  Reminder,
  ReminderLink,
  ReminderValues,
} from '../domain/reminders/reminder';
import { getDefaultFireTime } from '../domain/reminders/reminder-presets';
import { getNextFireTime } from '../domain/reminders/reminder-times';
import { findParty } from './parties/read-party';
import { commitUserChange, getCurrentInstant, type ServiceContext } from './service-context';

export function findReminder({ database }: ServiceContext, reminderId: string): Reminder | null {
  return selectReminder(database, reminderId) ?? null;
}

/** Lists upcoming reminders, soonest first, followed by past ones, newest first. */
export function listReminders(context: ServiceContext, filter?: ReminderLink): ListedReminder[] {
  const now = getCurrentInstant(context);
  const reminders = selectLinkedReminders(context.database, filter).map((reminder) => ({
    ...reminder,
    nextFireAt: getNextFireTime(reminder, now),
  }));
  const [pastReminders, upcomingReminders] = partition(
    reminders,
    ({ nextFireAt }) => nextFireAt === null,
  );
  return [
    ...sortBy(upcomingReminders, ['nextFireAt']),
    ...orderBy(pastReminders, ['fireAt'], ['desc']),
  ];
}

/** A form generates the id of a new reminder when it opens, so a repeated submit is an update. */
export type SaveReminderInput = { reminderId: string; values: ReminderValues };

/** Prefills a new reminder from a task or a party, ignoring an id that does not exist. */
export function buildReminderDraft(
  context: ServiceContext,
  { partyId, taskId }: ReminderLink,
): SaveReminderInput {
  const [task] = taskId === undefined ? [] : selectTasks(context.database, [taskId]);
  const party = partyId === undefined ? null : findParty(context, partyId);
  return {
    reminderId: context.generateId(),
    values: {
      title: task ? `File ${formatReturn(task)}` : '',
      partyId: task?.partyId ?? party?.id ?? null,
      taskId: task?.id ?? null,
      fireAt: getDefaultFireTime(getCurrentInstant(context), task?.dueDate),
      repeat: 'NONE',
    },
  };
}

/** Creates or updates a reminder and enables it. Changing `fireAt` ends a running snooze. */
export function saveReminder(
  context: ServiceContext,
  { reminderId, values }: SaveReminderInput,
): Reminder {
  const oldReminder = findReminder(context, reminderId);
  const snoozedUntil = oldReminder?.fireAt === values.fireAt ? oldReminder.snoozedUntil : null;
  const reminder = { ...values, id: reminderId, enabled: true, snoozedUntil };
  commitUserChange(context, () => upsertReminder(context.database, reminder));
  return reminder;
}

export type ReminderToggle = { reminderId: string; enabled: boolean };

export function setReminderEnabled(
  context: ServiceContext,
  { reminderId, enabled }: ReminderToggle,
): void {
  commitUserChange(context, () => updateReminder(context.database, reminderId, { enabled }));
}

/** Returns the time at which the reminder fires again. */
export function snoozeReminder(context: ServiceContext, reminderId: string): IsoInstant {
  const snoozedUntil = dayjs(context.clock.getNow()).add(1, 'hour').toISOString();
  commitUserChange(context, () =>
    updateReminder(context.database, reminderId, { snoozedUntil, enabled: true }),
  );
  return snoozedUntil;
}

/** Returns the deleted reminder for `restoreReminder`, or `null` if it did not exist. */
export function deleteReminder(context: ServiceContext, reminderId: string): Reminder | null {
  const reminder = findReminder(context, reminderId);
  commitUserChange(context, () => deleteReminderRow(context.database, reminderId));
  return reminder;
}

export function restoreReminder(context: ServiceContext, reminder: Reminder): void {
  commitUserChange(context, () => upsertReminder(context.database, reminder));
}
