import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { Chip } from '../../components/display/chip';
import { TaskStatusChip } from '../../components/tasks/task-status-chip';
import { countDaysBetween, type IsoDate } from '../../domain/calendar/dates';
import { formatReturnDescription } from '../../domain/formatting/return-formats';
import { formatCount } from '../../domain/formatting/text-formats';
import { countDaysLate } from '../../domain/returns/late-fees';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import { getTaskDisplayStatus, type Task } from '../../domain/tasks/task';
import { spacing } from '../../theme/tokens';

type Props = { task: Task; today: IsoDate };

function DetailedStatusChip({ task, today }: Props): ReactNode {
  const status = getTaskDisplayStatus(task, today);
  if (status === 'OVERDUE') {
    const daysOverdue = countDaysBetween(task.dueDate, today);
    return <Chip tone="overdue" label={`Overdue · ${formatCount(daysOverdue, 'day')}`} />;
  }
  const daysLate = countDaysLate(task, today);
  if (daysLate > 0) {
    return <Chip tone="dueToday" label={`Filed ${formatCount(daysLate, 'day')} late`} />;
  }
  return <TaskStatusChip status={status} />;
}

export function TaskHeading({ task, today }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {RETURN_TYPE_LABELS[task.returnType]}
        </AppText>
        <DetailedStatusChip task={task} today={today} />
      </View>
      <AppText color="secondaryText">{formatReturnDescription(task)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { fontSize: 30, lineHeight: 36 },
});
