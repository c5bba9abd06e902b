import { compact, minBy, sortBy } from 'es-toolkit';

import type { IsoInstant } from '../calendar/dates';
import { formatDate } from '../formatting/date-formats';
import { formatReturn } from '../formatting/return-formats';
import { isReminderActive, type LinkedReminder } from '../reminders/reminder';
import { getNextFireTime } from '../reminders/reminder-times';
import type { ReminderRequest } from './notification';

/** `timestamp` is `request.fireAt` in epoch milliseconds. */
type Occurrence = { reminder: LinkedReminder; request: ReminderRequest; timestamp: number };

type RepeatLimits = { maxCount: number; endTime: IsoInstant };

function formatBody({ partyName, task }: LinkedReminder): string {
  if (!task) return partyName ?? 'Reminder';
  return `${partyName} · ${formatReturn(task)}, due ${formatDate(task.dueDate)}`;
}

function findOccurrence(
  reminder: LinkedReminder,
  body: string,
  after: IsoInstant,
): Occurrence | null {
  const fireAt = getNextFireTime(reminder, after);
  if (fireAt === null) return null;
  const request: ReminderRequest = {
    id: `reminder:${reminder.id}:${fireAt}`,
    kind: 'REMINDER',
    fireAt,
    title: reminder.title,
    body,
    reminderId: reminder.id,
    taskId: reminder.taskId,
  };
  return { reminder, request, timestamp: Date.parse(fireAt) };
}

function findSuccessor({ reminder, request }: Occurrence): Occurrence | null {
  return findOccurrence(reminder, request.body, request.fireAt);
}

/** Merges the unbounded series that follow `occurrences` by time, up to the first of the limits. */
function listLaterRequests(
  occurrences: Occurrence[],
  { maxCount, endTime }: RepeatLimits,
): ReminderRequest[] {
  const candidates = new Set(compact(occurrences.map(findSuccessor)));
  const requests: ReminderRequest[] = [];
  while (requests.length < maxCount) {
    const earliest = minBy([...candidates], ({ timestamp }) => timestamp);
    if (!earliest || earliest.request.fireAt > endTime) break;
    requests.push(earliest.request);
    candidates.delete(earliest);
    const successor = findSuccessor(earliest);
    if (successor) candidates.add(successor);
  }
  return requests;
}

/** Returns each active reminder's next request and the later ones within `limits`, by time. */
export function buildReminderRequests(
  reminders: LinkedReminder[],
  now: IsoInstant,
  limits: RepeatLimits,
): { nextRequests: ReminderRequest[]; laterRequests: ReminderRequest[] } {
  const nextOccurrences = reminders
    .filter(isReminderActive)
    .flatMap((reminder) => findOccurrence(reminder, formatBody(reminder), now) ?? []);
  return {
    nextRequests: sortBy(nextOccurrences, ['timestamp']).map(({ request }) => request),
    laterRequests: listLaterRequests(nextOccurrences, limits),
  };
}
