import { expect, test } from '@playwright/test';

import { openNextNotification } from '../fake-device';
import { clickControl, openScenario } from '../preview';

const LONG_PRESS_DURATION_MS = 900;

test('a deadline tile scrolls to its date among 1,000 parties', async ({ page }) => {
  await openScenario(page, 'thousand-parties');

  await clickControl(page, /^24 Sun/);

  await expect(page.getByRole('heading', { name: /^Sun, 24 Jan/ })).toBeInViewport();
});

test('a long press selects a return', async ({ page }) => {
  await openScenario(page, 'practice', '/?view=date');

  await page.getByText('Annapurna Sweets').click({ delay: LONG_PRESS_DURATION_MS });

  await expect(page.getByRole('checkbox', { name: /^Annapurna Sweets/ })).toBeChecked();
});

test('a tapped briefing scrolls to the returns due today', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openScenario(page, 'thousand-parties', '/?view=date');

  await openNextNotification(page, '2027-01-22T09:00', '130 returns due today');

  await expect(page.getByRole('heading', { name: /^Today/ })).toBeInViewport();
});

test('a bulk edit scrolls back to the meter', async ({ page }) => {
  await openScenario(page, 'practice', '/?view=date');
  await clickControl(page, 'Select');
  await clickControl(page, /^Warli Furniture/, 'checkbox');

  await clickControl(page, 'Mark 1 done');

  await expect(page.getByText('38 of 50')).toBeInViewport();
});
