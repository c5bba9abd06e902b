import { expect, test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

/** Sends touch events, because a browser ends a mouse drag with a click. */
async function swipeLeft(page, locator) {
  const { x, y } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: x + 200, y }]);
  for (const offset of [170, 140, 110, 80, 50])
    await sendTouch('touchMove', [{ x: x + offset, y }]);
  await sendTouch('touchEnd', []);
}

test('onboarding', async ({ page }) => {
  await openScenario(page, 'fresh-install');
  await captureState(page, 'onboarding-explanation');
  await clickControl(page, 'Allow notifications');
  await captureState(page, 'onboarding-exact-timing');
  await clickControl(page, 'Turn on exact timing');
  await clickControl(page, 'Reminders', 'tab');
  await captureState(page, 'reminders-empty');
});

test('notification diagnostics', async ({ page }) => {
  await openScenario(page, 'inexact-alarms', '/notification-diagnostics');
  await captureState(page, 'alert-check-inexact');
  await clickControl(page, /^Exact timing/);
  await captureState(page, 'alert-check-allowed');
  await page.evaluate(() => window.fakes.notificationSettings.blockedChannels.push('REMINDERS'));
  await clickControl(page, 'Send a test alert');
  await captureState(page, 'alert-check-blocked-channel');
});

test('notification diagnostics without permission', async ({ page }) => {
  await openScenario(page, 'alerts-off', '/notification-diagnostics');
  await captureState(page, 'alert-check-denied');
});

test('reminders without permission', async ({ page }) => {
  await openScenario(page, 'alerts-off', '/reminders');
  await captureState(page, 'reminders-alerts-off');
});

test('reminder list', async ({ page }) => {
  await openScenario(page, 'practice', '/reminders');
  await captureState(page, 'reminders-list');
  await swipeLeft(page, page.getByText('Chase bank statements'));
  await captureState(page, 'reminders-swipe');
  await clickControl(page, 'Delete Chase bank statements');
  await expect(page.getByText('Reminder deleted')).toBeVisible();
});

test('reminder form', async ({ page }) => {
  await openScenario(page, 'practice', '/reminder/new');
  await captureState(page, 'reminder-form-new');
  await clickControl(page, /^Time/);
  await page.getByLabel('HH:mm').fill('08:00');
  await clickControl(page, 'OK');
  await clickControl(page, 'Save');
  await captureState(page, 'reminder-form-errors');
  await clickControl(page, /^Return/);
  await captureState(page, 'reminder-form-party-picker');
  await clickControl(page, /^Deccan Auto Parts/, 'radio');
  await captureState(page, 'reminder-form-task-picker');
});

test('prefilled reminder form', async ({ page }) => {
  await openScenario(page, 'paused-reminder', '/reminder/new?taskId=2');
  await clickControl(page, 'Monthly', 'radio');
  await captureState(page, 'reminder-form-prefilled');
});

test('paused reminder', async ({ page }) => {
  await openScenario(page, 'paused-reminder', '/reminders');
  await captureState(page, 'reminders-paused');
  await clickControl(page, /Paused/);
  await captureState(page, 'reminder-form-paused');
});

test('deleted reminder', async ({ page }) => {
  await openScenario(page, 'empty', '/reminder/deleted');
  await captureState(page, 'reminder-not-found');
});

test('alert offer', async ({ page }) => {
  await openScenario(page, 'fresh-install');
  await clickControl(page, 'Allow notifications');
  await page.getByText('Turn on exact timing').waitFor();
  await clickControl(page, 'Not now');
  await clickControl(page, 'Add party');
  await page.getByLabel('Name', { exact: true }).fill('Malabar Tiles');
  await clickControl(page, 'Save');
  await clickControl(page, 'Back');
  await captureState(page, 'alert-offer');
  await clickControl(page, 'Turn both on');
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, /^Early warning/);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState(page, 'settings-early-warning');
});

test('renewal progress', async ({ page }) => {
  await openScenario(page, 'thousand-parties');
  await page.getByRole('radio', { name: 'By party' }).waitFor();
  await page.evaluate(() => {
    // Renewal starts after a paint, so the dialog stays open while no animation frame runs.
    window.requestAnimationFrame = () => 0;
    window.fakes.clock.setNow('2027-02-01T08:00');
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'renewal-progress');
});
