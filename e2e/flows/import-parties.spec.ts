import { expect, test } from '@playwright/test';

import { generateSampleSheet } from '../../dev/sample-data/sample-sheet';
import { buildWorkbook } from '../../test/workbooks';
import { chooseFile, clickControl, openScenario } from '../preview';

// On 20 January, 191 monthly filers have a GSTR-3B due, and 55 quarterly filers have one later.
test.beforeEach(async ({ page }) => {
  const workbook = await buildWorkbook({ Clients: generateSampleSheet(300) });
  await openScenario(page, 'empty');
  await clickControl(page, 'Import from Excel');
  await chooseFile(page, /Choose a file/, 'clients.xlsx', workbook);
  await clickControl(page, 'Add 300 parties');
  await clickControl(page, 'Open Dashboard');
});

test('undoes a deadline of 300 imported parties that three taps marked done', async ({ page }) => {
  await clickControl(page, /^Wed, 20 Jan/);
  await clickControl(page, /^Select all 191/);
  await clickControl(page, 'Mark 191 done');
  await expect(page.getByText('191 of 246')).toBeAttached();

  await clickControl(page, 'Undo');

  await expect(page.getByText(/^0 of 246/)).toBeAttached();
});
