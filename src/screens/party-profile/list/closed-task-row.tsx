import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Chip } from '../../../components/display/chip';
import { IconTile } from '../../../components/display/icon-tile';
import { ListRow } from '../../../components/layout/list-row';
import { TASK_STATUS_TONES, TaskStatusChip } from '../../../components/tasks/task-status-chip';
import type { IsoDate } from '../../../domain/calendar/dates';
import { formatPeriod, formatShortDate } from '../../../domain/formatting/date-formats';
import { countDaysLate } from '../../../domain/returns/late-fees';
import { RETURN_TYPE_LABELS } from '../../../domain/returns/return-types';
import type { Task } from '../../../domain/tasks/task';

type Props = { task: Task; today: IsoDate };

export const ClosedTaskRow = memo(function ClosedTaskRow({ task, today }: Props): ReactNode {
  const isFiledLate = countDaysLate(task, today) > 0;
  return (
    <ListRow
      title={RETURN_TYPE_LABELS[task.returnType]}
      subtitle={`${formatPeriod(task.periodLabel)} · due ${formatShortDate(task.dueDate, today)}`}
      leading={
        <IconTile
          icon={task.status === 'DONE' ? 'check' : 'minus'}
          tone={TASK_STATUS_TONES[task.status]}
        />
      }
      trailing={
        isFiledLate ? (
          <Chip label="Filed late" tone="dueToday" />
        ) : (
          <TaskStatusChip status={task.status} />
        )
      }
      onPress={() => router.push(`/task/${task.id}`)}
    />
  );
});
