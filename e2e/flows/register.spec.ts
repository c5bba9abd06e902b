import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

test('keeps the names in view while the periods scroll', async ({ page }) => {
  await openScenario(page, 'practice', '/register');

  await page.getByLabel('Coastal Freight Co, Mar 2027').scrollIntoViewIfNeeded();

  await expect(page.getByText('Coastal Freight Co')).toBeInViewport({ ratio: 1 });
});

test('loads the second page when the list is scrolled', async ({ page }) => {
  await openScenario(page, 'thousand-parties', '/register');
  await page
    .getByText(/^Ajanta/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(/^Chetak/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('exports the register from the bundled app', async ({ page }) => {
  await openScenario(page, 'practice', '/register');
  const download = page.waitForEvent('download');

  await clickControl(page, 'Export to Excel');

  expect((await download).suggestedFilename()).toBe('gst-register-gstr-3b-fy-2026-27.xlsx');
});
