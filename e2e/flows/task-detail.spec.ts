import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

async function openOverdueTask(page) {
  await openScenario(page, 'practice', '/?view=date');
  await clickControl(page, /^Konkan Spice Traders Asked for bills/);
}

test('an extension entered on Task detail lowers the siren’s count', async ({ page }) => {
  await openOverdueTask(page);

  await clickControl(page, 'Change due date');
  await page.getByLabel('YYYY-MM-DD').fill('2027-01-25');
  await clickControl(page, 'OK');
  await clickControl(page, /^Everyone it applies to/);
  await clickControl(page, 'Save');
  await clickControl(page, 'Back');

  await expect(page.getByRole('button', { name: '6 returns overdue or due today' })).toBeVisible();
});

test('completing an overdue task offers to set its filing date', async ({ page }) => {
  await openOverdueTask(page);

  await clickControl(page, 'Mark done');
  await clickControl(page, 'Set filing date');
  await clickControl(page, 'Yesterday', 'radio');
  await clickControl(page, 'Save');

  await expect(page.getByText('8 days × ₹50, up to ₹2,000')).toBeVisible();
});

test('a toast stays above the floating button of the next screen', async ({ page }) => {
  await openOverdueTask(page);

  await clickControl(page, 'Mark done');
  await clickControl(page, 'Back');
  await clickControl(page, 'Parties', 'tab');

  const buttonBox = await page.getByRole('button', { name: 'Add party' }).boundingBox();
  await expect(async () => {
    const toastBox = await page.getByRole('alert').boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ timeout: 5000 });
});
