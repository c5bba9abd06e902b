import type { TaskId } from '../../../domain/tasks/task';
import {
  useCompleteTasks,
  useMarkTasksNotApplicable,
  useSetEditedDueDate,
  useSetWorkflowStatus,
} from '../../../query-hooks/task-edits';
import type { DueDateEdit, WorkflowStatusEdit } from '../../../services/tasks/edit-tasks';

/** A batch grows with the party count. Below this count, a progress dialog would only flash. */
const MIN_LONG_RUNNING_PARTY_COUNT = 500;

export type BulkEdits = {
  completeTasks: (taskIds: TaskId[]) => void;
  markTasksNotApplicable: (taskIds: TaskId[]) => void;
  setWorkflowStatus: (edit: WorkflowStatusEdit) => void;
  setEditedDueDate: (edit: DueDateEdit) => void;
  /** Whether a long-running edit, or its Undo, is in flight. */
  isShowingProgress: boolean;
};

export function useBulkEdits(activePartyCount: number, onSuccess: () => void): BulkEdits {
  const isLongRunning = activePartyCount >= MIN_LONG_RUNNING_PARTY_COUNT;
  const options = { isLongRunning, onSuccess };
  const completion = useCompleteTasks(options);
  const notApplicableEdit = useMarkTasksNotApplicable(options);
  const workflowStatusEdit = useSetWorkflowStatus(options);
  const dueDateEdit = useSetEditedDueDate(options);
  const mutations = [completion, notApplicableEdit, workflowStatusEdit, dueDateEdit];

  return {
    completeTasks: completion.mutate,
    markTasksNotApplicable: notApplicableEdit.mutate,
    setWorkflowStatus: workflowStatusEdit.mutate,
    setEditedDueDate: dueDateEdit.mutate,
    isShowingProgress: isLongRunning && mutations.some((mutation) => mutation.isPending),
  };
}
