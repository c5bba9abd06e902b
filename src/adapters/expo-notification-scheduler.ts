import * as Notifications from 'expo-notifications';

import {
  getChannel,
  type NotificationAction,
  type NotificationRequest,
} from '../domain/notifications/notification';
import type { NotificationScheduler } from '../ports/notification-scheduler';
import { createChannels } from './expo-notification-channels';

const REMINDER_CATEGORY = 'reminder';
const TASK_REMINDER_CATEGORY = 'taskReminder';

type ActionButton = Notifications.NotificationAction & { identifier: NotificationAction };

// A terminated app receives no response from a button that does not open it.
const SNOOZE_BUTTON: ActionButton = {
  identifier: 'SNOOZE',
  buttonTitle: 'Snooze 1 hour',
  options: { opensAppToForeground: true },
};
const COMPLETE_TASK_BUTTON: ActionButton = {
  identifier: 'COMPLETE_TASK',
  buttonTitle: 'Mark done',
  options: { opensAppToForeground: true },
};
const ACTION_BUTTONS = [SNOOZE_BUTTON, COMPLETE_TASK_BUTTON];

let hasCreatedCategories = false;

async function createCategories(): Promise<void> {
  if (hasCreatedCategories) return;
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY, [SNOOZE_BUTTON]);
  await Notifications.setNotificationCategoryAsync(TASK_REMINDER_CATEGORY, ACTION_BUTTONS);
  hasCreatedCategories = true;
}

function buildContent(request: NotificationRequest): Notifications.NotificationContentInput {
  // iOS lists a date trigger as an interval, so `data` holds the whole request.
  const data = { requestJson: JSON.stringify(request) };
  const content = { title: request.title, body: request.body, sound: true, data };
  if (request.kind !== 'REMINDER') return content;
  const categoryIdentifier = request.taskId === null ? REMINDER_CATEGORY : TASK_REMINDER_CATEGORY;
  return { ...content, categoryIdentifier };
}

/** Returns `null` for a request of another project, which Expo Go can list. */
function parseRequest({ content }: Notifications.NotificationRequest): NotificationRequest | null {
  const requestJson = content.data?.requestJson;
  return typeof requestJson === 'string' ? JSON.parse(requestJson) : null;
}

export const expoNotificationScheduler: NotificationScheduler = {
  async listRequests() {
    const nativeRequests = await Notifications.getAllScheduledNotificationsAsync();
    return nativeRequests.flatMap((nativeRequest) => parseRequest(nativeRequest) ?? []);
  },

  async scheduleRequest(request) {
    await createChannels();
    await createCategories();
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: buildContent(request),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(request.fireAt),
        channelId: getChannel(request),
      },
    });
  },

  cancelRequest: (requestId) => Notifications.cancelScheduledNotificationAsync(requestId),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToResponses(listener) {
    // The response that launched the app can arrive both as the last response and as an event.
    let lastDeliveryKey: string | undefined;

    function forwardResponse({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const request = parseRequest(notification.request);
      const deliveryKey = `${notification.request.identifier}@${notification.date}`;
      if (!request || deliveryKey === lastDeliveryKey) return;
      lastDeliveryKey = deliveryKey;

      const button = ACTION_BUTTONS.find(({ identifier }) => identifier === actionIdentifier);
      // Android leaves a notification in the tray after a press on one of its buttons.
      if (button) void Notifications.dismissNotificationAsync(request.id);
      listener({ request, action: button?.identifier ?? 'OPEN' });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) forwardResponse(launchResponse);
    return () => subscription.remove();
  },
};
