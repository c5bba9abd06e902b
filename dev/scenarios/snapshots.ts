import { saveSnapshot } from '../../src/services/backup/snapshots';
import { deleteParty } from '../../src/services/parties/delete-party';
import { createParties } from '../../src/services/parties/save-party';
import { enableAutoPrune } from '../../src/services/tasks/prune-tasks';
import { generateSampleParties } from '../sample-data/sample-parties';
import { createSamplePractice } from '../sample-data/sample-practice';
import { SCENARIO_NOW, type ScenarioContext } from '../sample-data/scenario';

const DELETED_PARTY_NAMES = ['Everest Xerox', 'Sunrise Tours'];

export default async function setUpScenario(context: ScenarioContext): Promise<void> {
  const parties = createSamplePractice(context);

  context.clock.setNow('2027-01-12T15:20');
  await saveSnapshot(context, 'PARTY_IMPORT');
  createParties(context, generateSampleParties(12));

  context.clock.setNow('2027-01-19T18:05');
  for (const party of parties.filter(({ name }) => DELETED_PARTY_NAMES.includes(name))) {
    await deleteParty(context, party.id);
  }

  context.clock.setNow(SCENARIO_NOW);
  await enableAutoPrune(context);
}
