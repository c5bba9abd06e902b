import dayjs from 'dayjs';

import type { NotificationRequest } from '../../domain/notifications/notification';
import { sortByFireTime } from '../../domain/notifications/notification-plan';
import { getCurrentInstant, type ServiceContext } from '../service-context';

export const TEST_NOTIFICATION_DELAY_SECONDS = 10;

/** Lists the future briefings and reminders that the system holds, ordered by time. */
export async function listUpcomingRequests(
  context: ServiceContext,
): Promise<NotificationRequest[]> {
  const requests = await context.notificationScheduler.listRequests();
  const now = getCurrentInstant(context);
  return sortByFireTime(
    requests.filter(
      ({ kind, fireAt }) => (kind === 'BRIEFING' || kind === 'REMINDER') && fireAt > now,
    ),
  );
}

/** Uses a date trigger, so the test takes the same path through the system as a briefing. */
export function scheduleTestNotification(context: ServiceContext): Promise<void> {
  return context.notificationScheduler.scheduleRequest({
    id: 'test',
    kind: 'TEST',
    fireAt: dayjs(context.clock.getNow())
      .add(TEST_NOTIFICATION_DELAY_SECONDS, 'second')
      .toISOString(),
    title: 'Test alert',
    body: 'Alerts can reach you on this phone.',
  });
}
