import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type {
  DueDateGroup,
  DueTaskFilter,
  GroupTaskLimits,
} from '../domain/dashboard/due-date-groups';
import type { PartyTreeQuery } from '../domain/dashboard/tree-party';
import type { Task, TaskId } from '../domain/tasks/task';
import { listDueDateGroups, listTaskPartyIds } from '../services/dashboard/list-due-date-groups';
import { loadDashboard, type Dashboard } from '../services/dashboard/load-dashboard';
import { listPartyTasks } from '../services/parties/read-party';
import { useAppContext } from './app-context';
import { useServiceQuery } from './use-service-query';

export function useDashboard(query: PartyTreeQuery): Dashboard | undefined {
  return useServiceQuery(['dashboard', query], (context) => loadDashboard(context, query));
}

function combineTasks(results: { data: Task[] | undefined }[]): Task[] {
  return results.flatMap((result) => result.data ?? []);
}

/** Reads a party's tasks during the first render that names it, so a node expands in one paint. */
export function usePendingTasks(partyIds: string[]): Task[] {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const queries = partyIds.map((partyId) => {
    const readTasks = (): Task[] =>
      listPartyTasks(context, partyId).filter((task) => task.status === 'PENDING');
    return { queryKey: ['pending-tasks', partyId], queryFn: readTasks, initialData: readTasks };
  });
  return useQueries({ queries, combine: combineTasks, subscribed: isFocused });
}

/** `filter` differs from the requested filter until the groups for the new one have loaded. */
type FilteredGroups = { filter: DueTaskFilter; groups: DueDateGroup[] };

/** Reads nothing and returns `null` when `filter` is `null`. */
export function useDueDateGroups(
  filter: DueTaskFilter | null,
  taskLimits: GroupTaskLimits,
): FilteredGroups | null | undefined {
  return useServiceQuery(
    ['due-date-groups', filter, taskLimits],
    (context) => filter && { filter, groups: listDueDateGroups(context, filter, taskLimits) },
  );
}

export function useTaskPartyIds(taskIds: TaskId[]): string[] | undefined {
  return useServiceQuery(['task-party-ids', taskIds], (context) =>
    listTaskPartyIds(context, taskIds),
  );
}
