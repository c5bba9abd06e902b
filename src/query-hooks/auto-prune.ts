import { countExpiredTasks, enableAutoPrune } from '../services/tasks/prune-tasks';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useExpiredTaskCount(): number | undefined {
  return useServiceQuery(['expired-task-count'], countExpiredTasks);
}

export function useEnableAutoPrune(onSuccess: () => void): ServiceMutation<void> {
  return useServiceMutation(enableAutoPrune, { isLongRunning: true, onSuccess });
}
