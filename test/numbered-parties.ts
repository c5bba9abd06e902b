import { insertParties } from '../src/database/party-queries';
import { insertExpectedTasks } from '../src/database/task-queries';
import { saveSettings } from '../src/services/settings';
import { buildParty, buildTask } from './factories';

/**
 * Inserts "Party 00001" onwards, each with only the GSTR-1 due on 11 May 2027. Marks May 2027 as
 * renewed, so that a launch in that month adds no task.
 */
export function insertNumberedParties(context, partyCount) {
  const baseParty = buildParty('2027-05-05T10:00');
  const parties = Array.from({ length: partyCount }, (_value, index) => ({
    ...baseParty,
    id: `party-${index + 1}`,
    name: `Party ${String(index + 1).padStart(5, '0')}`,
  }));
  const partyIds = parties.map((party) => party.id);
  insertParties(context.database, parties);
  insertExpectedTasks(context.database, partyIds, [buildTask()], baseParty.createdAt);
  saveSettings(context, { lastGenerationMonth: '2027-05' });
}
