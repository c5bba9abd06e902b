import { createParties } from '../../src/services/parties/save-party';
import { SAMPLE_PARTIES } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  context.clock.setNow('2027-01-08T09:41');
  skipOnboarding(context);
  createParties(context, SAMPLE_PARTIES.slice(0, 1));
}
