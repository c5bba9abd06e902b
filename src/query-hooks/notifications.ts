import { showToast } from '../components/overlays/toast';
import type { NotificationChannel } from '../domain/notifications/notification';
import {
  isChannelBlocked,
  type NotificationStatus,
} from '../domain/notifications/notification-status';
import type { NotificationSettings, SystemSettingsPage } from '../ports/notification-settings';
import {
  getNotificationSchedule,
  scheduleTestNotification,
  TEST_NOTIFICATION_DELAY_SECONDS,
  type NotificationSchedule,
} from '../services/notifications/notification-diagnostics';
import { NOTIFICATIONS_QUERY_KEY, useReconcileNotifications } from './notification-reconciliation';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

const SYSTEM_SETTINGS_ERROR =
  'Could not open that setting. Find this app in your phone’s Settings.';

type StatusListener = (status: NotificationStatus) => void;

export function useNotificationStatus(): NotificationStatus | undefined {
  return useServiceQuery([...NOTIFICATIONS_QUERY_KEY, 'status'], ({ notificationSettings }) =>
    notificationSettings.getStatus(),
  );
}

export function useIsChannelBlocked(channel: NotificationChannel): boolean {
  const status = useNotificationStatus();
  return status !== undefined && isChannelBlocked(status, channel);
}

export function useNotificationSchedule(): NotificationSchedule | undefined {
  return useServiceQuery([...NOTIFICATIONS_QUERY_KEY, 'schedule'], getNotificationSchedule);
}

/** Reschedules every request afterwards, because Android fixes exactness at scheduling time. */
function usePermissionRequest(
  requestPermission: (notificationSettings: NotificationSettings) => Promise<void>,
  onAnswer?: StatusListener,
): ServiceMutation<void> {
  const reconcile = useReconcileNotifications();
  return useServiceMutation(
    async ({ notificationSettings }) => {
      await requestPermission(notificationSettings);
      return notificationSettings.getStatus();
    },
    {
      errorMessage: SYSTEM_SETTINGS_ERROR,
      onSuccess: (status) => {
        void reconcile({ isRescheduleForced: true });
        onAnswer?.(status);
      },
    },
  );
}

export function useRequestNotificationPermission(onAnswer?: StatusListener): ServiceMutation<void> {
  return usePermissionRequest((settings) => settings.requestPermission(), onAnswer);
}

export function useRequestExactAlarmPermission(onAnswer?: StatusListener): ServiceMutation<void> {
  return usePermissionRequest((settings) => settings.requestExactAlarmPermission(), onAnswer);
}

export function useOpenSystemSettings(): ServiceMutation<SystemSettingsPage> {
  return useServiceMutation(
    ({ notificationSettings }, page: SystemSettingsPage) => notificationSettings.openPage(page),
    { errorMessage: SYSTEM_SETTINGS_ERROR },
  );
}

export function useSendTestNotification(): ServiceMutation<void> {
  return useServiceMutation(scheduleTestNotification, {
    errorMessage: 'Could not send the test alert, try again',
    onSuccess: () =>
      showToast(
        `Lock your phone. The test alert is due in ${TEST_NOTIFICATION_DELAY_SECONDS} seconds.`,
      ),
  });
}
