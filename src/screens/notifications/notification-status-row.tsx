import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '../../components/display/icon';
import { IconTile } from '../../components/display/icon-tile';
import { ListRow } from '../../components/layout/list-row';
import {
  getDeliveryState,
  type DeliveryState,
} from '../../domain/notifications/notification-status';
import { formatFireTime } from '../../domain/reminders/reminder-formats';
import { useNotificationStatus, useNotificationSchedule } from '../../query-hooks/notifications';
import { useToday } from '../../query-hooks/today';
import type { Tone } from '../../theme/tokens';

type RowContent = { icon: IconName; tone: Tone; title: string; subtitle?: string };

const LOADING_CONTENT: RowContent = {
  icon: 'bell-outline',
  tone: 'neutral',
  title: 'Notifications',
  subtitle: 'Checking…',
};

const CONTENT_BY_STATE: Record<DeliveryState, RowContent> = {
  OK: { icon: 'bell-check-outline', tone: 'done', title: 'Notifications allowed' },
  INEXACT: {
    icon: 'clock-alert-outline',
    tone: 'dueToday',
    title: 'Notifications allowed',
    subtitle: 'Alerts may arrive late. Tap to fix.',
  },
  PARTLY_BLOCKED: {
    icon: 'bell-alert-outline',
    tone: 'dueToday',
    title: 'Some notifications are off',
    subtitle: 'Tap to turn them on',
  },
  BLOCKED: {
    icon: 'bell-off-outline',
    tone: 'dueToday',
    title: 'Notifications are off',
    subtitle: 'Tap to turn them on',
  },
};

/** Shows the permission status and opens the diagnostics screen. */
export function NotificationStatusRow(): ReactNode {
  const today = useToday();
  const status = useNotificationStatus();
  const schedule = useNotificationSchedule();

  const { icon, tone, title, subtitle } =
    status && schedule ? CONTENT_BY_STATE[getDeliveryState(status)] : LOADING_CONTENT;
  const nextBriefing = schedule?.requests.find(({ kind }) => kind === 'BRIEFING');
  const scheduleText = nextBriefing
    ? `Next briefing: ${formatFireTime(nextBriefing.fireAt, today)}`
    : 'No briefing coming up';
  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? scheduleText}
      accessibilityHint="Opens Alert check"
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => router.navigate('/notification-diagnostics')}
    />
  );
}
