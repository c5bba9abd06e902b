import { createParties } from '../../src/services/parties/save-party';
import { SAMPLE_PARTIES } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** Composition dealers have no due date in September, which is also the longest month name. */
export default function setUpScenario(context: ScenarioContext): void {
  const compositionParties = SAMPLE_PARTIES.filter((party) => party.dealerType === 'COMPOSITION');
  context.clock.setNow('2027-09-06T09:41');
  skipOnboarding(context);
  createParties(context, compositionParties.slice(0, 2));
}
