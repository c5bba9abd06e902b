import { expect, test } from '@playwright/test';

import { clickControl, openScenario } from '../preview';

test('exports the chosen month of History', async ({ page }) => {
  await openScenario(page, 'practice', '/history');
  const download = page.waitForEvent('download');

  await clickControl(page, 'Export History to Excel');
  await clickControl(page, /^December 2026/);

  expect((await download).suggestedFilename()).toBe('gst-history-dec-2026.xlsx');
});
