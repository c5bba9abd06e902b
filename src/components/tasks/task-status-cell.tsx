import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TaskDisplayStatus } from '../../domain/tasks/task';
import { useColors } from '../../theme/theme';
import { radii, toneColorNames } from '../../theme/tokens';
import { Icon, type IconName } from '../display/icon';
import { TASK_STATUS_TONES } from './task-status-chip';

export const TASK_STATUS_ICONS: Record<TaskDisplayStatus, IconName | null> = {
  PENDING: null,
  DUE_TODAY: 'circle-medium',
  OVERDUE: 'exclamation-thick',
  DONE: 'check',
  NOT_APPLICABLE: 'minus',
};

type Props = { status: TaskDisplayStatus; style: StyleProp<ViewStyle> };

/** One period in a grid of returns. `style` sets its size. */
export function TaskStatusCell({ status, style }: Props): ReactNode {
  const { foreground, container } = toneColorNames[TASK_STATUS_TONES[status]];
  const backgroundColor = useColors()[container];
  const icon = TASK_STATUS_ICONS[status];
  return (
    <View style={[styles.cell, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={foreground} size={15} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
});
