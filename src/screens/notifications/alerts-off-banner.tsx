import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { NotificationChannel } from '../../domain/notifications/notification';
import { getDeliveryState, isChannelBlocked } from '../../domain/notifications/notification-status';
import {
  useNotificationStatus,
  useOpenSystemSettings,
  useRequestNotificationPermission,
} from '../../query-hooks/notifications';

const MESSAGES: Record<NotificationChannel, string> = {
  BRIEFINGS: 'You may miss a due date.',
  REMINDERS: 'Reminders will not ring.',
};

type Props = { channel?: NotificationChannel };

/** Renders nothing while the system allows the notifications of `channel`. */
export function AlertsOffBanner({ channel = 'BRIEFINGS' }: Props): ReactNode {
  const status = useNotificationStatus();
  const requestPermission = useRequestNotificationPermission((newStatus) => {
    if (getDeliveryState(newStatus) === 'INEXACT') router.navigate('/notification-diagnostics');
  });
  const openSettings = useOpenSystemSettings();
  if (!status || !isChannelBlocked(status, channel)) return null;

  const settingsPage = status.permission === 'GRANTED' ? channel : 'NOTIFICATIONS';
  // iOS has no notification settings for an app that has never shown the prompt.
  const action =
    status.permission === 'REQUESTABLE'
      ? { label: 'Turn on', onPress: (): void => requestPermission.mutate() }
      : { label: 'Open settings', onPress: (): void => openSettings.mutate(settingsPage) };
  return (
    <Banner
      icon="bell-off-outline"
      title="Alerts are off"
      message={MESSAGES[channel]}
      action={action}
    />
  );
}
