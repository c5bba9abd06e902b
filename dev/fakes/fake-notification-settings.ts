import type {
  NotificationPermission,
  NotificationStatus,
} from '../../src/domain/notifications/notification-status';
import type {
  NotificationSettings,
  SystemSettingsPage,
} from '../../src/ports/notification-settings';

/** Assign to a field to simulate another phone, or a change made in system settings. */
export type FakeNotificationSettings = NotificationSettings &
  NotificationStatus & {
    /** The permission after the user answers the system prompt. */
    promptResult: NotificationPermission;
    openedPages: SystemSettingsPage[];
  };

/** Starts as an iPhone that allows notifications. */
export function createFakeNotificationSettings(): FakeNotificationSettings {
  const settings: FakeNotificationSettings = {
    platform: 'ios',
    androidVendor: null,
    permission: 'GRANTED',
    blockedChannels: [],
    isExactAlarmAllowed: true,
    promptResult: 'GRANTED',
    openedPages: [],
    getStatus: async () => ({
      permission: settings.permission,
      blockedChannels: [...settings.blockedChannels],
      isExactAlarmAllowed: settings.isExactAlarmAllowed,
    }),
    async requestPermission() {
      if (settings.permission === 'REQUESTABLE') settings.permission = settings.promptResult;
    },
    async requestExactAlarmPermission() {
      settings.isExactAlarmAllowed = true;
    },
    async openPage(page) {
      settings.openedPages.push(page);
    },
  };
  return settings;
}
