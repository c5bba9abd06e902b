import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { addReminder, listPendingRequests } from '../../../test/notification-factories';
import {
  advanceTimers,
  enterText,
  flushUpdates,
  pickDate,
  pickTime,
  pressControl,
  renderApp,
} from '../../../test/render-app';
import { listReminders } from '../../services/reminders';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

describe('reminder list', () => {
  beforeEach(() => {
    addReminder(context, '2027-05-05T10:01');
  });

  it('cancels the notification of a reminder that is switched off', async () => {
    await renderApp(context, '/reminders');

    await pressControl('Collect bills', 'switch');

    expect(await listPendingRequests(context, 'REMINDER')).toEqual([]);
  });

  it('restores a deleted reminder on Undo', async () => {
    await renderApp(context, '/reminders');
    await fireEvent(screen.getByRole('button', { name: /10:01/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushUpdates();
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Collect bills')).toBeOnTheScreen();
  });

  it('moves a reminder to Past when its time passes', async () => {
    context.clock.setNow('2027-05-05T10:00:58');
    await renderApp(context, '/reminders');

    context.clock.setNow('2027-05-05T10:01:01');
    await advanceTimers(3000);
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
  });

  it('shows a warning icon without the permission', async () => {
    context.notificationSettings.permission = 'DENIED';

    await renderApp(context, '/reminders');

    expect(screen.getByLabelText('Will not ring: alerts are off')).toBeOnTheScreen();
  });

  it('mounts at most 60 of 300 rows', async () => {
    range(299).forEach(() => addReminder(context, '2027-05-06T10:00'));

    await renderApp(context, '/reminders');

    expect(screen.getAllByText('Collect bills').length).toBeLessThanOrEqual(60);
  });
});

describe('reminder form', () => {
  it('stores 25 October picked at 02:00 IST as 25 October', async () => {
    context.clock.setNow('2027-10-20T02:00');
    await renderApp(context, '/reminder/new');
    await enterText('Title', 'Collect bills');

    await pressControl(/^Date/);
    await pickDate('2027-10-25');
    await pressControl(/^Time/);
    await pickTime('02:00');
    await pressControl('Save');

    expect(new Date(listReminders(context)[0].fireAt)).toEqual(new Date('2027-10-25T02:00+05:30'));
  });

  it('is prefilled from a task', async () => {
    const task = findTask(context, addParty(context), 'GSTR1 2027-04');
    await renderApp(context, `/reminder/new?taskId=${task.id}`);

    await pressControl('Save');

    expect(listReminders(context)).toMatchObject([
      {
        title: 'File GSTR-1 for Apr 2027',
        partyId: task.partyId,
        taskId: task.id,
        fireAt: '2027-05-10T04:30:00.000Z',
      },
    ]);
  });

  it('links a task that is found by search', async () => {
    addParty(context);
    await renderApp(context, '/reminder/new');

    await pressControl(/^Return/);
    await pressControl(/Ajanta Hardware/, 'radio');
    await enterText('Search return or month', 'gstr3b june');
    await pressControl(/GSTR/, 'radio');

    expect(screen.getByLabelText('Return (optional): GSTR-3B for Jun 2027')).toBeOnTheScreen();
  });

  it('unlinks the task when the party changes', async () => {
    const task = findTask(context, addParty(context), 'GSTR1 2027-04');
    addParty(context, { name: 'Kaveri Medicals' });
    await renderApp(context, `/reminder/new?taskId=${task.id}`);

    await pressControl(/^Party/);
    await pressControl(/Kaveri Medicals/, 'radio');
    await pressControl('Save');

    expect(listReminders(context)).toMatchObject([{ partyName: 'Kaveri Medicals', taskId: null }]);
  });

  it('keeps the first occurrence of a renamed monthly reminder', async () => {
    const { id, fireAt } = addReminder(context, '2027-01-31T10:00', { repeat: 'MONTHLY' });
    await renderApp(context, `/reminder/${id}`);

    await enterText('Title', 'Send fee notes');
    await pressControl('Save');

    expect(listReminders(context)).toMatchObject([{ title: 'Send fee notes', fireAt }]);
  });

  it('keeps the input after a failed write', async () => {
    await renderApp(context, '/reminder/new');
    await enterText('Title', 'Collect bills');
    context.sqlite.failWrites();

    await pressControl('Save');

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Collect bills')).toBeOnTheScreen();
  });

  it('distinguishes a scheduling failure from a failed save', async () => {
    await renderApp(context, '/reminder/new');
    await enterText('Title', 'Collect bills');
    context.notificationScheduler.isFailing = true;

    await pressControl('Save');

    expect(screen.getByText(/^Your data is saved, but alerts could not be set/)).toBeOnTheScreen();
  });
});
