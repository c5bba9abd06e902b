import { expect, test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

test('period choice', async ({ page }) => {
  await openScenario(page, 'practice', '/history');
  await clickControl(page, 'Export History to Excel');
  await captureState(page, 'history-export');
});

test('a year over the row limit', async ({ page }) => {
  await openScenario(page, 'large-history', '/history');
  await clickControl(page, 'Export History to Excel');
  await expect(page.getByText(/over the limit of 25,000 a file. Choose a month./)).toBeVisible();
  await captureState(page, 'history-export-over-limit');
});
