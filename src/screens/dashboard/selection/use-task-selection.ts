import { difference, intersection, union } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { IsoDate } from '../../../domain/calendar/dates';
import type { DueDateGroup } from '../../../domain/dashboard/due-date-groups';
import type { TaskId } from '../../../domain/tasks/task';

export type TaskSelection = {
  isActive: boolean;
  /** Excludes selected tasks that have left the list, such as those that a filter hides. */
  taskIds: TaskId[];
  earliestDueDate: IsoDate | undefined;
  isSelected: (taskId: TaskId) => boolean;
  /** Also activates the selection. Stable across renders. */
  setSelected: (taskIds: TaskId[], isSelected: boolean) => void;
  startSelection: () => void;
  endSelection: () => void;
};

/** The selection is inactive while `groups` is undefined. */
export function useTaskSelection(groups: DueDateGroup[] | undefined): TaskSelection {
  const [selectedIds, setSelectedIds] = useState<TaskId[] | null>(null);
  const taskIds = useMemo(() => {
    if (!groups || !selectedIds) return [];
    const listedIds = groups.flatMap((group) => group.taskIds);
    return intersection(listedIds, selectedIds);
  }, [groups, selectedIds]);
  const taskIdSet = useMemo(() => new Set(taskIds), [taskIds]);
  const isSelected = (taskId: TaskId): boolean => taskIdSet.has(taskId);

  const setSelected = useCallback((changedIds: TaskId[], isAdded: boolean) => {
    setSelectedIds((ids) =>
      isAdded ? union(ids ?? [], changedIds) : difference(ids ?? [], changedIds),
    );
  }, []);

  return {
    isActive: groups !== undefined && selectedIds !== null,
    taskIds,
    earliestDueDate: groups?.find((group) => group.taskIds.some(isSelected))?.dueDate,
    isSelected,
    setSelected,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
  };
}
