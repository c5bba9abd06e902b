import { expect, test } from '@playwright/test';

import { exportBackupFile } from '../backup-files';
import { chooseFile, clickControl, openScenario } from '../preview';

test('moves a practice to a new device', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  const oldDeviceFile = await exportBackupFile(page);

  await openScenario(page, 'empty');
  await chooseFile(page, 'Import backup', oldDeviceFile.name, oldDeviceFile.content);
  await clickControl(page, 'Import');
  await expect(page.getByText('Backup imported: 30 parties')).toBeVisible();

  await clickControl(page, 'Settings', 'tab');
  const newDeviceFile = await exportBackupFile(page);
  expect(JSON.parse(newDeviceFile.content)).toEqual(JSON.parse(oldDeviceFile.content));
});

test('shows the error of a failed export above the reopened sheet', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  await page.evaluate(() => {
    window.fakes.fileStore.saveFile = () => Promise.reject(new Error('ENOSPC'));
  });

  await clickControl(page, /^Export backup/);
  await clickControl(page, /^Save to a folder/);

  await expect(page.getByText('Could not export the backup')).toBeInViewport({ ratio: 1 });
});
