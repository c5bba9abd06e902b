import { createSamplePractice } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** The sample practice, opened again after more than three weeks. */
export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  context.clock.setNow('2027-02-12T09:41');
}
