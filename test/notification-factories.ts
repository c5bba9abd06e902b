import dayjs from 'dayjs';

import { saveReminder } from '../src/services/reminders';

export function toInstant(localTime) {
  return dayjs(localTime).toISOString();
}

export function toLocalTime(instant) {
  return instant && dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

/** Saves a reminder, by default a single one titled "Collect bills". */
export function addReminder(context, localTime, overrides = {}) {
  return saveReminder(context, {
    reminderId: context.generateId(),
    values: {
      title: 'Collect bills',
      partyId: null,
      taskId: null,
      fireAt: toInstant(localTime),
      repeat: 'NONE',
      ...overrides,
    },
  });
}

export function addTaskReminder(context, localTime, task) {
  return addReminder(context, localTime, { partyId: task.partyId, taskId: task.id });
}

export async function listPendingRequests(context, kind) {
  const requests = await context.notificationScheduler.listRequests();
  return requests.filter((request) => request.kind === kind);
}

/** Moves the clock to `localTime` and lists the requests of `kind` delivered by then. */
export function deliverUntil(context, localTime, kind) {
  context.clock.setNow(localTime);
  const requests = context.notificationScheduler.listDeliveredRequests();
  return requests.filter((request) => request.kind === kind);
}

export function getFireTimes(requests) {
  return requests.map((request) => toLocalTime(request.fireAt));
}

export function getBodies(requests) {
  return requests.map((request) => request.body);
}
