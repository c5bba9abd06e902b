import { compact, minBy, sortBy } from 'es-toolkit';

import type { IsoInstant } from '../calendar/dates';
import { formatDate } from '../formatting/date-formats';
import { formatReturn } from '../formatting/return-formats';
import { isReminderActive, type LinkedReminder } from '../reminders/reminder';
import { getNextFireTime } from '../reminders/reminder-times';
import type { ReminderRequest } from './notification';

type Occurrence = { reminder: LinkedReminder; fireAt: IsoInstant; timestamp: number };

function findOccurrence(reminder: LinkedReminder, after: IsoInstant): Occurrence | null {
  const fireAt = getNextFireTime(reminder, after);
  return fireAt === null ? null : { reminder, fireAt, timestamp: Date.parse(fireAt) };
}

function findSuccessor({ reminder, fireAt }: Occurrence): Occurrence | null {
  return findOccurrence(reminder, fireAt);
}

/** Merges the unbounded series that follow `occurrences` by time, stopping at `maxCount`. */
function listLaterOccurrences(occurrences: Occurrence[], maxCount: number): Occurrence[] {
  const candidates = new Set(compact(occurrences.map(findSuccessor)));
  const laterOccurrences: Occurrence[] = [];
  while (laterOccurrences.length < maxCount) {
    const earliest = minBy([...candidates], ({ timestamp }) => timestamp);
    if (!earliest) break;
    laterOccurrences.push(earliest);
    candidates.delete(earliest);
    const successor = findSuccessor(earliest);
    if (successor) candidates.add(successor);
  }
  return laterOccurrences;
}

function formatBody({ partyName, task }: LinkedReminder): string {
  if (!task) return partyName ?? 'Reminder';
  return `${partyName} · ${formatReturn(task)}, due ${formatDate(task.dueDate)}`;
}

function buildRequest({ reminder, fireAt }: Occurrence): ReminderRequest {
  return {
    id: `reminder:${reminder.id}:${fireAt}`,
    kind: 'REMINDER',
    fireAt,
    title: reminder.title,
    body: formatBody(reminder),
    reminderId: reminder.id,
    taskId: reminder.taskId,
  };
}

/** Returns each active reminder's next request and up to `maxLaterCount` later ones, by time. */
export function buildReminderRequests(
  reminders: LinkedReminder[],
  now: IsoInstant,
  maxLaterCount: number,
): { nextRequests: ReminderRequest[]; laterRequests: ReminderRequest[] } {
  const nextOccurrences = compact(
    reminders.filter(isReminderActive).map((reminder) => findOccurrence(reminder, now)),
  );
  return {
    nextRequests: sortBy(nextOccurrences, ['timestamp']).map(buildRequest),
    laterRequests: listLaterOccurrences(nextOccurrences, maxLaterCount).map(buildRequest),
  };
}
