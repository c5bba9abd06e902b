import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

test('keeps the names in view while the periods scroll', async ({ page }) => {
  await openScenario(page, 'practice', '/register');

  await page.getByLabel('Coastal Freight Co, Mar 2027').scrollIntoViewIfNeeded();

  await expect(page.getByText('Coastal Freight Co')).toBeInViewport({ ratio: 1 });
});

test('exports the register from the bundled app', async ({ page }) => {
  await openScenario(page, 'practice', '/register');
  const download = page.waitForEvent('download');

  await clickControl(page, 'Export to Excel');

  expect((await download).suggestedFilename()).toBe('gst-register-gstr-3b-fy-2026-27.xlsx');
});
