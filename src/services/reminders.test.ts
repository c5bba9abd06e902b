import { addParty, createTestContext, findTask } from '../../test/factories';
import {
  addReminder,
  addTaskReminder,
  deliverUntil,
  getBodies,
  getFireTimes,
} from '../../test/notification-factories';
import { reconcileNotifications } from './notifications/reconcile-notifications';
import { buildReminderDraft, listReminders, setReminderEnabled, snoozeReminder } from './reminders';
import { completeTasks, reopenTasks } from './tasks/edit-tasks';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-01-08T10:00');
});

async function listDeliveries(untilLocalTime) {
  await reconcileNotifications(context);
  return deliverUntil(context, untilLocalTime, 'REMINDER');
}

describe('reminder notifications', () => {
  it('repeats monthly from 31 January on the last day of each month', async () => {
    addReminder(context, '2027-01-31T10:00', { repeat: 'MONTHLY' });

    expect(getFireTimes(await listDeliveries('2027-04-01'))).toEqual([
      '2027-01-31T10:00',
      '2027-02-28T10:00',
      '2027-03-31T10:00',
    ]);
  });

  it('delivers nothing before the start of a daily reminder', async () => {
    addReminder(context, '2027-01-15T18:00', { repeat: 'DAILY' });

    expect(getFireTimes(await listDeliveries('2027-01-17'))).toEqual([
      '2027-01-15T18:00',
      '2027-01-16T18:00',
    ]);
  });

  it('delivers nothing for a disabled reminder', async () => {
    const reminder = addReminder(context, '2027-01-09T10:00');

    setReminderEnabled(context, { reminderId: reminder.id, enabled: false });

    expect(await listDeliveries('2027-01-10')).toEqual([]);
  });

  it('does not shift later occurrences after a snooze', async () => {
    const reminder = addReminder(context, '2027-01-08T09:55', { repeat: 'DAILY' });

    snoozeReminder(context, reminder.id);

    expect(getFireTimes(await listDeliveries('2027-01-10'))).toEqual([
      '2027-01-08T11:00',
      '2027-01-09T09:55',
    ]);
  });
});

describe('a reminder linked to a task', () => {
  let task;

  beforeEach(async () => {
    task = findTask(context, addParty(context), 'GSTR1 2026-12');
    addTaskReminder(context, '2027-01-10T10:00', task);
    await reconcileNotifications(context);
  });

  it('describes the task in its body', async () => {
    expect(getBodies(await listDeliveries('2027-01-11'))).toEqual([
      'Ajanta Hardware · GSTR-1 for Dec 2026, due 11 Jan 2027',
    ]);
  });

  it('is paused by completing the task', async () => {
    completeTasks(context, [task.id]);

    expect(await listDeliveries('2027-01-11')).toEqual([]);
  });

  it('is resumed by reopening the task', async () => {
    completeTasks(context, [task.id]);
    await reconcileNotifications(context);

    reopenTasks(context, [task.id]);

    expect(getFireTimes(await listDeliveries('2027-01-11'))).toEqual(['2027-01-10T10:00']);
  });

  it('is the only one listed for its task', () => {
    addReminder(context, '2027-01-09T10:00', { title: 'Call', partyId: task.partyId });

    expect(listReminders(context, { taskId: task.id })).toMatchObject([{ title: 'Collect bills' }]);
  });
});

describe('listReminders', () => {
  it('orders by next occurrence, with past reminders last', () => {
    addReminder(context, '2027-01-02T10:00', { title: 'Oldest' });
    addReminder(context, '2027-01-07T10:00', { title: 'Yesterday' });
    addReminder(context, '2027-01-04T10:00', { title: 'Mondays', repeat: 'WEEKLY' });
    addReminder(context, '2027-01-09T10:00', { title: 'Tomorrow' });

    expect(listReminders(context).map(({ title }) => title)).toEqual([
      'Tomorrow',
      'Mondays',
      'Yesterday',
      'Oldest',
    ]);
  });
});

describe('buildReminderDraft', () => {
  it('ignores ids that do not exist', () => {
    const { values } = buildReminderDraft(context, { partyId: 'deleted', taskId: 99 });

    expect(values).toMatchObject({ partyId: null, taskId: null });
  });
});
