import type { IsoDate, IsoInstant } from '../calendar/dates';
import { getPendingCutoffDate, type Task, type TaskId } from '../tasks/task';

/**
 * Lists the returns that a document request names: those that are selected, overdue or due this
 * month, or, when there are none, those of the next month that has any. `partyTasks` must be
 * ordered by due date.
 */
export function listRequestedTasks(
  partyTasks: Task[],
  selectedTaskIds: TaskId[],
  today: IsoDate,
): Task[] {
  const pendingTasks = partyTasks.filter((task) => task.status === 'PENDING');
  const [earliestTask] = pendingTasks;
  if (!earliestTask) return [];

  const cutoffDate = getPendingCutoffDate(today);
  const currentTasks = pendingTasks.filter(
    (task) => task.dueDate <= cutoffDate || selectedTaskIds.includes(task.id),
  );
  if (currentTasks.length > 0) return currentTasks;

  const nextCutoffDate = getPendingCutoffDate(earliestTask.dueDate);
  return pendingTasks.filter((task) => task.dueDate <= nextCutoffDate);
}

/** A request moves a `READY` task back to `WAITING` only when the user selected that task. */
export function listWaitingTaskIds(requestedTasks: Task[], selectedTaskIds: TaskId[]): TaskId[] {
  return requestedTasks
    .filter((task) => task.workflowStatus !== 'READY' || selectedTaskIds.includes(task.id))
    .map((task) => task.id);
}

export function findLastRequestInstant(tasks: Task[]): IsoInstant | undefined {
  return tasks
    .flatMap((task) => task.documentsRequestedAt ?? [])
    .sort()
    .at(-1);
}
