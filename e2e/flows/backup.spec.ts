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
