import type { TaskId } from '../domain/tasks/task';
import {
  findTaskDetail,
  saveFilingDetails,
  type FilingDetailsEdit,
  type TaskDetail,
} from '../services/tasks/task-detail';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

/** Returns `null` when the task does not exist. */
export function useTaskDetail(taskId: TaskId): TaskDetail | null | undefined {
  return useServiceQuery(['task-detail', taskId], (context) => findTaskDetail(context, taskId));
}

export function useSaveFilingDetails(
  options: MutationOptions<FilingDetailsEdit, void>,
): ServiceMutation<FilingDetailsEdit> {
  return useServiceMutation(saveFilingDetails, options);
}
