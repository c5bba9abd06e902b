import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

test('a new party’s completed return appears in History', async ({ page }) => {
  await openScenario(page, 'empty');
  await clickControl(page, 'Add party');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ajanta Hardware');
  await clickControl(page, 'Save');
  await clickControl(page, 'Back');

  await expect(page.getByRole('button', { name: /^GSTR-3B Dec 2026 .* Due today$/ })).toBeVisible();
  await clickControl(page, 'Show 22 later returns');
  await expect(page.getByText('Jan 2027 · due 11 Feb')).toBeVisible();

  await clickControl(page, 'Mark GSTR-3B for Dec 2026 done', 'checkbox');
  await expect(page.getByText('1 of 1')).toBeVisible();

  await clickControl(page, 'History', 'tab');
  await expect(
    page.getByRole('button', { name: 'Ajanta Hardware GSTR-3B · Dec 2026 · 9:41 am' }),
  ).toBeVisible();
});
