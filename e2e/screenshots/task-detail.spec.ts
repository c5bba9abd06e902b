import { test } from '@playwright/test';

import { openTask } from '../open-task';
import { captureState, clickControl, openScenario } from '../preview';

const TASK_STATES = [
  ['overdue', 'practice', 'Konkan Spice Traders', 'GSTR1 2026-12'],
  ['blocked', 'practice', 'Konkan Spice Traders', 'GSTR3B 2026-12'],
  ['pruned', 'task-states', 'Deccan Auto Parts', 'GSTR1 2026-10'],
  ['filed-late', 'task-states', 'Deccan Auto Parts', 'GSTR3B 2026-11'],
  ['done', 'task-states', 'Deccan Auto Parts', 'GSTR1 2026-12'],
  ['due-today', 'task-states', 'Deccan Auto Parts', 'GSTR3B 2026-12'],
  ['pending', 'task-states', 'Deccan Auto Parts', 'GSTR1 2027-01'],
  ['not-applicable', 'task-states', 'Pearl Opticals', 'IFF 2026-10'],
  ['interest-only', 'task-states', 'Pearl Opticals', 'PMT06 2026-10'],
  ['overdue-iff', 'task-states', 'Pearl Opticals', 'IFF 2026-11'],
  ['extended', 'task-states', 'Pearl Opticals', 'GSTR3B 2026-Q3'],
  ['edited-date', 'task-states', 'Pearl Opticals', 'PMT06 2027-01'],
  ['fee-range', 'task-states', 'Omkar Plastics', 'GSTR3B 2026-10'],
];

function openOverdueTask(page) {
  return openTask(page, 'practice', 'Konkan Spice Traders', 'GSTR1 2026-12');
}

for (const [stateName, scenarioName, partyName, returnKey] of TASK_STATES) {
  test(`Task detail: ${stateName}`, async ({ page }) => {
    await openTask(page, scenarioName, partyName, returnKey);
    await captureState(page, `task-${stateName}`);
  });
}

test('Task detail: deleted', async ({ page }) => {
  await openScenario(page, 'empty', '/task/1');
  await captureState(page, 'task-deleted');
});

test('Task detail: menu', async ({ page }) => {
  await openOverdueTask(page);
  await clickControl(page, 'More actions');
  await captureState(page, 'task-menu');
});

test('Task detail: toast after Mark done', async ({ page }) => {
  await openOverdueTask(page);
  await clickControl(page, 'Mark done');
  await captureState(page, 'task-completion-toast');
});

test('Task detail: scope of a later date', async ({ page }) => {
  await openOverdueTask(page);
  await clickControl(page, 'Change due date');
  await page.getByLabel('YYYY-MM-DD').fill('2027-01-25');
  await clickControl(page, 'OK');
  await captureState(page, 'task-date-scope');
});

test('Filing details', async ({ page }) => {
  await openTask(page, 'task-states', 'Deccan Auto Parts', 'GSTR3B 2026-11');
  await clickControl(page, 'Edit filing details');
  await captureState(page, 'filing-details');
});

test('Party profile with penalties', async ({ page }) => {
  await openTask(page, 'task-states', 'Omkar Plastics', 'GSTR3B 2026-10');
  await clickControl(page, /^Omkar Plastics/);
  await captureState(page, 'party-penalties');
});
