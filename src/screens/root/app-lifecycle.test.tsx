import { act, screen } from '@testing-library/react-native';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import {
  addReminder,
  addTaskReminder,
  deliverUntil,
  getFireTimes,
  listPendingRequests,
} from '../../../test/notification-factories';
import { flushUpdates, pressControl, renderApp, resumeApp } from '../../../test/render-app';
import { getNotificationPlan } from '../../services/notifications/notification-plan';
import { deleteReminder } from '../../services/reminders';

let context;
let party;
let task;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  context.notificationSettings.platform = 'android';
  party = addParty(context);
  task = findTask(context, party, 'GSTR1 2027-04');
});

/** Moves the clock to the first planned request of `kind` and returns that request. */
function advanceToRequest(kind) {
  const request = getNotificationPlan(context).find((candidate) => candidate.kind === kind);
  context.clock.setNow(request.fireAt);
  return request;
}

async function sendResponse(request, action) {
  await act(() => context.notificationScheduler.sendResponse(request, action));
  await flushUpdates();
}

describe('resume', () => {
  it('restores alarms that the system removed', async () => {
    await renderApp(context, '/reminders');
    context.notificationScheduler.removeAlarms();

    await resumeApp();

    expect(deliverUntil(context, '2028-05-01', 'BRIEFING')).toHaveLength(24);
  });

  it('schedules the briefings after a permission granted in system settings', async () => {
    context.notificationSettings.permission = 'DENIED';
    await renderApp(context, '/reminders');
    context.notificationSettings.permission = 'GRANTED';

    await resumeApp();

    expect(deliverUntil(context, '2028-05-01', 'BRIEFING')).toHaveLength(24);
  });

  it('updates the current date when maintenance fails', async () => {
    addReminder(context, '2027-06-01T18:00');
    await renderApp(context, '/reminders');
    context.sqlite.failWrites();
    context.clock.setNow('2027-06-01T08:00');

    await resumeApp();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('notification response', () => {
  it.each(['/reminders', '/notification-diagnostics'])(
    'opens the due tasks for a briefing from %s',
    async (initialUrl) => {
      await renderApp(context, initialUrl);

      await sendResponse(advanceToRequest('BRIEFING'));

      expect(screen.getByRole('radio', { name: 'By date' })).toBeChecked();
    },
  );

  it('confirms the rescheduling for the expiry notice', async () => {
    context.notificationScheduler.sendResponse(advanceToRequest('SCHEDULE_EXPIRY'));

    await renderApp(context);

    expect(screen.getByText('Alerts refreshed: 0 due today')).toBeOnTheScreen();
  });

  it('opens the task of a reminder exactly once on a cold start', async () => {
    addTaskReminder(context, '2027-05-10T10:00', task);
    context.notificationScheduler.sendResponse(advanceToRequest('REMINDER'));

    await renderApp(context);
    await resumeApp();

    expect(screen.getByRole('heading', { name: 'GSTR-1' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('does not open a second copy of the visible task', async () => {
    addTaskReminder(context, '2027-05-10T10:00', task);
    const request = advanceToRequest('REMINDER');
    await renderApp(context);
    await sendResponse(request);

    await sendResponse(request);

    await pressControl('Back');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('opens a reminder over the form of another reminder', async () => {
    const otherReminder = addReminder(context, '2027-05-12T10:00', { title: 'Send fee notes' });
    addReminder(context, '2027-05-10T10:00', { title: 'Collect bills' });
    await renderApp(context, `/reminder/${otherReminder.id}`);

    await sendResponse(advanceToRequest('REMINDER'));

    expect(screen.getByDisplayValue('Collect bills')).toBeOnTheScreen();
  });

  it('opens the party of a reminder without a task', async () => {
    addReminder(context, '2027-05-10T10:00', { partyId: party.id });
    await renderApp(context, '/reminders');

    await sendResponse(advanceToRequest('REMINDER'));

    expect(screen.getByRole('heading', { name: 'Ajanta Hardware' })).toBeOnTheScreen();
  });

  it('opens a reminder that has no party', async () => {
    addReminder(context, '2027-05-10T10:00');
    await renderApp(context, '/reminders');

    await sendResponse(advanceToRequest('REMINDER'));

    expect(screen.getByDisplayValue('Collect bills')).toBeOnTheScreen();
  });

  it('schedules the reminder one hour later on SNOOZE', async () => {
    addReminder(context, '2027-05-10T10:00');
    context.notificationScheduler.sendResponse(advanceToRequest('REMINDER'), 'SNOOZE');

    await renderApp(context, '/reminders');

    expect(getFireTimes(await listPendingRequests(context, 'REMINDER'))).toEqual([
      '2027-05-10T11:00',
    ]);
  });

  it('completes the task on COMPLETE_TASK', async () => {
    addTaskReminder(context, '2027-05-10T10:00', task);
    context.notificationScheduler.sendResponse(advanceToRequest('REMINDER'), 'COMPLETE_TASK');

    await renderApp(context);

    expect(screen.getByRole('button', { name: 'Undo done' })).toBeOnTheScreen();
  });

  it('ignores COMPLETE_TASK for a deleted reminder', async () => {
    const reminder = addTaskReminder(context, '2027-05-10T10:00', task);
    const request = advanceToRequest('REMINDER');
    deleteReminder(context, reminder.id);
    await renderApp(context, '/reminders');

    await sendResponse(request, 'COMPLETE_TASK');

    expect(findTask(context, party, 'GSTR1 2027-04').status).toBe('PENDING');
  });
});
