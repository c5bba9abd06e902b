import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { countDaysLate } from '../../domain/returns/late-fees';
import { useTaskDetail } from '../../query-hooks/task-detail';
import { useToday } from '../../query-hooks/today';
import { ClosedTaskRecord } from './closed-task-record';
import { AccruedLateCharges, LateChargeRates } from './late-charges';
import { MissingTaskScreen } from './missing-task-screen';
import { PendingTaskActions } from './pending-task-actions';
import { PendingTaskNotices } from './pending-task-notices';
import { TaskActionBar } from './task-action-bar';
import { TaskHeading } from './task-heading';
import { TaskMenu } from './task-menu';
import { TaskReminders } from './task-reminders';
import { TaskSummaryCard } from './task-summary-card';

export function TaskDetailScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const detail = useTaskDetail(Number(taskId));
  const today = useToday();
  if (detail === undefined) return <Screen />;
  if (detail === null) return <MissingTaskScreen />;

  const { task, party } = detail;
  const isPending = task.status === 'PENDING';
  const isLate = countDaysLate(task, today) > 0;
  return (
    <Screen>
      <StackHeader>{!task.isPruned && <TaskMenu task={task} />}</StackHeader>
      <ScrollContent>
        <TaskHeading task={task} today={today} />
        <TaskSummaryCard detail={detail} today={today} />
        {isPending ? (
          <PendingTaskNotices detail={detail} today={today} />
        ) : (
          <ClosedTaskRecord task={task} />
        )}
        {isLate && <AccruedLateCharges task={task} party={party} today={today} />}
        {isPending && <PendingTaskActions task={task} party={party} today={today} />}
        <TaskReminders taskId={task.id} />
        {isPending && !isLate && <LateChargeRates task={task} party={party} />}
      </ScrollContent>
      {!task.isPruned && <TaskActionBar task={task} />}
    </Screen>
  );
}
