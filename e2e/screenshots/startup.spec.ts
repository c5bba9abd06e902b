import { expect, test } from '@playwright/test';

import { captureState, openScenario } from '../preview';

const STATES = [
  ['startup-database-error', 'database-error', '/', 'Could not open your records'],
  ['startup-newer-database', 'newer-database', '/', 'Update the app to continue'],
  ['startup-unexpected-error', 'unexpected-error', '/', 'Something went wrong'],
  ['startup-unknown-link', 'empty', '/unknown/path', 'This link does not work'],
];

for (const [stateName, scenarioName, path, heading] of STATES) {
  test(stateName, async ({ page }) => {
    await openScenario(page, scenarioName, path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureState(page, stateName);
  });
}
