import { range } from 'es-toolkit';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { insertNumberedParties } from '../../../test/numbered-parties';
import { readSharedRows } from '../../../test/workbooks';
import { parsePeriodLabel } from '../../domain/calendar/periods';
import { completeTasks, markTasksNotApplicable } from '../tasks/edit-tasks';
import { pruneTasks } from '../tasks/prune-tasks';
import { exportHistory, listHistoryYears } from './export-history';

const MAY_2027 = parsePeriodLabel('2027-05');

async function createContextWithFiling(now) {
  const context = await createTestContext(now);
  const party = addParty(context, { gstin: '27AAPFU0939F1ZV' });
  completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
  return { context, party };
}

describe('exportHistory', () => {
  it('writes dates as date cells in local time', async () => {
    const { context } = await createContextWithFiling('2027-05-05T03:00');

    await exportHistory(context, MAY_2027);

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

    await exportHistory(context, MAY_2027);

    const statuses = (await readSharedRows(context)).map((row) => row[5]);
    expect(statuses).toEqual(['Status', 'Not applicable', 'Filed']);
  });

  it('omits a pruned task', async () => {
    const { context } = await createContextWithFiling('2027-05-05T10:00');
    context.clock.setNow('2027-07-01T10:00');
    pruneTasks(context);

    await exportHistory(context, MAY_2027);

    expect(await readSharedRows(context)).toHaveLength(1);
  });

  it.each([
    ['2027-05', 0],
    ['2027-06', 1],
    ['2027-FY', 1],
  ])(
    'gives %s a count of %i for a task closed at local midnight on 1 June',
    async (label, rowCount) => {
      const context = await createTestContext('2027-05-05T10:00');
      const task = findTask(context, addParty(context), 'GSTR1 2027-04');
      context.clock.setNow('2027-06-01T00:00');
      completeTasks(context, [task.id]);

      await exportHistory(context, parsePeriodLabel(label));

      expect((await readSharedRows(context)).slice(1)).toHaveLength(rowCount);
    },
  );

  it('refuses 25,001 records', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    insertNumberedParties(context, 25_001);
    completeTasks(context, range(1, 25_002));

    await expect(exportHistory(context, MAY_2027)).rejects.toThrow('recordCount=25001');
  });
});

describe('listHistoryYears', () => {
  it('is empty without a closed task', async () => {
    expect(listHistoryYears(await createTestContext())).toEqual([]);
  });

  it('groups the months with a closed task by financial year, newest first', async () => {
    const { context, party } = await createContextWithFiling('2027-05-05T10:00');
    context.clock.setNow('2028-03-31T23:00');
    completeTasks(context, [findTask(context, party, 'GSTR3B 2027-04').id]);
    context.clock.setNow('2028-04-01T02:00');
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-05').id]);

    expect(listHistoryYears(context)).toMatchObject([
      { period: { label: '2028-FY' }, recordCount: 1, months: [{ period: { label: '2028-04' } }] },
      {
        period: { label: '2027-FY' },
        recordCount: 2,
        months: [{ period: { label: '2028-03' } }, { period: { label: '2027-05' } }],
      },
    ]);
  });
});
