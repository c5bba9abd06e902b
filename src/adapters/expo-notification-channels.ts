import {
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import {
  NOTIFICATION_CHANNEL_LABELS,
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
} from '../domain/notifications/notification';

let hasCreatedChannels = false;

/** Android needs the channels before it shows the permission prompt or a notification. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android' || hasCreatedChannels) return;
  for (const channel of NOTIFICATION_CHANNELS) {
    await setNotificationChannelAsync(channel, {
      name: NOTIFICATION_CHANNEL_LABELS[channel],
      importance: AndroidImportance.HIGH,
    });
  }
  hasCreatedChannels = true;
}

export async function listBlockedChannels(): Promise<NotificationChannel[]> {
  if (Platform.OS !== 'android') return [];
  const systemChannels = await getNotificationChannelsAsync();
  return NOTIFICATION_CHANNELS.filter((channel) =>
    systemChannels.some(
      ({ id, importance }) => id === channel && importance === AndroidImportance.NONE,
    ),
  );
}
