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

function listDueTasks({ database }: ServiceContext, taskIds: TaskId[], limit: number): DueTask[] {
  const tasks = selectDueTasks(database, taskIds, limit);
  const partyIds = uniq(tasks.map((task) => task.partyId));
  // The statutory due date of a prerequisite is never later than that of the task it blocks.
  const lastStatutoryDueDate = tasks
    .map((task) => task.statutoryDueDate)
    .reduce((latest, date) => (date > latest ? date : latest));
  const pendingReturnsByPartyId = groupBy(
    selectPendingReturns(database, partyIds, lastStatutoryDueDate),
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
