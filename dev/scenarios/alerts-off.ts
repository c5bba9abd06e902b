import type { ScenarioContext } from '../sample-data/scenario';
import setUpPractice from './practice';

export default function setUpScenario(context: ScenarioContext): void {
  setUpPractice(context);
  context.notificationSettings.permission = 'DENIED';
}
