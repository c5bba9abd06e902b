import dayjs from 'dayjs';
import { intersectionBy, uniq } from 'es-toolkit';

import { countActiveParties } from '../../database/count-queries';
import type { IsoInstant } from '../../domain/calendar/dates';
import type { NotificationRequest } from '../../domain/notifications/notification';
import { sortByFireTime } from '../../domain/notifications/notification-plan';
import type { ServiceContext } from '../service-context';
import { getNotificationPlan } from './notification-plan';

/** From 09:00 to midnight, after which "due today" is wrong. */
const MAX_DELIVERY_DELAY_HOURS = 15;

function hasOnlyActiveParties({ database }: ServiceContext, request: NotificationRequest): boolean {
  if (request.kind !== 'BRIEFING') return true;
  return countActiveParties(database, request.partyIds) === uniq(request.partyIds).length;
}

/**
 * Lists the requests whose time has passed but that the system may still deliver, because Android
 * delays inexact alarms. Omits those that the stored data no longer requires.
 */
export function listDelayedRequests(
  context: ServiceContext,
  pendingRequests: NotificationRequest[],
  now: IsoInstant,
): NotificationRequest[] {
  const cutoff = dayjs(now).subtract(MAX_DELIVERY_DELAY_HOURS, 'hour').toISOString();
  const recentRequests = pendingRequests.filter(({ fireAt }) => fireAt > cutoff && fireAt <= now);
  const [earliestRequest] = sortByFireTime(recentRequests);
  if (!earliestRequest) return [];

  const planTime = dayjs(earliestRequest.fireAt).subtract(1, 'second').toISOString();
  return intersectionBy(
    recentRequests,
    getNotificationPlan(context, planTime),
    ({ id }) => id,
  ).filter((request) => hasOnlyActiveParties(context, request));
}
