import { test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

const SCENARIO_NAMES = [
  'empty',
  'one-party',
  'overdue',
  'all-filed',
  'nothing-due',
  'all-inactive',
  'alerts-off',
  'thousand-parties',
];

for (const scenarioName of SCENARIO_NAMES) {
  test(`Dashboard: ${scenarioName}`, async ({ page }) => {
    await openScenario(page, scenarioName);
    await captureState(page, `dashboard-${scenarioName}`);
  });
}

test('Dashboard: busy due day', async ({ page }) => {
  await openScenario(page, 'practice');
  await clickControl(page, /^Konkan Spice Traders/);
  await captureState(page, 'dashboard-due-day');

  await clickControl(page, 'Search');
  await page.getByRole('searchbox').fill('med');
  await captureState(page, 'dashboard-search');

  await page.getByRole('searchbox').fill('Qutub');
  await captureState(page, 'dashboard-no-match');
});

test('By date: selection', async ({ page }) => {
  await openScenario(page, 'practice', '/?view=date');
  await captureState(page, 'by-date-list');

  await clickControl(page, 'Select');
  await captureState(page, 'by-date-empty-selection');

  await clickControl(page, /^Deccan Auto Parts/, 'checkbox');
  await clickControl(page, /^Indigo Looms/, 'checkbox');
  await clickControl(page, /^Kaveri Medicals/, 'checkbox');
  await captureState(page, 'by-date-selection');

  await clickControl(page, 'More actions');
  await captureState(page, 'by-date-actions');

  await clickControl(page, 'Close sheet');
  await clickControl(page, 'Search');
  await page.getByRole('searchbox').fill('ka');
  await captureState(page, 'by-date-selection-search');

  await clickControl(page, 'Cancel search');
  await clickControl(page, 'Mark 3 done');
  await captureState(page, 'by-date-bulk-result');
});

test('By date: filters', async ({ page }) => {
  await openScenario(page, 'all-filed', '/?view=date');
  await captureState(page, 'by-date-empty');

  await clickControl(page, 'Due in: This month');
  await captureState(page, 'by-date-month-choice');

  await clickControl(page, 'Feb 2027', 'radio');
  await captureState(page, 'by-date-later-month');

  await clickControl(page, 'Progress: Any progress');
  await clickControl(page, 'Waiting', 'radio');
  await captureState(page, 'by-date-no-match');
});

test('By date: overdue', async ({ page }) => {
  await openScenario(page, 'overdue');
  await clickControl(page, /returns overdue or due today$/);
  await captureState(page, 'by-date-overdue');
});

test('By date: prompt', async ({ page }) => {
  await openScenario(page, 'backup-due');
  await clickControl(page, /^24 Sun/);
  await page.getByText('Time for a backup').scrollIntoViewIfNeeded();
  await captureState(page, 'by-date-prompt');
});
