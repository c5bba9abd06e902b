import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { ListRow } from '../../components/layout/list-row';
import { isReminderScheduled, type ListedReminder } from '../../domain/reminders/reminder';
import {
  formatFireTime,
  formatReminderState,
  formatRepeat,
} from '../../domain/reminders/reminder-formats';
import { useIsChannelBlocked } from '../../query-hooks/notifications';
import { useToday } from '../../query-hooks/today';
import { AlertsOffIcon } from './alerts-off-icon';

/** A reminder on the screen of its task or party. Pressing it opens the reminder form. */
export function ReminderLinkRow({ reminder }: { reminder: ListedReminder }): ReactNode {
  const today = useToday();
  const isBlocked = useIsChannelBlocked('REMINDERS');
  const isScheduled = isReminderScheduled(reminder);
  const captions = [
    formatFireTime(reminder.nextFireAt ?? reminder.fireAt, today),
    formatReminderState(reminder) ?? formatRepeat(reminder),
  ];
  return (
    <ListRow
      title={reminder.title}
      titleColor={isScheduled ? 'text' : 'secondaryText'}
      subtitle={compact(captions).join(' · ')}
      leading={<IconTile icon="bell-outline" tone={isScheduled ? 'primary' : 'neutral'} />}
      trailing={isScheduled && isBlocked && <AlertsOffIcon />}
      hasChevron
      onPress={() => router.navigate(`/reminder/${reminder.id}`)}
    />
  );
}
