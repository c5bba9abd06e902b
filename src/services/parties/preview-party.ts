import { differenceWith, sortBy, unionBy } from 'es-toolkit';

import { selectExtensions } from '../../database/extension-queries';
import { toIsoMonth } from '../../domain/calendar/dates';
import { isSchemeChange, suggestStartMonth } from '../../domain/parties/scheme-changes';
import { getFilingCalendar, listBacklogTasks } from '../../domain/tasks/expected-tasks';
import { isSameReturn, type ExpectedTask } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';
import { findParty, listPartyTasks } from './read-party';
import { buildPartyChange, previewSaveParty, type SavePartyInput } from './save-party';

/** The form previews a scheme change before the user has chosen its start month. */
function addSuggestedProfileChange(context: ServiceContext, input: SavePartyInput): SavePartyInput {
  const profiles = findParty(context, input.partyId)?.filingProfiles;
  if (!profiles || !isSchemeChange(profiles, input.values)) return input;

  const startMonth = suggestStartMonth(profiles, input.values, toIsoMonth(getToday(context)));
  return { ...input, profileChange: { kind: 'SCHEME_CHANGE', startMonth } };
}

/** Returns the pending task that would be due first after saving `input`. */
export function findFirstDueTask(
  context: ServiceContext,
  input: SavePartyInput,
): ExpectedTask | null {
  const { rescheduledTasks, keptPendingTasks, addedTasks } = previewSaveParty(
    context,
    addSuggestedProfileChange(context, input),
  );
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
  const { newParty } = buildPartyChange(context, addSuggestedProfileChange(context, input));
  const calendar = getFilingCalendar(newParty, selectExtensions(context.database));
  const backlogTasks = listBacklogTasks(calendar, getToday(context));
  return differenceWith(
    backlogTasks,
    listPartyTasks(context, input.partyId),
    isSameReturn,
  ).reverse();
}
