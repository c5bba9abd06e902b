import { createParties } from '../../src/services/parties/save-party';
import { generateSampleParties } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  createParties(context, generateSampleParties(1000));
}
