import type { AndroidVendor } from '../domain/notifications/android-vendors';
import type { DevicePlatform, NotificationChannel } from '../domain/notifications/notification';
import type { NotificationStatus } from '../domain/notifications/notification-status';

/** iOS opens the app's only settings page for each of these. */
export type SystemSettingsPage = 'APP_DETAILS' | 'NOTIFICATIONS' | 'BATTERY' | NotificationChannel;

/** The operating system's settings for this app's notifications. */
export type NotificationSettings = {
  platform: DevicePlatform;
  androidVendor: AndroidVendor | null;
  getStatus: () => Promise<NotificationStatus>;
  /** Shows the system prompt and resolves when the user answers it. */
  requestPermission: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" page and resolves when the user returns. */
  requestExactAlarmPermission: () => Promise<void>;
  openPage: (page: SystemSettingsPage) => Promise<void>;
};
