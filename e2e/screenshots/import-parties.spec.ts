import { expect, test } from '@playwright/test';

import { generateSampleSheet } from '../../dev/sample-data/sample-sheet';
import { buildWorkbook } from '../../test/workbooks';
import { captureState, chooseFile, clickControl, openScenario } from '../preview';

const IRREGULAR_ROWS = [
  ['301', 'Lotus Printers', '27AALFL7302D1Z', 'Regular', 'Monthly'],
  ['302', 'Narmada Pipes', '38AAACU5552C1ZG', '', ''],
  ['303', 'Orchid Salon', '', 'Regular', 'Quarterly'],
  ['304', 'Sagar Dairy', '27ABCDE1234F1Z5', 'Regular', 'Monthly'],
  ['305', 'AJANTA HARDWARE', '', 'Regular', 'Monthly'],
  ['306', 'Counter Sales', '', 'Unregistered', ''],
];

async function importFile(page, fileName, content) {
  await openScenario(page, 'empty', '/import-parties');
  await chooseFile(page, /Choose a file/, fileName, content);
}

test('workbook', async ({ page }) => {
  const workbook = await buildWorkbook({
    Clients: [...generateSampleSheet(300), ...IRREGULAR_ROWS],
  });
  await importFile(page, 'GST clients 2026.xlsx', workbook);
  await expect(page.getByText('Check these')).toBeVisible();
  await captureState(page, 'import-preview');

  await clickControl(page, /Lotus Printers/);
  await captureState(page, 'import-fix-row');
  await clickControl(page, 'Cancel');

  await clickControl(page, /Skipped/, 'radio');
  await captureState(page, 'import-skipped');

  await clickControl(page, 'Columns');
  await captureState(page, 'import-columns');
  await clickControl(page, /^Notes/);
  await captureState(page, 'import-column-choice');
  await clickControl(page, 'Close sheet');
  await clickControl(page, 'Back');

  await clickControl(page, 'Add 301 parties');
  await expect(page.getByText('301 parties added')).toBeVisible();
  await captureState(page, 'import-result');
});

test('pasted rows', async ({ page }) => {
  await openScenario(page, 'empty', '/import-parties');
  await captureState(page, 'import-source');

  await clickControl(page, /Paste rows/);
  await page
    .getByLabel('Rows')
    .fill(
      'Name, Type, Mobile\nKaveri Medicals, Regular\nश्री गणेश किराना, Composition\nNarmada Pipes, , 98220 1234',
    );
  await captureState(page, 'import-paste');

  await clickControl(page, 'Show preview');
  await expect(page.getByText('Check these')).toBeVisible();
  await captureState(page, 'import-options');

  await clickControl(page, /Narmada Pipes/);
  await captureState(page, 'import-fix-dealer-type');
});

test('no name column', async ({ page }) => {
  await importFile(page, 'clients.csv', '38AAACU5552C1ZG,Ravi Shah,Regular');
  await expect(page.getByText('Which column has the names?')).toBeVisible();
  await captureState(page, 'import-no-name-column');
});

test('unreadable file', async ({ page }) => {
  await importFile(page, 'clients.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByText('Could not read the list')).toBeVisible();
  await captureState(page, 'import-unreadable');
});

test('progress', async ({ page }) => {
  await openScenario(page, 'empty', '/import-parties');
  await page.evaluate(() => {
    const pendingFile = {
      name: 'clients.xlsx',
      byteCount: 1,
      readBytes: () => new Promise(() => {}),
    };
    window.fakes.fileStore.pickFile = async () => pendingFile;
  });
  await clickControl(page, /Choose a file/);
  await expect(page.getByRole('dialog', { name: 'Reading the list' })).toBeVisible();
  await captureState(page, 'import-progress');
});
