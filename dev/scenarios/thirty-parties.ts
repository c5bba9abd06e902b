import { createParties } from '../../src/services/parties/save-party';
import { generateSampleParties } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** The baseline for `thousand-parties` in the input latency measurement. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  createParties(context, generateSampleParties(30));
}
