import { addParty, createTestContext, findTask } from '../../../test/factories';
import { readSharedRows } from '../../../test/workbooks';
import { completeTasks, markTasksNotApplicable } from '../tasks/edit-tasks';
import { pruneTasks } from '../tasks/prune-tasks';
import { exportHistory } from './export-history';

async function createContextWithFiling(now) {
  const context = await createTestContext(now);
  const party = addParty(context, { gstin: '27AAPFU0939F1ZV' });
  completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
  return { context, party };
}

describe('exportHistory', () => {
  it('writes dates as date cells in local time', async () => {
    const { context } = await createContextWithFiling('2027-05-05T03:00');

    await exportHistory(context);

    expect((await readSharedRows(context))[1].slice(0, 7)).toEqual([
      'Ajanta Hardware',
      '27AAPFU0939F1ZV',
      'GSTR-1',
      'Apr 2027',
      new Date('2027-05-11T00:00Z'),
      'Filed',
      new Date('2027-05-05T03:00Z'),
    ]);
  });

  it('lists the newest record first', async () => {
    const { context, party } = await createContextWithFiling('2027-05-05T10:00');
    context.clock.setNow('2027-05-06T10:00');
    markTasksNotApplicable(context, [findTask(context, party, 'GSTR3B 2027-04').id]);

    await exportHistory(context);

    const statuses = (await readSharedRows(context)).map((row) => row[5]);
    expect(statuses).toEqual(['Status', 'Not applicable', 'Filed']);
  });

  it('omits a pruned task', async () => {
    const { context } = await createContextWithFiling('2027-05-05T10:00');
    context.clock.setNow('2027-07-01T10:00');
    pruneTasks(context);

    await exportHistory(context);

    expect(await readSharedRows(context)).toHaveLength(1);
  });
});
