import type { PartyTaskGroups } from '../../../domain/parties/party-tasks';
import type { ListedReminder } from '../../../domain/reminders/reminder';
import type { Task } from '../../../domain/tasks/task';

export type ProfileSection = 'PENDING' | 'DONE' | 'REMINDERS';

export type ProfileItem =
  | { kind: 'PENDING_TASK' | 'CLOSED_TASK'; task: Task }
  | { kind: 'REMINDER'; reminder: ListedReminder }
  | { kind: 'UP_TO_DATE'; nextTask: Task }
  | { kind: 'LATER_TOGGLE'; laterCount: number; isExpanded: boolean };

export function getItemKey(item: ProfileItem): string {
  if ('task' in item) return `${item.kind} ${item.task.id}`;
  return item.kind === 'REMINDER' ? item.reminder.id : item.kind;
}

export function listPendingItems(
  { dueTasks, laterTasks }: PartyTaskGroups,
  isExpanded: boolean,
): ProfileItem[] {
  const visibleTasks = isExpanded ? [...dueTasks, ...laterTasks] : dueTasks;
  const items: ProfileItem[] = visibleTasks.map((task) => ({ kind: 'PENDING_TASK', task }));
  const [nextTask] = laterTasks;
  if (!nextTask) return items;

  if (dueTasks.length === 0) items.unshift({ kind: 'UP_TO_DATE', nextTask });
  return [...items, { kind: 'LATER_TOGGLE', laterCount: laterTasks.length, isExpanded }];
}
