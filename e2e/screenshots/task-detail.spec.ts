import { expect, test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

/** In the `practice` scenario, the overdue GSTR-1 of Konkan Spice Traders. */
const OVERDUE_TASK_PATH = '/task/17';

/** Task ids follow the order in which a scenario inserts tasks. `expectedText` verifies each id. */
const TASK_STATES = [
  ['overdue', 'practice', 17, 'Holding up GSTR-3B, due today'],
  ['blocked', 'practice', 18, 'File GSTR-1 for Dec first'],
  ['pruned', 'task-states', 1, 'Auto-prune erased the details'],
  ['filed-late', 'task-states', 4, 'Filed 4 days late'],
  ['done', 'task-states', 5, 'Marked done'],
  ['due-today', 'task-states', 6, 'Due today'],
  ['pending', 'task-states', 7, 'Pending'],
  ['not-applicable', 'task-states', 25, 'Closed without filing'],
  ['interest-only', 'task-states', 26, 'PMT-06 has no late fee on the portal.'],
  ['overdue-iff', 'task-states', 27, 'IFF cannot be filed late'],
  ['extended', 'task-states', 30, 'Extended from 22 Jan'],
  ['edited-date', 'task-states', 32, 'Changed from 25 Feb'],
  ['fee-range', 'task-states', 50, 'E-way bills may be blocked'],
  ['deleted', 'empty', 1, 'This return was removed'],
];

for (const [stateName, scenarioName, taskId, expectedText] of TASK_STATES) {
  test(`Task detail: ${stateName}`, async ({ page }) => {
    await openScenario(page, scenarioName, `/task/${taskId}`);
    await expect(
      page.getByText(expectedText, { exact: true }).filter({ visible: true }),
    ).toBeVisible();
    await captureState(page, `task-${stateName}`);
  });
}

test('Task detail: menu', async ({ page }) => {
  await openScenario(page, 'practice', OVERDUE_TASK_PATH);
  await clickControl(page, 'More actions');
  await captureState(page, 'task-menu');
});

test('Task detail: scope of a later date', async ({ page }) => {
  await openScenario(page, 'practice', OVERDUE_TASK_PATH);
  await clickControl(page, 'Change due date');
  await page.getByLabel('YYYY-MM-DD').fill('2027-01-25');
  await clickControl(page, 'OK');
  await captureState(page, 'task-date-scope');
});

test('Filing details', async ({ page }) => {
  await openScenario(page, 'task-states', '/task/4/filing');
  await captureState(page, 'filing-details');
});

test('Party profile with penalties', async ({ page }) => {
  await openScenario(page, 'task-states', '/task/50');
  await clickControl(page, /^Omkar Plastics/);
  await captureState(page, 'party-penalties');
});
