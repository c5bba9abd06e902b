import { buildTask } from '../../../test/factories';
import { formatDeactivationEffect, groupPartyTasks, listTasksOverdueSince } from './party-tasks';

describe('groupPartyTasks', () => {
  it('splits the pending tasks at the end of the month', () => {
    const tasks = [buildTask({ dueDate: '2027-05-31' }), buildTask({ dueDate: '2027-06-01' })];

    expect(groupPartyTasks(tasks, '2027-05-05')).toMatchObject({
      dueTasks: [{ dueDate: '2027-05-31' }],
      laterTasks: [{ dueDate: '2027-06-01' }],
    });
  });

  it('orders the closed tasks by descending due date', () => {
    const tasks = [
      buildTask({ id: 1, status: 'DONE', dueDate: '2027-04-11' }),
      buildTask({ id: 2, status: 'NOT_APPLICABLE', dueDate: '2027-05-11' }),
    ];

    expect(groupPartyTasks(tasks, '2027-05-05').closedTasks).toMatchObject([{ id: 2 }, { id: 1 }]);
  });

  it('omits a pruned task', () => {
    const tasks = [buildTask({ status: 'DONE', isPruned: true })];

    expect(groupPartyTasks(tasks, '2027-05-05').closedTasks).toEqual([]);
  });
});

describe('listTasksOverdueSince 11 May, on 20 May', () => {
  it.each([
    ['2027-05-10', 0],
    ['2027-05-11', 1],
    ['2027-05-19', 1],
    ['2027-05-20', 0],
  ])('for a task due on %s returns %i tasks', (dueDate, expectedCount) => {
    const tasks = [buildTask({ dueDate })];

    expect(listTasksOverdueSince(tasks, '2027-05-11', '2027-05-20')).toHaveLength(expectedCount);
  });
});

describe('formatDeactivationEffect on 5 May', () => {
  it.each([
    [['2027-05-11'], '1 pending return will stop alerting.'],
    [['2027-07-18', '2027-10-18'], '2 later returns will stop alerting.'],
    [['2027-04-20', '2027-06-11'], '1 pending return and 1 later return will stop alerting.'],
    [[], 'Nothing is pending.'],
  ])('describes tasks due on %j', (dueDates, expectedText) => {
    const tasks = dueDates.map((dueDate) => buildTask({ dueDate }));

    expect(formatDeactivationEffect(tasks, '2027-05-05')).toBe(expectedText);
  });
});
