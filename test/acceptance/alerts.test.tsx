import { screen } from '@testing-library/react-native';

import { listPartyTasks } from '../../src/services/parties/read-party';
import { listReminders } from '../../src/services/reminders';
import { addParty, createTestContext, findTask } from '../factories';
import {
  addTaskReminder,
  deliverUntil,
  getBodies,
  listPendingRequests,
} from '../notification-factories';
import { enterText, pickTime, pressControl, renderApp } from '../render-app';

async function createReminder(time) {
  await pressControl('New reminder');
  await enterText('Title', 'Collect bills');
  await pressControl(/^Time/);
  await pickTime(time);
  await pressControl('Save');
}

it('check 6: one notification at 9:00 lists both tasks due that day', async () => {
  const context = await createTestContext('2027-05-10T15:00');
  addParty(context, { name: 'Kaveri Medicals' });
  addParty(context, { name: 'Deccan Auto Parts' });

  await renderApp(context);

  expect(deliverUntil(context, '2027-05-11T08:59', 'BRIEFING')).toEqual([]);
  expect(getBodies(deliverUntil(context, '2027-05-11T09:00', 'BRIEFING'))).toEqual([
    '2 returns due today: GSTR-1 – Deccan Auto Parts, GSTR-1 – Kaveri Medicals',
  ]);
});

it('check 8: a reminder for 2 minutes ahead fires at that time', async () => {
  const context = await createTestContext('2027-05-05T10:00');
  await renderApp(context, '/reminders');

  await createReminder('10:02');

  expect(deliverUntil(context, '2027-05-05T10:01', 'REMINDER')).toEqual([]);
  expect(deliverUntil(context, '2027-05-05T10:02', 'REMINDER')).toMatchObject([
    { title: 'Collect bills' },
  ]);
});

it('check 8: a reminder for a past time is rejected', async () => {
  const context = await createTestContext('2027-05-05T10:00');
  await renderApp(context, '/reminders');

  await createReminder('09:58');

  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  expect(listReminders(context)).toEqual([]);
});

it('check 11: deleting a party removes everything that belongs to it', async () => {
  const context = await createTestContext('2027-05-05T10:00');
  const party = addParty(context);
  addTaskReminder(context, '2027-05-10T10:00', findTask(context, party, 'GSTR1 2027-04'));
  await renderApp(context, `/party/${party.id}`);
  expect(await listPendingRequests(context, 'REMINDER')).toHaveLength(1);

  await pressControl('More actions');
  await pressControl(/Delete party/);
  await pressControl('Delete');

  expect(listPartyTasks(context, party.id)).toEqual([]);
  expect(listReminders(context)).toEqual([]);
  expect(await context.notificationScheduler.listRequests()).toEqual([]);
});
