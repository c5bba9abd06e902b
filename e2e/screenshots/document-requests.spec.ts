import { expect, test } from '@playwright/test';

import { openTask } from '../open-task';
import { captureState, clickControl, openScenario } from '../preview';

test('Ask for bills', async ({ page }) => {
  await openTask(page, 'practice', 'Konkan Spice Traders', 'GSTR1 2026-12');
  await clickControl(page, 'Ask for bills');
  await captureState(page, 'document-request');
  await clickControl(page, 'Hindi', 'radio');
  await captureState(page, 'document-request-hindi');
});

test('Ask for bills without a mobile number', async ({ page }) => {
  await openTask(page, 'task-states', 'Omkar Plastics', 'GSTR3B 2026-10');
  await clickControl(page, 'Ask for bills');
  await captureState(page, 'document-request-no-number');
});

test('Ask for bills from a selection', async ({ page }) => {
  await openScenario(page, 'practice', '/?view=date');
  await clickControl(page, 'Select');
  await clickControl(page, /^Select all 5/);
  await clickControl(page, 'Message');
  await clickControl(page, 'Open in WhatsApp');
  await expect(page.getByText('Party 2 of 5')).toBeVisible();
  await captureState(page, 'document-request-selection');
});

test('Message template', async ({ page }) => {
  await openScenario(page, 'empty', '/message-template');
  await captureState(page, 'message-template');
  await page.getByLabel('Message', { exact: true }).fill('Hello {name}, please send:\n{returns}');
  await captureState(page, 'message-template-warning');
});
