import { test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

test('History: empty', async ({ page }) => {
  await openScenario(page, 'one-party', '/history');
  await captureState(page, 'history-empty');
});

test('History: grouped', async ({ page }) => {
  await openScenario(page, 'practice', '/?view=date');
  await clickControl(page, 'Select');
  await clickControl(page, /^Annapurna Sweets/, 'checkbox');
  await clickControl(page, 'More actions');
  await clickControl(page, /^Not applicable/);
  await clickControl(page, 'History', 'tab');
  await captureState(page, 'history-grouped');

  await page.getByRole('searchbox').fill('Qutub');
  await captureState(page, 'history-no-match');
});

test('History: auto-prune on', async ({ page }) => {
  await openScenario(page, 'auto-prune', '/history');
  await captureState(page, 'history-auto-prune');
});
