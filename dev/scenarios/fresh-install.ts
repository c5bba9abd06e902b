import type { ScenarioContext } from '../sample-data/scenario';

/** A first launch on Android 14, which grants neither permission at installation. */
export default function setUpScenario({ notificationSettings }: ScenarioContext): void {
  notificationSettings.platform = 'android';
  notificationSettings.permission = 'REQUESTABLE';
  notificationSettings.isExactAlarmAllowed = false;
}
