import { selectTasks } from '../../database/task-queries';
import type { Party } from '../../domain/parties/party';
import { isTaskExtendedBy, type Extension } from '../../domain/returns/extensions';
import type { FilingDetails } from '../../domain/tasks/filing-details';
import type { Task, TaskId } from '../../domain/tasks/task';
import { listExtensions } from '../extensions/read-extensions';
import { getParty, listPartyTasks } from '../parties/read-party';
import type { ServiceContext } from '../service-context';
import { editTasks } from './edit-tasks';

export type TaskDetail = {
  task: Task;
  party: Party;
  partyTasks: Task[];
  /** The matching extension with the latest date. */
  extension: Extension | undefined;
};

export type FilingDetailsEdit = { taskId: TaskId; details: FilingDetails };

export function findTaskDetail(context: ServiceContext, taskId: TaskId): TaskDetail | null {
  const [task] = selectTasks(context.database, [taskId]);
  if (!task) return null;

  const party = getParty(context, task.partyId);
  return {
    task,
    party,
    partyTasks: listPartyTasks(context, party.id),
    extension: listExtensions(context).find((extension) =>
      isTaskExtendedBy(extension, task, party),
    ),
  };
}

/** Changes nothing unless the task is done and not pruned. */
export function saveFilingDetails(
  context: ServiceContext,
  { taskId, details }: FilingDetailsEdit,
): void {
  editTasks(context, { taskIds: [taskId], requiredStatuses: ['DONE'], fields: details });
}
