import { difference, union } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { TaskId } from '../../../domain/tasks/task';

export type TaskSelection = {
  isActive: boolean;
  /** Includes selected tasks that the search hides. */
  taskIds: TaskId[];
  isSelected: (taskId: TaskId) => boolean;
  /** Also activates the selection. Stable across renders. */
  setSelected: (taskIds: TaskId[], isSelected: boolean) => void;
  /** Activates the selection with no task in it. */
  startSelection: () => void;
  endSelection: () => void;
};

export function useTaskSelection(): TaskSelection {
  const [selectedIds, setSelectedIds] = useState<TaskId[] | null>(null);
  const setSelected = useCallback((changedIds: TaskId[], isAdded: boolean) => {
    setSelectedIds((ids) =>
      isAdded ? union(ids ?? [], changedIds) : difference(ids ?? [], changedIds),
    );
  }, []);

  return useMemo(() => {
    const selectedIdSet = new Set(selectedIds);
    return {
      isActive: selectedIds !== null,
      taskIds: selectedIds ?? [],
      isSelected: (taskId) => selectedIdSet.has(taskId),
      setSelected,
      startSelection: () => setSelectedIds([]),
      endSelection: () => setSelectedIds(null),
    };
  }, [selectedIds, setSelected]);
}
