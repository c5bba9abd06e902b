import { expect, test } from '@playwright/test';

import { generateSampleSheet } from '../../dev/sample-data/sample-sheet';
import { buildWorkbook } from '../../test/workbooks';
import { chooseFile, clickControl, openScenario } from '../preview';

async function previewFile(page, content) {
  await openScenario(page, 'empty', '/parties');
  await clickControl(page, 'Import from Excel');
  await chooseFile(page, /Choose a file/, 'clients', content);
}

test('undoes a deadline of 300 imported parties that three taps marked done', async ({ page }) => {
  await previewFile(page, await buildWorkbook({ Clients: generateSampleSheet(300) }));
  await clickControl(page, 'Add 300 parties');
  await clickControl(page, 'Open Dashboard');

  // 191 monthly filers have a GSTR-3B due on 20 January, and 55 quarterly filers have one later.
  await clickControl(page, /^20 Wed/);
  await clickControl(page, /^Select all 191/);
  await clickControl(page, 'Mark 191 done');
  await expect(page.getByText('191 of 246')).toBeAttached();

  await clickControl(page, 'Undo');
  await expect(page.getByText('0 of 246', { exact: true })).toBeAttached();
});

test('adds a quarterly row after its state is chosen in the preview', async ({ page }) => {
  await previewFile(page, 'Orchid Salon,QRMP');

  await clickControl(page, /quarterly, but no state/);
  await clickControl(page, /^State/);
  await page.getByRole('searchbox').fill('Goa');
  await clickControl(page, /Goa/, 'radio');
  await clickControl(page, 'Save row');
  await clickControl(page, 'Add 1 party');

  await expect(page.getByText('1 party added')).toBeVisible();
});
