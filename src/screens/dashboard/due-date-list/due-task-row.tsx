import { isEqual } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Chip } from '../../../components/display/chip';
import { Icon } from '../../../components/display/icon';
import { CheckboxRow } from '../../../components/inputs/selection-rows';
import { CompletableRow } from '../../../components/tasks/completable-row';
import { toIsoDate, type IsoDate } from '../../../domain/calendar/dates';
import type { DueTask } from '../../../domain/dashboard/due-date-groups';
import { formatDaysAgo } from '../../../domain/formatting/date-formats';
import { formatReturn } from '../../../domain/formatting/return-formats';
import { formatBlockingHint } from '../../../domain/returns/filing-sequence';
import { WORKFLOW_STATUS_LABELS, type TaskId } from '../../../domain/tasks/task';

function formatCaption(task: DueTask, today: IsoDate): string {
  if (task.blockingReturn) return formatBlockingHint(task.blockingReturn);
  if (task.workflowStatus === 'WAITING' && task.documentsRequestedAt) {
    return `Asked for bills ${formatDaysAgo(toIsoDate(task.documentsRequestedAt), today)}`;
  }
  return task.gstin ?? 'No GSTIN';
}

function TaskIndicators({
  task: { workflowStatus, blockingReturn },
}: {
  task: DueTask;
}): ReactNode {
  return (
    <>
      {workflowStatus !== 'NOT_STARTED' && (
        <Chip
          label={WORKFLOW_STATUS_LABELS[workflowStatus]}
          tone={workflowStatus === 'READY' ? 'primary' : 'neutral'}
        />
      )}
      {blockingReturn && <Icon name="lock-outline" />}
    </>
  );
}

type Props = {
  task: DueTask;
  today: IsoDate;
  isSelecting: boolean;
  isSelected: boolean;
  onSelect: (taskIds: TaskId[], isSelected: boolean) => void;
  onComplete: (taskId: TaskId) => void;
};

export const DueTaskRow = memo(function DueTaskRow(props: Props): ReactNode {
  const { task, today, isSelecting, isSelected, onSelect, onComplete } = props;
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
      onComplete={onComplete}
    />
  );
}, isEqual);
