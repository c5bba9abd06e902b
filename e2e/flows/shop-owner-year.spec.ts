import { expect, test } from '@playwright/test';

import {
  deliverNextNotification,
  installApp,
  listScheduledRequests,
  openNextNotification,
} from '../fake-device';
import { clickControl } from '../preview';

const PARTY_NAME = 'Sharma General Store';

async function completeTask(page, taskName) {
  const checkbox = page.getByRole('checkbox', { name: `Mark ${taskName} of ${PARTY_NAME} done` });
  await checkbox.click();
  await expect(checkbox).toBeHidden();
}

/** Completes both returns for `period` from their early warnings in `dueMonth`. */
async function completeMonthEarly(page, dueMonth, period) {
  await openNextNotification(page, `${dueMonth}-08T09:00`, '1 return due in 3 days: GSTR-1');
  await completeTask(page, `GSTR-1 for ${period}`);
  await openNextNotification(page, `${dueMonth}-17T09:00`, '1 return due in 3 days: GSTR-3B');
  await completeTask(page, `GSTR-3B for ${period}`);
}

test.beforeEach('adds one Regular party on 3 February', async ({ page }) => {
  await installApp(page, '2027-02-03T10:00');
  await clickControl(page, 'Add party');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(PARTY_NAME);
  await clickControl(page, 'Save');
  await expect(page.getByRole('heading', { name: PARTY_NAME })).toBeVisible();
});

test('a shop owner opens the app only from notifications for a year', async ({ page }) => {
  test.slow();

  await test.step('completes each return from its due-day briefing', async () => {
    await openNextNotification(
      page,
      '2027-02-11T09:00',
      `1 return due today: GSTR-1 – ${PARTY_NAME}`,
    );
    await completeTask(page, 'GSTR-1 for Jan 2027');
    await openNextNotification(page, '2027-02-20T09:00', '1 return due today: GSTR-3B');
    await completeTask(page, 'GSTR-3B for Jan 2027');
    await openNextNotification(page, '2027-03-11T09:00', '1 return due today: GSTR-1');
    await completeTask(page, 'GSTR-1 for Feb 2027');
  });

  await test.step('sees the late fee after ignoring the briefing of 20 March', async () => {
    await deliverNextNotification(page, '2027-03-20T09:00', '1 return due today: GSTR-3B');
    await openNextNotification(page, '2027-04-11T09:00', '1 return due today: GSTR-1');
    await expect(page.getByText('File GSTR-3B for Feb first').first()).toBeVisible();

    await clickControl(page, `${PARTY_NAME} GSTR-3B for Feb 2027`);

    // 22 days at ₹50.
    await expect(page.getByText('₹1,100')).toBeVisible();
  });

  await test.step('records the late filing', async () => {
    await clickControl(page, 'Mark done');
    await clickControl(page, 'Set filing date');
    await clickControl(page, 'Today', 'radio');
    await clickControl(page, 'Save');

    await expect(page.getByText('Filed 22 days late')).toBeVisible();
    await clickControl(page, 'Back');
    await completeTask(page, 'GSTR-1 for Mar 2027');
  });

  await test.step('enables the early warning with the overdue follow-up', async () => {
    await clickControl(page, 'Turn both on');

    await openNextNotification(page, '2027-04-17T09:00', '1 return due in 3 days: GSTR-3B');
  });

  await test.step('adds a reminder for the day before the due date', async () => {
    await clickControl(page, `${PARTY_NAME} GSTR-3B for Mar 2027`);
    await clickControl(page, 'Add reminder');
    await clickControl(page, 'Save');

    await expect(page.getByText('Mon, 19 Apr, 10:00 am')).toBeVisible();
  });

  await test.step('completes the return from the snoozed reminder', async () => {
    await openNextNotification(page, '2027-04-19T10:00', 'GSTR-3B for Mar 2027', 'SNOOZE');
    await openNextNotification(page, '2027-04-19T11:00', 'GSTR-3B for Mar 2027', 'COMPLETE_TASK');

    await expect(page.getByRole('button', { name: 'Undo done' })).toBeVisible();
  });

  await test.step('returns to the Dashboard with one Back', async () => {
    await clickControl(page, 'Back');

    await expect(page.getByRole('button', { name: 'Undo done' })).toBeHidden();
  });

  await test.step('completes a return from its overdue follow-up in May', async () => {
    await deliverNextNotification(page, '2027-05-08T09:00', '1 return due in 3 days: GSTR-1');
    await deliverNextNotification(page, '2027-05-11T09:00', '1 return due today: GSTR-1');
    await openNextNotification(page, '2027-05-12T09:00', '1 return overdue by 1 day: GSTR-1');
    await completeTask(page, 'GSTR-1 for Apr 2027');
    await completeTask(page, 'GSTR-3B for Apr 2027');
  });

  await test.step('completes June to January from the early warnings', async () => {
    await completeMonthEarly(page, '2027-06', 'May 2027');
    await completeMonthEarly(page, '2027-07', 'Jun 2027');
    await completeMonthEarly(page, '2027-08', 'Jul 2027');
    await completeMonthEarly(page, '2027-09', 'Aug 2027');
    await completeMonthEarly(page, '2027-10', 'Sep 2027');
    await completeMonthEarly(page, '2027-11', 'Oct 2027');
    await completeMonthEarly(page, '2027-12', 'Nov 2027');
    await completeMonthEarly(page, '2028-01', 'Dec 2027');

    await expect(page.getByText('All done for this month')).toBeVisible();
  });

  await test.step('starts the second year with renewed tasks', async () => {
    await completeMonthEarly(page, '2028-02', 'Jan 2028');
  });
});

test('a shop owner opens no notification until the schedule expires', async ({ page }) => {
  const listBriefings = async () =>
    (await listScheduledRequests(page)).filter(({ kind }) => kind === 'BRIEFING');

  await test.step('has a briefing for each due date of the year', async () => {
    await expect.poll(listBriefings).toHaveLength(24);
  });

  await test.step('renews the briefings from the expiry notification', async () => {
    await page.evaluate(() => window.fakes.clock.setNow('2028-01-20T09:00'));
    await openNextNotification(page, '2028-01-21T09:00', 'Opening the app sets the next ones');

    // Two due dates a month, from February to December 2028.
    await expect.poll(listBriefings).toHaveLength(22);
  });

  await test.step('completes the overdue returns in one selection', async () => {
    await expect(page.getByRole('button', { name: '24 returns overdue' })).toBeVisible();
    await clickControl(page, 'Select');
    await clickControl(page, 'Select all overdue returns');
    await clickControl(page, 'Mark 24 done');

    await expect(page.getByText('Nothing left to file')).toBeVisible();
  });
});
