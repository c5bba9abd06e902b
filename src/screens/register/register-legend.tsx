import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskStatusChip } from '../../components/tasks/task-status-chip';
import type { TaskDisplayStatus } from '../../domain/tasks/task';

const STATUSES: TaskDisplayStatus[] = ['DONE', 'DUE_TODAY', 'OVERDUE', 'PENDING'];

export function RegisterLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <TaskStatusChip key={status} status={status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
