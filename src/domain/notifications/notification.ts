import type { IsoInstant } from '../calendar/dates';
import type { TaskId } from '../tasks/task';

export type DevicePlatform = 'android' | 'ios';

/** Below the system limits: 64 pending requests on iOS and 500 alarms on Android. */
export const REQUEST_CAPACITIES: Record<DevicePlatform, number> = { android: 200, ios: 60 };

export const NOTIFICATION_CHANNELS = ['BRIEFINGS', 'REMINDERS'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const NOTIFICATION_CHANNEL_LABELS: Record<NotificationChannel, string> = {
  BRIEFINGS: 'Morning briefings',
  REMINDERS: 'Reminders',
};

type RequestFields = {
  /** Deterministic, so scheduling the same request again replaces it. */
  id: string;
  fireAt: IsoInstant;
  title: string;
  body: string;
};

export type BriefingRequest = RequestFields & {
  kind: 'BRIEFING';
  /** Describes the briefing in a list of future requests: "4 returns due". */
  summary: string;
  /** `false` when the briefing has only an early warning or an overdue follow-up. */
  isDueDay: boolean;
  /** The parties that `body` names. */
  partyIds: string[];
};

export type ReminderRequest = RequestFields & {
  kind: 'REMINDER';
  reminderId: string;
  taskId: TaskId | null;
};

export type NotificationRequest =
  BriefingRequest | ReminderRequest | (RequestFields & { kind: 'SCHEDULE_EXPIRY' | 'TEST' });

export type NotificationAction = 'OPEN' | 'SNOOZE' | 'COMPLETE_TASK';

export type NotificationResponse = { request: NotificationRequest; action: NotificationAction };

export function getChannel({ kind }: NotificationRequest): NotificationChannel {
  return kind === 'REMINDER' ? 'REMINDERS' : 'BRIEFINGS';
}
