import type { DueDateGroup, DueTask } from '../../../domain/dashboard/due-date-groups';

export type DueDateItem = { view: 'date'; key: string } & (
  | { kind: 'GROUP_HEADER' | 'GROUP_FOOTER'; group: DueDateGroup }
  | { kind: 'GROUP_TASK'; task: DueTask; isFirst: boolean; isLast: boolean }
);

/** A group with tasks that are not loaded ends with a footer. */
export function buildGroupItems(group: DueDateGroup): DueDateItem[] {
  const { key, taskIds, loadedTasks } = group;
  const header: DueDateItem = { view: 'date', kind: 'GROUP_HEADER', key, group };
  const footer: DueDateItem = { view: 'date', kind: 'GROUP_FOOTER', key: `footer-${key}`, group };
  const taskItems = loadedTasks.map((task, index): DueDateItem => ({
    view: 'date',
    kind: 'GROUP_TASK',
    key: `due-task-${task.id}`,
    task,
    isFirst: index === 0,
    isLast: index === taskIds.length - 1,
  }));
  return [header, ...taskItems, ...(loadedTasks.length < taskIds.length ? [footer] : [])];
}
