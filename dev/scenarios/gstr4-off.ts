import { createParties } from '../../src/services/parties/save-party';
import { generateSampleParties } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  context.clock.setNow('2027-04-05T09:41');
  const valuesList = generateSampleParties(16).map((values) => ({
    ...values,
    optionalReturnTypes: [],
  }));
  createParties(context, valuesList);
}
