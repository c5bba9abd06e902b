import { createParties } from '../../src/services/parties/save-party';
import { SAMPLE_PARTIES } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  const inactiveParties = SAMPLE_PARTIES.slice(0, 2).map((party) => ({ ...party, active: false }));
  skipOnboarding(context);
  createParties(context, inactiveParties);
}
