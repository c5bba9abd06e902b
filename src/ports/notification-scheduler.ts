import type {
  NotificationRequest,
  NotificationResponse,
} from '../domain/notifications/notification';

/** Await each call before the next, because Android runs each one on a new thread. */
export type NotificationScheduler = {
  /** Lists undelivered requests. On Android this includes those whose alarms no longer exist. */
  listRequests: () => Promise<NotificationRequest[]>;
  /** Replaces the pending request with the same `id`. `request.fireAt` must be in the future. */
  scheduleRequest: (request: NotificationRequest) => Promise<void>;
  cancelRequest: (requestId: string) => Promise<void>;
  /** Cancels every pending request and dismisses every delivered notification. */
  clearNotifications: () => Promise<void>;
  /**
   * Calls `listener` once for each response, including the one that launched the app. Returns the
   * function that unsubscribes.
   */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
};
