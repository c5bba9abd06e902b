import { createSamplePractice } from '../sample-data/sample-practice';
import { createSampleReminders } from '../sample-data/sample-reminders';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  createSampleReminders(context, createSamplePractice(context));
}
