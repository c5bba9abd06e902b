import type { IsoMonth } from '../../domain/calendar/dates';
import { getPartyValues, type Party, type PartyValues } from '../../domain/parties/party';
import { listTasksOverdueSince } from '../../domain/parties/party-tasks';
import type { ReturnKey, Task } from '../../domain/tasks/task';
import { getCurrentInstant, getToday, type ServiceContext } from '../service-context';
import { findParty, getParty, listPartyTasks } from './read-party';
import { commitPartyChange, saveParty, type SavePartyInput } from './save-party';

export type SubmitPartyResult = {
  party: Party;
  /** After a reactivation, the tasks that fell due while the party was inactive; otherwise empty. */
  missedTasks: Task[];
};

/** Runs `saveParty` and returns the tasks that the user must review afterwards. */
export function submitParty(context: ServiceContext, input: SavePartyInput): SubmitPartyResult {
  const deactivationDate = findParty(context, input.partyId)?.deactivationDate;
  const party = saveParty(context, input);
  if (!deactivationDate || !party.active) return { party, missedTasks: [] };

  const tasks = listPartyTasks(context, party.id);
  return { party, missedTasks: listTasksOverdueSince(tasks, deactivationDate, getToday(context)) };
}

export type PartyEdit = {
  partyId: string;
  values?: Partial<Pick<PartyValues, 'notes' | 'active'>>;
  backlogKeys?: ReturnKey[];
};

/** Applies `values` over the stored party, so that a stale screen cannot overwrite other fields. */
export function editParty(
  context: ServiceContext,
  { partyId, values, backlogKeys }: PartyEdit,
): SubmitPartyResult {
  const storedValues = getPartyValues(getParty(context, partyId));
  return submitParty(context, { partyId, values: { ...storedValues, ...values }, backlogKeys });
}

export type SchemeChangeKey = { partyId: string; startMonth: IsoMonth };

/** Deletes the filing profiles that start in or after `startMonth`, and restores the tasks. */
export function cancelSchemeChange(
  context: ServiceContext,
  { partyId, startMonth }: SchemeChangeKey,
): Party {
  const oldParty = getParty(context, partyId);
  const filingProfiles = oldParty.filingProfiles.filter(
    (profile) => profile.startMonth === null || profile.startMonth < startMonth,
  );
  const newParty = { ...oldParty, filingProfiles, updatedAt: getCurrentInstant(context) };
  return commitPartyChange(context, { oldParty, newParty });
}
