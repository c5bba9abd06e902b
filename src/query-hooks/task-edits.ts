import { delay } from 'es-toolkit';
import { router } from 'expo-router';

import { showToast, type ToastAction } from '../components/overlays/toast';
import { formatDate } from '../domain/formatting/date-formats';
import { formatCount } from '../domain/formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../domain/returns/return-types';
import { WORKFLOW_STATUS_LABELS, type Task, type TaskId } from '../domain/tasks/task';
import { getToday, type ServiceContext } from '../services/service-context';
import {
  completeTasks,
  markTasksNotApplicable,
  reopenTasks,
  setEditedDueDate,
  setWorkflowStatus,
  undoTaskEdit,
  type DueDateEdit,
  type TaskEditResult,
  type WorkflowStatusEdit,
} from '../services/tasks/edit-tasks';
import { useAppContext } from './app-context';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';

type TaskEditOptions<Input> = MutationOptions<Input, TaskEditResult>;

type UndoableEditOptions<Input> = TaskEditOptions<Input> & {
  /** Returns the toast's text. `subject` is "GSTR-1" for one task and "3 returns" for several. */
  formatMessage: (subject: string, input: Input) => string;
  listExtraActions?: (editedTasks: Task[]) => ToastAction[];
};

function formatSubject(tasks: Task[]): string {
  return tasks.length === 1 && tasks[0]
    ? RETURN_TYPE_LABELS[tasks[0].returnType]
    : formatCount(tasks.length, 'return');
}

/** Runs a task edit and shows a toast with one Undo for all of its tasks. `isPending` covers both. */
function useUndoableTaskEdit<Input>(
  service: (context: ServiceContext, input: Input) => TaskEditResult | Promise<TaskEditResult>,
  { formatMessage, listExtraActions, ...options }: UndoableEditOptions<Input>,
): ServiceMutation<Input> {
  const undo = useServiceMutation(undoTaskEdit, { isLongRunning: options.isLongRunning });
  const edit = useServiceMutation(service, {
    ...options,
    onSuccess: (result, input) => {
      const { editedTasks, undoPatches } = result;
      if (editedTasks.length > 0) {
        showToast(formatMessage(formatSubject(editedTasks), input), [
          ...(listExtraActions?.(editedTasks) ?? []),
          { label: 'Undo', onPress: () => undo.mutate(undoPatches) },
        ]);
      }
      options.onSuccess?.(result, input);
    },
  });
  return { mutate: edit.mutate, isPending: edit.isPending || undo.isPending };
}

type CompletionOptions = TaskEditOptions<TaskId[]> & {
  /** The time between the commit and the refetch that removes the tasks from their lists. */
  refetchDelayMs?: number;
};

export function useCompleteTasks({
  refetchDelayMs,
  ...options
}: CompletionOptions = {}): ServiceMutation<TaskId[]> {
  const context = useAppContext();

  async function commitCompletion(
    serviceContext: ServiceContext,
    taskIds: TaskId[],
  ): Promise<TaskEditResult> {
    const result = completeTasks(serviceContext, taskIds);
    if (refetchDelayMs) await delay(refetchDelayMs);
    return result;
  }

  return useUndoableTaskEdit(commitCompletion, {
    ...options,
    formatMessage: (subject) => `${subject} marked done`,
    listExtraActions: ([task, ...otherTasks]) =>
      task && otherTasks.length === 0 && task.dueDate < getToday(context)
        ? [{ label: 'Set filing date', onPress: () => router.push(`/task/${task.id}/filing`) }]
        : [],
  });
}

export function useMarkTasksNotApplicable(
  options?: TaskEditOptions<TaskId[]>,
): ServiceMutation<TaskId[]> {
  return useUndoableTaskEdit(markTasksNotApplicable, {
    ...options,
    formatMessage: (subject) => `${subject} marked not applicable`,
  });
}

export function useReopenTasks(options?: TaskEditOptions<TaskId[]>): ServiceMutation<TaskId[]> {
  return useUndoableTaskEdit(reopenTasks, {
    ...options,
    formatMessage: (subject) => `${subject} moved back to pending`,
  });
}

export function useSetWorkflowStatus(
  options?: TaskEditOptions<WorkflowStatusEdit>,
): ServiceMutation<WorkflowStatusEdit> {
  return useUndoableTaskEdit(setWorkflowStatus, {
    ...options,
    formatMessage: (subject, { workflowStatus }) =>
      `${subject} set to ${WORKFLOW_STATUS_LABELS[workflowStatus]}`,
  });
}

export function useSetEditedDueDate(
  options?: TaskEditOptions<DueDateEdit>,
): ServiceMutation<DueDateEdit> {
  return useUndoableTaskEdit(setEditedDueDate, {
    ...options,
    formatMessage: (subject, { editedDueDate }) =>
      editedDueDate === null
        ? `Due date reset for ${subject}`
        : `${subject} now due ${formatDate(editedDueDate)}`,
  });
}
