import { test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

test('Extensions: empty', async ({ page }) => {
  await openScenario(page, 'empty', '/extensions');
  await captureState(page, 'extensions-empty');
});

test('Extensions: list, edit, remove', async ({ page }) => {
  await openScenario(page, 'extensions', '/extensions');
  await captureState(page, 'extensions-list');
  await clickControl(page, /GSTR-1 for Apr 2023/);
  await captureState(page, 'extension-edit');
  await clickControl(page, 'Remove extension');
  await captureState(page, 'extension-remove');
});

test('Extensions: new', async ({ page }) => {
  await openScenario(page, 'extensions', '/extension/new');
  await clickControl(page, 'By state', 'radio');
  await clickControl(page, 'Save');
  await captureState(page, 'extension-errors');
  await clickControl(page, 'Period: Choose');
  await captureState(page, 'extension-period-picker');
  await clickControl(page, /^Dec 2026/, 'radio');
  await clickControl(page, 'New due date: Choose');
  await clickControl(page, 'OK');
  await clickControl(page, 'States: Choose');
  await page.getByRole('searchbox').fill('Maha');
  await clickControl(page, 'Maharashtra', 'checkbox');
  await clickControl(page, 'Choose 1 state');
  await captureState(page, 'extension-preview');
});

test('Due date rules', async ({ page }) => {
  await openScenario(page, 'empty', '/due-date-rules');
  await captureState(page, 'due-date-rules');
  await page.getByText('Has a date been extended?').scrollIntoViewIfNeeded();
  await captureState(page, 'due-date-rules-fees');
  await clickControl(page, 'See each state’s date');
  await captureState(page, 'due-date-rules-states');
});
