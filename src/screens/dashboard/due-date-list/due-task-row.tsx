import { isEqual } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/display/chip';
import { Icon } from '../../../components/display/icon';
import { CheckboxRow } from '../../../components/inputs/selection-rows';
import { CompletableRow } from '../../../components/tasks/completable-row';
import type { IsoDate } from '../../../domain/calendar/dates';
import type { DueTask } from '../../../domain/dashboard/due-date-groups';
import {
  formatBlockingHint,
  formatDocumentRequestAge,
  formatReturn,
} from '../../../domain/formatting/return-formats';
import { WORKFLOW_STATUS_LABELS, type TaskId } from '../../../domain/tasks/task';

function formatCaption(task: DueTask, today: IsoDate): string {
  if (task.blockingReturn) return formatBlockingHint(task.blockingReturn, today);
  if (task.workflowStatus === 'WAITING' && task.documentsRequestedAt) {
    return formatDocumentRequestAge(task.documentsRequestedAt, today);
  }
  return task.gstin ?? formatReturn(task);
}

function TaskIndicators({ task }: { task: DueTask }): ReactNode {
  const { workflowStatus, blockingReturn } = task;
  const isStarted = workflowStatus !== 'NOT_STARTED';
  if (!isStarted && !blockingReturn) return null;

  return (
    <View style={styles.indicators}>
      {isStarted && (
        <Chip
          label={WORKFLOW_STATUS_LABELS[workflowStatus]}
          tone={workflowStatus === 'READY' ? 'primary' : 'neutral'}
        />
      )}
      {blockingReturn && <Icon name="lock-outline" size={18} />}
    </View>
  );
}

type Props = {
  task: DueTask;
  today: IsoDate;
  isSelecting: boolean;
  isSelected: boolean;
  onSelect: (taskIds: TaskId[], isSelected: boolean) => void;
};

export const DueTaskRow = memo(function DueTaskRow(props: Props): ReactNode {
  const { task, today, isSelecting, isSelected, onSelect } = props;
  const contentProps = {
    title: task.partyName,
    subtitle: formatCaption(task, today),
    trailing: <TaskIndicators task={task} />,
  };

  function toggleSelection(): void {
    void selectionAsync();
    onSelect([task.id], !isSelected);
  }

  return isSelecting ? (
    <CheckboxRow {...contentProps} isChecked={isSelected} onPress={toggleSelection} />
  ) : (
    <CompletableRow
      {...contentProps}
      taskId={task.id}
      taskName={`${formatReturn(task)} of ${task.partyName}`}
      onPress={() => router.push(`/task/${task.id}`)}
      onLongPress={toggleSelection}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  indicators: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
