import type { NotificationChannel } from './notification';

/** `REQUESTABLE`: the system prompt can be shown. `DENIED`: only system settings can grant it. */
export type NotificationPermission = 'GRANTED' | 'REQUESTABLE' | 'DENIED';

/** The system settings that affect delivery and that the app can read. */
export type NotificationStatus = {
  permission: NotificationPermission;
  blockedChannels: NotificationChannel[];
  isExactAlarmAllowed: boolean;
};

export type DeliveryState = 'BLOCKED' | 'PARTLY_BLOCKED' | 'INEXACT' | 'OK';

export function getDeliveryState(status: NotificationStatus): DeliveryState {
  if (status.permission !== 'GRANTED') return 'BLOCKED';
  if (status.blockedChannels.length > 0) return 'PARTLY_BLOCKED';
  return status.isExactAlarmAllowed ? 'OK' : 'INEXACT';
}

export function isChannelBlocked(
  status: NotificationStatus,
  channel: NotificationChannel,
): boolean {
  return status.permission !== 'GRANTED' || status.blockedChannels.includes(channel);
}

export function countFailedChecks(status: NotificationStatus): number {
  return (
    Number(status.permission !== 'GRANTED') +
    status.blockedChannels.length +
    Number(!status.isExactAlarmAllowed)
  );
}
