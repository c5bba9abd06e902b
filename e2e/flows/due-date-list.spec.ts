import { expect, test } from '@playwright/test';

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
