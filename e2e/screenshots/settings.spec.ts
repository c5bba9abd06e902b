import { expect, test } from '@playwright/test';

import { exportBackupFile } from '../backup-files';
import { captureState, chooseFile, clickControl, openScenario } from '../preview';

test('settings', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  await captureState(page, 'settings');

  await page.getByText('No account, no tracking').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-end');

  await clickControl(page, /^Appearance/);
  await captureState(page, 'settings-appearance');
});

test('settings with notifications denied', async ({ page }) => {
  await openScenario(page, 'alerts-off', '/settings');
  await captureState(page, 'settings-permission-denied');
});

test('confirmations', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  await clickControl(page, /^Auto-prune history/, 'switch');
  await captureState(page, 'settings-auto-prune-confirmation');

  await clickControl(page, 'Cancel');
  await clickControl(page, 'Delete all data');
  await captureState(page, 'settings-delete-all-confirmation');
});

test('backup export', async ({ page }) => {
  await openScenario(page, 'backup-due');
  await captureState(page, 'backup-prompt');

  await clickControl(page, /^Export backup/);
  await captureState(page, 'backup-export');

  await clickControl(page, /^Share/);
  await expect(page.getByText('Did you save it?')).toBeVisible();
  await captureState(page, 'backup-share-confirmation');
});

test('backup import', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  const { name, content } = await exportBackupFile(page);
  await openScenario(page, 'snapshots', '/settings');

  await chooseFile(page, /^Import backup/, name, content.slice(0, 5000));
  await expect(page.getByText('Backup file not recognised')).toBeVisible();
  await captureState(page, 'backup-invalid');

  await chooseFile(page, 'Choose another file', name, content);
  await expect(page.getByText('Replace all data?')).toBeVisible();
  await captureState(page, 'backup-import-confirmation');
});

test('backup progress', async ({ page }) => {
  await openScenario(page, 'practice', '/settings');
  await page.evaluate(() => {
    const unresolvedRead = new Promise(() => {});
    window.fakes.fileStore.pickFile = async () => ({
      byteCount: 1,
      readBytes: () => unresolvedRead,
    });
  });

  await clickControl(page, /^Import backup/);
  await captureState(page, 'backup-progress');
});

test('snapshots', async ({ page }) => {
  await openScenario(page, 'practice', '/snapshots');
  await captureState(page, 'snapshots-empty');

  await openScenario(page, 'snapshots', '/snapshots');
  await captureState(page, 'snapshots');

  await clickControl(page, /Before importing parties/);
  await captureState(page, 'snapshots-confirmation');
});
