import dayjs from 'dayjs';

import { toIsoDate, type IsoDate } from '../../domain/calendar/dates';
import type { NotificationRequest } from '../../domain/notifications/notification';
import { sortByFireTime } from '../../domain/notifications/notification-plan';
import { getCurrentInstant, type ServiceContext } from '../service-context';

export const TEST_NOTIFICATION_DELAY_SECONDS = 10;

export type NotificationSchedule = {
  /** The future briefings and reminders, ordered by time. */
  requests: NotificationRequest[];
  /** No request is missing before this date. */
  endDate: IsoDate | null;
};

/** Reads what the system holds, which differs from the plan after a scheduling failure. */
export async function getNotificationSchedule(
  context: ServiceContext,
): Promise<NotificationSchedule> {
  const pendingRequests = await context.notificationScheduler.listRequests();
  const now = getCurrentInstant(context);
  const futureRequests = sortByFireTime(pendingRequests.filter(({ fireAt }) => fireAt > now));
  const requests = futureRequests.filter(({ kind }) => kind === 'BRIEFING' || kind === 'REMINDER');
  const notice = futureRequests.find(({ kind }) => kind === 'SCHEDULE_EXPIRY');
  const requestsBeforeNotice = requests.filter(({ fireAt }) => !notice || fireAt <= notice.fireAt);
  const endRequest = requestsBeforeNotice.at(-1) ?? notice;
  return { requests, endDate: endRequest ? toIsoDate(endRequest.fireAt) : null };
}

/** Uses a date trigger, so the test takes the same path through the system as a briefing. */
export function scheduleTestNotification(context: ServiceContext): Promise<void> {
  const fireTime = dayjs(context.clock.getNow()).add(TEST_NOTIFICATION_DELAY_SECONDS, 'second');
  return context.notificationScheduler.scheduleRequest({
    id: 'test',
    kind: 'TEST',
    fireAt: fireTime.toISOString(),
    title: 'Test alert',
    body: 'Alerts can reach you on this phone.',
  });
}
