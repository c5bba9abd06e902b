import type { ScenarioContext } from '../sample-data/scenario';
import setUpPractice from './practice';

/** The sample practice on a Xiaomi phone that does not allow exact alarms. */
export default function setUpScenario(context: ScenarioContext): void {
  setUpPractice(context);
  context.notificationSettings.platform = 'android';
  context.notificationSettings.androidVendor = 'XIAOMI';
  context.notificationSettings.isExactAlarmAllowed = false;
}
