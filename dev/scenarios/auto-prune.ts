import { saveSettings } from '../../src/services/settings';
import { createSamplePractice } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  saveSettings(context, { autoPrune: true });
}
