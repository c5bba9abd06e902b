import { partition, sumBy } from 'es-toolkit';

import { isTaskExtendedBy, type Extension, type TaskGroup } from './extensions';

export type ExtendedTaskCounts = {
  /** The tasks that take the extended date. */
  movedTaskCount: number;
  /** The closed tasks among the moved ones. */
  closedTaskCount: number;
  /** The tasks whose edited date takes precedence over the extension. */
  editedTaskCount: number;
  /** The parties with this return that a `STATES` scope cannot match; 0 for other scopes. */
  missingStateCount: number;
};

function countTasks(groups: TaskGroup[]): number {
  return sumBy(groups, ({ taskIds }) => taskIds.length);
}

/** `taskGroups` holds every task for the return of `extension`. */
export function countExtendedTasks(
  extension: Extension,
  taskGroups: TaskGroup[],
): ExtendedTaskCounts {
  const [movedGroups, editedGroups] = partition(
    taskGroups.filter(({ task, party }) => isTaskExtendedBy(extension, task, party)),
    ({ task }) => task.editedDueDate === null,
  );
  const missingStateGroups = taskGroups.filter(({ party }) => party.stateCode === null);
  return {
    movedTaskCount: countTasks(movedGroups),
    closedTaskCount: countTasks(movedGroups.filter(({ task }) => task.status !== 'PENDING')),
    editedTaskCount: countTasks(editedGroups),
    missingStateCount: extension.scope.kind === 'STATES' ? countTasks(missingStateGroups) : 0,
  };
}
