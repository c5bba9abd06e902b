import { differenceWith, sortBy, unionBy } from 'es-toolkit';

import { selectExtensions } from '../../database/extension-queries';
import { getFilingCalendar, listBacklogTasks } from '../../domain/tasks/expected-tasks';
import { isSameReturn, type ExpectedTask } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';
import { listPartyTasks } from './read-party';
import { buildPartyChange, previewSaveParty, type SavePartyInput } from './save-party';

/** Returns the pending task that would be due first after saving `input`. */
export function findFirstDueTask(
  context: ServiceContext,
  input: SavePartyInput,
): ExpectedTask | null {
  const { rescheduledTasks, keptPendingTasks, addedTasks } = previewSaveParty(context, input);
  const existingTasks = unionBy(rescheduledTasks, keptPendingTasks, (task) => task.id).filter(
    (task) => task.status === 'PENDING',
  );
  return sortBy([...existingTasks, ...addedTasks], ['dueDate'])[0] ?? null;
}

/** Lists the earlier returns that `input` could add as backlog, latest due date first. */
export function listBacklogCandidates(
  context: ServiceContext,
  input: SavePartyInput,
): ExpectedTask[] {
  const { newParty } = buildPartyChange(context, input);
  const calendar = getFilingCalendar(newParty, selectExtensions(context.database));
  const backlogTasks = listBacklogTasks(calendar, getToday(context));
  return differenceWith(
    backlogTasks,
    listPartyTasks(context, input.partyId),
    isSameReturn,
  ).reverse();
}
