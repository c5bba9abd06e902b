import { differenceBy, isEqual, keyBy, Mutex } from 'es-toolkit';

import type { NotificationRequest } from '../../domain/notifications/notification';
import { getCurrentInstant, type ServiceContext } from '../service-context';
import { listDelayedRequests } from './delayed-requests';
import { getNotificationPlan } from './notification-plan';

const MIN_SCHEDULING_LEAD_TIME_MS = 1000;

/** Module state, because the app and the background job have two contexts but one scheduler. */
const schedulerMutex = new Mutex();

export class NotificationSchedulingError extends Error {
  constructor(cause: unknown) {
    super(`Notification scheduling failed: cause=${String(cause)}`, { cause });
  }
}

export type ReconcileOptions = {
  /** Also schedules unchanged requests, because Android lists alarms that no longer exist. */
  isRescheduleForced: boolean;
};

async function runSchedulerOperation(operation: () => Promise<void>): Promise<void> {
  await schedulerMutex.acquire();
  try {
    await operation();
  } catch (error) {
    throw new NotificationSchedulingError(error);
  } finally {
    schedulerMutex.release();
  }
}

/** A time can pass during reconciliation. iOS rejects it, and Android cancels the pending alarm. */
function isSchedulable({ clock }: ServiceContext, { fireAt }: NotificationRequest): boolean {
  return Date.parse(fireAt) - clock.getNow().getTime() >= MIN_SCHEDULING_LEAD_TIME_MS;
}

async function applyPlan(context: ServiceContext, options: ReconcileOptions): Promise<void> {
  const { notificationScheduler: scheduler, notificationSettings } = context;
  const { permission } = await notificationSettings.getStatus();
  const pendingRequests = await scheduler.listRequests();

  const now = getCurrentInstant(context);
  const plan = permission === 'GRANTED' ? getNotificationPlan(context, now) : [];
  const expectedRequests = [
    ...plan,
    ...listDelayedRequests(context, pendingRequests, now),
    ...pendingRequests.filter(({ kind }) => kind === 'TEST'),
  ];

  // A rejected call must not prevent the later requests from being scheduled.
  const errors: unknown[] = [];
  const recordError = (error: unknown): number => errors.push(error);

  // Cancelling first keeps the count of pending requests within the system's limit.
  for (const request of differenceBy(pendingRequests, expectedRequests, ({ id }) => id)) {
    await scheduler.cancelRequest(request.id).catch(recordError);
  }
  const pendingRequestsById = keyBy(pendingRequests, ({ id }) => id);
  for (const request of plan) {
    const isStale =
      options.isRescheduleForced || !isEqual(request, pendingRequestsById[request.id]);
    if (isStale && isSchedulable(context, request)) {
      await scheduler.scheduleRequest(request).catch(recordError);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Makes the pending requests equal the plan. Calls are serialized, and each reads the data after it
 * acquires the mutex. Rejects with `NotificationSchedulingError`.
 */
export function reconcileNotifications(
  context: ServiceContext,
  options: ReconcileOptions = { isRescheduleForced: false },
): Promise<void> {
  return runSchedulerOperation(() => applyPlan(context, options));
}

/** Cancels and dismisses every notification. Rejects with `NotificationSchedulingError`. */
export function clearNotifications({ notificationScheduler }: ServiceContext): Promise<void> {
  return runSchedulerOperation(() => notificationScheduler.clearNotifications());
}
