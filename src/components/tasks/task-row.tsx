import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import type { IsoDate } from '../../domain/calendar/dates';
import { formatPeriod, formatShortDate } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import { getTaskDisplayStatus, type Task } from '../../domain/tasks/task';
import { CompletableRow } from './completable-row';
import { TaskStatusChip } from './task-status-chip';

type Props = {
  task: Pick<Task, 'id' | 'returnType' | 'periodLabel' | 'dueDate' | 'status'>;
  today: IsoDate;
};

/** A pending task. The checkbox is named like "Mark GSTR-1 for Dec 2026 done". */
export const TaskRow = memo(function TaskRow({ task, today }: Props): ReactNode {
  return (
    <CompletableRow
      taskId={task.id}
      taskName={formatReturn(task)}
      title={RETURN_TYPE_LABELS[task.returnType]}
      subtitle={`${formatPeriod(task.periodLabel)} · due ${formatShortDate(task.dueDate, today)}`}
      trailing={<TaskStatusChip status={getTaskDisplayStatus(task, today)} />}
      onPress={() => router.push(`/task/${task.id}`)}
    />
  );
}, isEqual);
