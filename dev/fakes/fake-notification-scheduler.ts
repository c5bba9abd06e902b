import { sortBy } from 'es-toolkit';

import {
  getChannel,
  type NotificationAction,
  type NotificationRequest,
  type NotificationResponse,
} from '../../src/domain/notifications/notification';
import { sortByFireTime } from '../../src/domain/notifications/notification-plan';
import { isChannelBlocked } from '../../src/domain/notifications/notification-status';
import type { Clock } from '../../src/ports/clock';
import type { NotificationScheduler } from '../../src/ports/notification-scheduler';
import type { FakeNotificationSettings } from './fake-notification-settings';

const IOS_REQUEST_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const INEXACT_ALARM_DELAY_MS = 60 * 60 * 1000;

export type FakeNotificationScheduler = NotificationScheduler & {
  /** While `true`, `scheduleRequest` rejects. */
  isFailing: boolean;
  /** Lists what the phone has shown up to the clock's current time, in the order of delivery. */
  listDeliveredRequests: () => NotificationRequest[];
  /** Removes the alarms but keeps their requests listed, as a force-stop does on Android. */
  removeAlarms: () => void;
  /** Simulates a press. Without a subscriber, it is the response that launches the app. */
  sendResponse: (request: NotificationRequest, action?: NotificationAction) => void;
};

/** `alarmTime` is in epoch milliseconds, or `null` when the request has no alarm. */
type Entry = { request: NotificationRequest; alarmTime: number | null };

/** Behaves as expo-notifications does on `settings.platform`. */
export function createFakeNotificationScheduler(
  clock: Clock,
  settings: FakeNotificationSettings,
): FakeNotificationScheduler {
  const entries = new Map<string, Entry>();
  const deliveredRequests: NotificationRequest[] = [];
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  function isPast(time: number): boolean {
    return time <= clock.getNow().getTime();
  }

  /** The fake clock has no change event, so every operation starts with this call. */
  function deliverDueRequests(): void {
    const dueEntries = [...entries.values()].filter(
      ({ alarmTime }) => alarmTime !== null && isPast(alarmTime),
    );
    for (const { request } of sortBy(dueEntries, ['alarmTime'])) {
      entries.delete(request.id);
      if (!isChannelBlocked(settings, getChannel(request))) deliveredRequests.push(request);
    }
  }

  function scheduleOnIos(request: NotificationRequest, fireTime: number): void {
    if (isPast(fireTime)) throw new Error(`Trigger date is in the past: fireAt=${request.fireAt}`);
    entries.delete(request.id);
    entries.set(request.id, { request, alarmTime: fireTime });
    [...entries.keys()].slice(0, -IOS_REQUEST_LIMIT).forEach((id) => entries.delete(id));
  }

  function scheduleOnAndroid(request: NotificationRequest, fireTime: number): void {
    entries.delete(request.id);
    if (isPast(fireTime)) return;
    if (entries.size >= ANDROID_ALARM_LIMIT) {
      entries.set(request.id, { request, alarmTime: null });
      throw new Error(`Alarm limit reached: limit=${ANDROID_ALARM_LIMIT}`);
    }
    const delayMs = settings.isExactAlarmAllowed ? 0 : INEXACT_ALARM_DELAY_MS;
    entries.set(request.id, { request, alarmTime: fireTime + delayMs });
  }

  const scheduler: FakeNotificationScheduler = {
    isFailing: false,
    async listRequests() {
      deliverDueRequests();
      return sortByFireTime([...entries.values()].map(({ request }) => request));
    },
    async scheduleRequest(request) {
      deliverDueRequests();
      if (scheduler.isFailing) throw new Error(`Failed to schedule: id=${request.id}`);
      if (settings.platform === 'ios') scheduleOnIos(request, Date.parse(request.fireAt));
      else scheduleOnAndroid(request, Date.parse(request.fireAt));
    },
    async cancelRequest(requestId) {
      deliverDueRequests();
      entries.delete(requestId);
    },
    async clearNotifications() {
      entries.clear();
      deliveredRequests.length = 0;
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
    listDeliveredRequests() {
      deliverDueRequests();
      return [...deliveredRequests];
    },
    removeAlarms() {
      deliverDueRequests();
      for (const entry of entries.values()) entry.alarmTime = null;
    },
    sendResponse(request, action = 'OPEN') {
      if (responseListener) responseListener({ request, action });
      else launchResponse = { request, action };
    },
  };
  return scheduler;
}
