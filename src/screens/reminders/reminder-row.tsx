import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { Switch } from '../../components/inputs/switch';
import { ListRow } from '../../components/layout/list-row';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatTime } from '../../domain/formatting/date-formats';
import { isReminderScheduled, type ListedReminder } from '../../domain/reminders/reminder';
import { formatReminderCaption } from '../../domain/reminders/reminder-formats';
import type { ReminderToggle } from '../../services/reminders';
import { spacing } from '../../theme/tokens';
import { AlertsOffIcon } from './alerts-off-icon';
import { SwipeToDelete } from './swipe-to-delete';

type Props = {
  reminder: ListedReminder;
  today: IsoDate;
  /** Whether the system blocks reminder notifications. */
  isBlocked: boolean;
  onToggle: (toggle: ReminderToggle) => void;
  onDelete: (reminderId: string) => void;
};

export const ReminderRow = memo(function ReminderRow({
  reminder,
  today,
  isBlocked,
  onToggle,
  onDelete,
}: Props): ReactNode {
  const { id, title, nextFireAt } = reminder;
  const isScheduled = isReminderScheduled(reminder);
  const color = isScheduled ? 'text' : 'secondaryText';
  const [clockTime, meridiem] = formatTime(nextFireAt ?? reminder.fireAt).split(' ');
  return (
    <SwipeToDelete itemId={id} label={`Delete ${title}`} onDelete={onDelete}>
      <ListRow
        title={title}
        titleColor={color}
        subtitle={formatReminderCaption(reminder, today)}
        leading={
          <View style={styles.time}>
            <AppText variant="barTitle" color={color}>
              {clockTime}
            </AppText>
            <View style={styles.meridiem}>
              <AppText variant="caption" color="secondaryText">
                {meridiem}
              </AppText>
              {isScheduled && isBlocked && <AlertsOffIcon />}
            </View>
          </View>
        }
        trailingControl={
          nextFireAt !== null && (
            <Switch
              label={title}
              isOn={reminder.enabled}
              onChange={(enabled) => onToggle({ reminderId: id, enabled })}
            />
          )
        }
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete(id);
        }}
        onPress={() => router.navigate(`/reminder/${id}`)}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  time: { minWidth: 50 },
  meridiem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
