import dayjs from 'dayjs';

import { saveSettings } from '../../src/services/settings';
import { createSamplePractice } from '../sample-data/sample-practice';
import { SCENARIO_NOW, type ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  saveSettings(context, {
    lastExportedAt: dayjs(SCENARIO_NOW).subtract(42, 'day').toISOString(),
    firstUnexportedChangeAt: dayjs(SCENARIO_NOW).subtract(40, 'day').toISOString(),
  });
}
