import { expect, test } from '@playwright/test';

import { generateSampleSheet } from '../../dev/sample-data/sample-sheet';
import { buildWorkbook } from '../../test/workbooks';
import { exportBackupFile } from '../backup-files';
import {
  deliverNextNotification,
  installApp,
  openNextNotification,
  resumeApp,
} from '../fake-device';
import { chooseFile, clickControl } from '../preview';

function getSiren(page) {
  return page.getByRole('button', { name: /overdue or due today$/ });
}

/** Excludes the other tabs, which stay mounted and would otherwise match by role. */
function getActiveElements(page) {
  return page.locator(':not([inert] *)');
}

async function openParty(page, gstin) {
  await clickControl(page, 'Parties', 'tab');
  await page.getByRole('searchbox').fill(gstin);
  await page.getByRole('button', { name: gstin }).and(getActiveElements(page)).click();
}

async function completeOverdueTasks(page, taskCount) {
  await getSiren(page).click();
  await clickControl(page, 'Select');
  await clickControl(page, 'Select all overdue returns');
  await clickControl(page, `Mark ${taskCount} done`);
  await expect(getSiren(page)).toHaveAccessibleName('Nothing is overdue or due today');
}

/** Opens the briefing of `dueDate`, which must be the next notification, and completes its tasks. */
async function completeDueDate(page, dueDate, taskCount, returnName) {
  await openNextNotification(
    page,
    `${dueDate}T09:00`,
    `${taskCount} returns due today: ${returnName}`,
  );
  await expect(getSiren(page)).toHaveAccessibleName(`${taskCount} returns overdue or due today`);
  await clickControl(page, new RegExp(`^Select all ${taskCount}: ${returnName}`));
  await clickControl(page, `Mark ${taskCount} done`);
  await expect(getSiren(page)).toHaveAccessibleName('Nothing is overdue or due today');
}

/** Uses the party counts that apply after the scheme changes. */
async function completeFirstMonthOfQuarter(page, month) {
  await completeDueDate(page, `${month}-11`, 190, 'GSTR-1');
  await completeDueDate(page, `${month}-13`, 56, 'GSTR-1');
  await completeDueDate(page, `${month}-18`, 54, 'CMP-08');
  await completeDueDate(page, `${month}-20`, 190, 'GSTR-3B');
  await completeDueDate(page, `${month}-22`, 41, 'GSTR-3B');
  await completeDueDate(page, `${month}-24`, 15, 'GSTR-3B');
}

/** Uses the party counts that apply after the scheme changes. */
async function completeLaterMonthOfQuarter(page, month) {
  await completeDueDate(page, `${month}-11`, 190, 'GSTR-1');
  await completeDueDate(page, `${month}-20`, 190, 'GSTR-3B');
  await completeDueDate(page, `${month}-25`, 56, 'PMT-06');
}

// The sheet has 191 monthly filers, 54 Composition dealers and 55 quarterly filers. The quarterly
// GSTR-3B is due on the 22nd for 40 of them and on the 24th for 15.
test('a practitioner tracks 300 parties from February to January', async ({ page }) => {
  test.slow();

  await test.step('imports the parties on 3 February', async () => {
    const workbook = await buildWorkbook({ Clients: generateSampleSheet(300) });
    await installApp(page, '2027-02-03T10:00');

    await clickControl(page, 'Import from Excel');
    await chooseFile(page, /^Choose a file/, 'clients.xlsx', workbook);
    await clickControl(page, 'Add 300 parties');
    await clickControl(page, 'Open Dashboard');
    await clickControl(page, /^Dismiss: Want an early warning/);

    // 191 GSTR-1, 191 GSTR-3B and 55 PMT-06.
    await expect(page.getByText('0 of 437')).toBeVisible();
  });

  await test.step('enters the backlog of one party', async () => {
    await openParty(page, '29AABFS0001K1ZJ');
    await clickControl(page, /^Earlier returns still unfiled/);
    await clickControl(page, /^GSTR-3B for Nov 2026/, 'checkbox');
    await clickControl(page, /^GSTR-3B for Dec 2026/, 'checkbox');
    await clickControl(page, 'Add 2 returns');

    // 45 and 14 days at ₹50. The lowest turnover band limits the first fee to ₹2,000.
    await expect(page.getByText('₹2,700 to ₹2,950 in late fees')).toBeVisible();
    await expect(page.getByText('E-way bills may be blocked')).toBeVisible();
    await clickControl(page, 'Back');
  });

  await test.step('requests documents from two parties', async () => {
    await clickControl(page, 'Dashboard', 'tab');
    await clickControl(page, /^11 Thu/);
    await clickControl(page, /^Select all 191: GSTR-1/);
    await clickControl(page, 'Message');
    await clickControl(page, 'Open in WhatsApp');
    await expect(page.getByText('Party 2 of 191')).toBeVisible();
    await clickControl(page, 'Open in WhatsApp');
    await expect(page.getByText('Party 3 of 191')).toBeVisible();
    await clickControl(page, 'Close sheet');
    await clickControl(page, 'Close');

    expect(await page.evaluate(() => window.fakes.linkOpener.openedUrls)).toEqual([
      expect.stringContaining('phone=919876500080&text=Dear%20Ajanta%20Ceramics%2C'),
      expect.stringContaining('phone=919876500280&text=Dear%20Ajanta%20Ceramics%20Unit%202%2C'),
    ]);
  });

  await test.step('filters by the Waiting status', async () => {
    await clickControl(page, /^Progress/);
    await clickControl(page, 'Waiting', 'radio');

    await expect(page.getByRole('button', { name: 'Select all 2: GSTR-1' })).toBeVisible();
  });

  await test.step('completes 11 February except for the party with the backlog', async () => {
    await openNextNotification(page, '2027-02-11T09:00', '191 returns due today: GSTR-1');
    await expect(getSiren(page)).toHaveAccessibleName('193 returns overdue or due today');

    await clickControl(page, /^Select all 191: GSTR-1/);
    await clickControl(page, 'Search');
    await page.getByRole('searchbox').and(getActiveElements(page)).fill('29AABFS0001K1ZJ');
    const selectedRows = page.getByRole('checkbox', { checked: true });
    await expect(selectedRows).toHaveCount(1);
    await selectedRows.click();
    await clickControl(page, 'Mark 190 done');
    await clickControl(page, 'Cancel search');

    await expect(getSiren(page)).toHaveAccessibleName('3 returns overdue or due today');
  });

  await test.step('completes the backlog on 15 February', async () => {
    await resumeApp(page, '2027-02-15T10:00');
    await expect(page.getByRole('button', { name: '11 Thu, GSTR-1, 1 overdue' })).toBeVisible();

    await completeOverdueTasks(page, 3);
  });

  await test.step('completes each due date through March', async () => {
    await completeDueDate(page, '2027-02-20', 191, 'GSTR-3B');
    await completeDueDate(page, '2027-02-25', 55, 'PMT-06');
    await completeDueDate(page, '2027-03-11', 191, 'GSTR-1');
    await completeDueDate(page, '2027-03-20', 191, 'GSTR-3B');
    await completeDueDate(page, '2027-03-25', 55, 'PMT-06');
  });

  await test.step('changes a monthly filer to Composition from April', async () => {
    await resumeApp(page, '2027-04-02T10:00');
    await openParty(page, '27AABFS0000K1ZO');
    await clickControl(page, 'Edit');
    await clickControl(page, 'Composition', 'radio');
    await clickControl(page, 'Save');

    // The two returns for March remain. Three CMP-08 replace those for April to February.
    await expect(page.getByText('2 pending returns stay')).toBeVisible();
    await expect(page.getByText('22 returns are removed')).toBeVisible();
    await clickControl(page, 'Change type');
    await expect(page.getByRole('button', { name: 'Show 3 later returns' })).toBeVisible();
    await clickControl(page, 'Back');
  });

  await test.step('changes a Composition dealer to quarterly filing from April', async () => {
    await openParty(page, '33AABFS0004K1ZR');
    await clickControl(page, 'Edit');
    await clickControl(page, 'Regular', 'radio');
    await clickControl(page, /^Files quarterly/, 'switch');
    await clickControl(page, 'Save');

    // The CMP-08 for January–March remains. 8 PMT-06, 3 GSTR-1 and 3 GSTR-3B are added.
    await expect(page.getByText('1 pending return stays')).toBeVisible();
    await clickControl(page, 'Change type');
    await expect(page.getByRole('button', { name: 'Show 14 later returns' })).toBeVisible();
    await clickControl(page, 'Back');
  });

  await test.step('enables GSTR-4 from the Dashboard prompt', async () => {
    await clickControl(page, 'Dashboard', 'tab');
    await clickControl(page, 'Turn on for all');

    // The 54 current Composition dealers and the former one, who owes it for FY 2026-27.
    await expect(page.getByText('GSTR-4 is on for 55 parties')).toBeVisible();
  });

  await test.step('completes the April due dates before the 20th', async () => {
    await completeDueDate(page, '2027-04-11', 191, 'GSTR-1');
    await completeDueDate(page, '2027-04-13', 55, 'GSTR-1');
    await completeDueDate(page, '2027-04-18', 54, 'CMP-08');
  });

  await test.step('records an extension one day after the statutory date', async () => {
    await deliverNextNotification(page, '2027-04-20T09:00', '191 returns due today: GSTR-3B');
    await resumeApp(page, '2027-04-21T10:00');
    await clickControl(page, '191 returns overdue or due today');

    await clickControl(page, /^Ajanta Foods/);
    await clickControl(page, 'Change due date');
    await page.getByLabel('YYYY-MM-DD').fill('2027-04-23');
    await clickControl(page, 'OK');
    await clickControl(page, /^Everyone it applies to/);
    await expect(page.getByText('191 returns get this date')).toBeVisible();
    await clickControl(page, 'Save');
    await expect(page.getByText('Extended from 20 Apr')).toBeVisible();
    await clickControl(page, 'Back');

    await expect(getSiren(page)).toHaveAccessibleName('Nothing is overdue or due today');
  });

  await test.step('completes April with a briefing on the extended date', async () => {
    await completeDueDate(page, '2027-04-22', 40, 'GSTR-3B');
    await completeDueDate(page, '2027-04-23', 191, 'GSTR-3B');
    await completeDueDate(page, '2027-04-24', 15, 'GSTR-3B');
  });

  // The scheme changes leave 190 monthly filers and 56 quarterly filers.
  await test.step('does not open the app from 10 May to 1 June', async () => {
    await resumeApp(page, '2027-05-10T10:00');
    await deliverNextNotification(page, '2027-05-11T09:00', '190 returns due today: GSTR-1');
    await deliverNextNotification(page, '2027-05-20T09:00', '190 returns due today: GSTR-3B');
    await deliverNextNotification(page, '2027-05-25T09:00', '56 returns due today: PMT-06');
    await resumeApp(page, '2027-06-01T10:00');

    await expect(getSiren(page)).toHaveAccessibleName('436 returns overdue or due today');
  });

  await test.step('completes the overdue returns', async () => {
    await completeOverdueTasks(page, 436);
  });

  await test.step('imports a backup on a new device', async () => {
    // The Dashboard's backup prompt has the same button as Settings.
    const backupFile = await exportBackupFile(page);

    await installApp(page, '2027-06-02T10:00');
    await chooseFile(page, 'Import backup', backupFile.name, backupFile.content);
    // The backlog of 2, then 437 in February, 437 in March, 546 in April and 436 in May.
    await expect(page.getByLabel('Filed returns: 0 now, 1,858 after')).toBeVisible();
    await clickControl(page, 'Import');

    await expect(page.getByText('0 of 490')).toBeVisible();
  });

  await test.step('completes June on the new device', async () => {
    await completeLaterMonthOfQuarter(page, '2027-06');
    await completeDueDate(page, '2027-06-30', 54, 'GSTR-4');
  });

  await test.step('completes July to January', async () => {
    await completeFirstMonthOfQuarter(page, '2027-07');
    await completeLaterMonthOfQuarter(page, '2027-08');
    await completeLaterMonthOfQuarter(page, '2027-09');
    await completeFirstMonthOfQuarter(page, '2027-10');
    await completeLaterMonthOfQuarter(page, '2027-11');
    await completeLaterMonthOfQuarter(page, '2027-12');
    await completeFirstMonthOfQuarter(page, '2028-01');
  });

  await test.step('starts the second year with renewed tasks', async () => {
    await openNextNotification(page, '2028-02-11T09:00', '190 returns due today: GSTR-1');

    await expect(page.getByText('0 of 436')).toBeAttached();
  });
});
