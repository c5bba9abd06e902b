import { addParty, createTestContext, findTask } from '../../../test/factories';
import { listSnapshots, restoreSnapshot } from '../backup/snapshots';
import { findReminder, saveReminder } from '../reminders';
import { getSettings } from '../settings';
import { completeTasks, editTasks } from './edit-tasks';
import { countExpiredTasks, enableAutoPrune, isPruneDue, pruneTasks } from './prune-tasks';
import { renewTasks } from './renew-tasks';

/** Completes April's GSTR-1 on 5 May at 10:00, then sets the clock to `now`. */
async function setUpFiledTask(now = '2027-07-01T10:00') {
  const context = await createTestContext('2027-05-05T10:00');
  const party = addParty(context);
  const task = findTask(context, party, 'GSTR1 2027-04');
  completeTasks(context, [task.id]);
  editTasks(context, {
    taskIds: [task.id],
    requiredStatuses: ['DONE'],
    fields: { filingDate: '2027-05-04', arn: 'AA2705270000001', note: 'Paid by challan' },
  });
  context.clock.setNow(now);
  return { context, party, task };
}

describe('countExpiredTasks', () => {
  it.each([
    ['exactly 28 days', '2027-06-02T10:00', 0],
    ['28 days plus a minute', '2027-06-02T10:01', 1],
  ])('after %s (%s) returns %i', async (_age, now, expectedCount) => {
    const { context } = await setUpFiledTask(now);

    expect(countExpiredTasks(context)).toBe(expectedCount);
  });
});

describe('pruneTasks', () => {
  it('erases only the filing record of an expired task', async () => {
    const { context, party, task } = await setUpFiledTask();

    pruneTasks(context);

    expect(findTask(context, party, 'GSTR1 2027-04')).toEqual({
      ...task,
      status: 'DONE',
      isPruned: true,
      completedAt: null,
      filingDate: null,
      arn: null,
      note: null,
    });
  });

  it('leaves an overdue pending task unchanged', async () => {
    const { context, party } = await setUpFiledTask();
    const pendingTask = findTask(context, party, 'GSTR3B 2027-04');

    pruneTasks(context);

    expect(findTask(context, party, 'GSTR3B 2027-04')).toEqual(pendingTask);
  });

  it('keeps a pruned task done after renewal', async () => {
    const { context, party } = await setUpFiledTask();
    pruneTasks(context);

    renewTasks(context);

    expect(findTask(context, party, 'GSTR1 2027-04').status).toBe('DONE');
  });

  it('disables the reminder of a pruned task', async () => {
    const { context, party, task } = await setUpFiledTask();
    const link = { partyId: party.id, taskId: task.id };
    saveReminder(context, {
      reminderId: 'reminder-1',
      values: { ...link, title: 'Get OTP', fireAt: '2027-07-02T04:30:00.000Z', repeat: 'DAILY' },
    });

    pruneTasks(context);

    expect(findReminder(context, 'reminder-1').enabled).toBe(false);
  });
});

describe('isPruneDue', () => {
  it('returns false while auto-prune is off', async () => {
    const { context } = await setUpFiledTask();

    expect(isPruneDue(context)).toBe(false);
  });

  it.each([
    ['2027-07-01T23:59', false],
    ['2027-07-02T00:00', true],
  ])('at %s, after a prune on 1 July, returns %s', async (now, expected) => {
    const { context } = await setUpFiledTask('2027-07-01T10:00');
    await enableAutoPrune(context);

    context.clock.setNow(now);

    expect(isPruneDue(context)).toBe(expected);
  });
});

describe('enableAutoPrune', () => {
  it('prunes immediately', async () => {
    const { context, party } = await setUpFiledTask();

    await enableAutoPrune(context);

    expect(findTask(context, party, 'GSTR1 2027-04').isPruned).toBe(true);
  });

  it('saves a snapshot that undoes it', async () => {
    const { context, party } = await setUpFiledTask();
    await enableAutoPrune(context);

    const [snapshot] = listSnapshots(context);
    await restoreSnapshot(context, snapshot);

    expect(findTask(context, party, 'GSTR1 2027-04').arn).toBe('AA2705270000001');
    expect(getSettings(context).autoPrune).toBe(false);
  });
});
