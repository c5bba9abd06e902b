import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { AppText } from '../../../components/display/app-text';
import { Chip } from '../../../components/display/chip';
import { countDaysBetween, type IsoDate } from '../../../domain/calendar/dates';
import type { DueDateGroup } from '../../../domain/dashboard/due-date-groups';
import { formatPeriod, formatRelativeDate } from '../../../domain/formatting/date-formats';
import { formatReturn } from '../../../domain/formatting/return-formats';
import { formatCount, formatNumber } from '../../../domain/formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../../../domain/returns/return-types';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import type { TaskSelection } from '../selection/use-task-selection';

type Props = { group: DueDateGroup; today: IsoDate; selection: TaskSelection };

function SelectAllButton({ group, selection }: Omit<Props, 'today'>): ReactNode {
  const isSelected = group.taskIds.every(selection.isSelected);
  const label = `${isSelected ? 'Clear' : 'Select'} all ${formatNumber(group.taskIds.length)}`;
  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label}: ${formatReturn(group)}`}
      onPress={() => selection.setSelected(group.taskIds, !isSelected)}
    />
  );
}

export function GroupHeader({ group, today, selection }: Props): ReactNode {
  const overdueDayCount = countDaysBetween(group.dueDate, today);
  return (
    <View style={styles.header}>
      <View accessible role="heading" style={styles.description}>
        <View style={styles.dateLine}>
          <AppText variant="rowTitle">{formatRelativeDate(group.dueDate, today)}</AppText>
          {overdueDayCount > 0 && (
            <Chip tone="overdue" label={`${formatCount(overdueDayCount, 'day')} overdue`} />
          )}
        </View>
        <AppText variant="caption" weight="medium" color="secondaryText">
          {RETURN_TYPE_LABELS[group.returnType]} · {formatPeriod(group.periodLabel)}
        </AppText>
      </View>
      {group.taskIds.length > 1 && <SelectAllButton group={group} selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  description: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
