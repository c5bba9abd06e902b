import { groupBy, pick, uniq } from 'es-toolkit';

import {
  selectDueDateGroups,
  selectDueTasks,
  selectPendingReturns,
  selectTaskPartyIds,
} from '../../database/due-task-queries';
import type {
  DueDateGroup,
  DueTask,
  DueTaskFilter,
  GroupTaskLimits,
} from '../../domain/dashboard/due-date-groups';
import { findBlockingTask } from '../../domain/returns/filing-sequence';
import type { TaskId } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';

const DEFAULT_GROUP_TASK_LIMIT = 20;

function listDueTasks(context: ServiceContext, taskIds: TaskId[], limit: number): DueTask[] {
  const tasks = selectDueTasks(context.database, taskIds, limit);
  const partyIds = uniq(tasks.map((task) => task.partyId));
  // Every future return has a pending prerequisite, so only those already due count as blocking.
  const pendingReturnsByPartyId = groupBy(
    selectPendingReturns(context.database, partyIds, getToday(context)),
    (pendingReturn) => pendingReturn.partyId,
  );

  return tasks.map((task) => {
    const blockingTask = findBlockingTask(task, pendingReturnsByPartyId[task.partyId] ?? []);
    const blockingReturn = blockingTask ? pick(blockingTask, ['returnType', 'periodLabel']) : null;
    return { ...task, blockingReturn };
  });
}

export function listDueDateGroups(
  context: ServiceContext,
  filter: DueTaskFilter,
  taskLimits: GroupTaskLimits = {},
): DueDateGroup[] {
  return selectDueDateGroups(context.database, getToday(context), filter).map((group) => {
    const key = `${group.dueDate} ${group.returnType} ${group.periodLabel}`;
    const taskLimit = taskLimits[key] ?? DEFAULT_GROUP_TASK_LIMIT;
    return { ...group, key, loadedTasks: listDueTasks(context, group.taskIds, taskLimit) };
  });
}

/** Lists each party of `taskIds` once, by name. */
export function listTaskPartyIds({ database }: ServiceContext, taskIds: TaskId[]): string[] {
  return selectTaskPartyIds(database, taskIds);
}
