import { selectParty } from '../../database/party-queries';
import { selectPartyTasks } from '../../database/task-queries';
import type { Party } from '../../domain/parties/party';
import type { Task } from '../../domain/tasks/task';
import type { ServiceContext } from '../service-context';

export function findParty({ database }: ServiceContext, partyId: string): Party | null {
  return selectParty(database, partyId) ?? null;
}

export function getParty(context: ServiceContext, partyId: string): Party {
  const party = findParty(context, partyId);
  if (!party) throw new Error(`Party not found: partyId=${partyId}`);
  return party;
}

/** Includes closed and pruned tasks, ordered by due date. */
export function listPartyTasks({ database }: ServiceContext, partyId: string): Task[] {
  return selectPartyTasks(database, partyId);
}
