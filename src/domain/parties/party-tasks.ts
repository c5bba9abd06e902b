import { orderBy, partition } from 'es-toolkit';

import type { IsoDate } from '../calendar/dates';
import { formatCount, formatList } from '../formatting/text-formats';
import { getPendingCutoffDate, getTaskDisplayStatus, type Task } from '../tasks/task';

export type PartyTaskGroups = {
  /** Pending, and overdue or due this month. */
  dueTasks: Task[];
  /** Pending, and due after this month. */
  laterTasks: Task[];
  /** Closed and not pruned, latest due date first. */
  closedTasks: Task[];
};

export function groupPartyTasks(tasks: Task[], today: IsoDate): PartyTaskGroups {
  const cutoffDate = getPendingCutoffDate(today);
  const unprunedTasks = tasks.filter((task) => !task.isPruned);
  const [pendingTasks, closedTasks] = partition(unprunedTasks, (task) => task.status === 'PENDING');
  const [dueTasks, laterTasks] = partition(pendingTasks, (task) => task.dueDate <= cutoffDate);
  return { dueTasks, laterTasks, closedTasks: orderBy(closedTasks, ['dueDate'], ['desc']) };
}

/** Lists the overdue tasks that fell due on or after `startDate`. */
export function listTasksOverdueSince(tasks: Task[], startDate: IsoDate, today: IsoDate): Task[] {
  return tasks.filter(
    (task) => task.dueDate >= startDate && getTaskDisplayStatus(task, today) === 'OVERDUE',
  );
}

/** "2 pending returns and 22 later returns will stop alerting." */
export function formatDeactivationEffect(tasks: Task[], today: IsoDate): string {
  const { dueTasks, laterTasks } = groupPartyTasks(tasks, today);
  const counts: string[] = [];
  if (dueTasks.length > 0) counts.push(formatCount(dueTasks.length, 'pending return'));
  if (laterTasks.length > 0) counts.push(formatCount(laterTasks.length, 'later return'));
  return counts.length > 0 ? `${formatList(counts)} will stop alerting.` : 'Nothing is pending.';
}
