import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

test('notes typed on a profile are saved when it is closed', async ({ page }) => {
  await openScenario(page, 'party-variants', '/parties');
  await clickControl(page, /^Kaveri Medicals/);
  await clickControl(page, /^Notes/);
  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('Call after 4 pm');

  await clickControl(page, 'Back');
  await clickControl(page, /^Kaveri Medicals/);

  await expect(page.getByRole('button', { name: 'Notes Call after 4 pm' })).toBeVisible();
});

test('the Parties list loads further pages while scrolling', async ({ page }) => {
  await openScenario(page, 'thousand-parties', '/parties');
  await page.getByText('Ajanta Agencies', { exact: true }).hover();

  // The first two pages hold the names that start with Ajanta and Bharat.
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(/^Chetak /).first()).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('the profile scrolls to the last of the later returns', async ({ page }) => {
  await openScenario(page, 'practice', '/parties');
  await clickControl(page, /^Deccan Auto Parts/);
  await clickControl(page, 'Show 22 later returns');

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText('Nov 2027 · due 20 Dec')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});
