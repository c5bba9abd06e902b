import { buildTask } from '../../../test/factories';
import { findEwayBillBlockingTasks } from './eway-bills';

const TODAY = '2027-05-20';

function buildOverdueTask(returnType, periodLabel, overrides = {}) {
  const dueDate = '2027-05-11';
  return buildTask({ returnType, periodLabel, statutoryDueDate: dueDate, dueDate, ...overrides });
}

describe('findEwayBillBlockingTasks', () => {
  it.each([
    ['GSTR3B', '2026-12', '2027-01'],
    ['GSTR3B', '2026-12', '2026-Q4'],
    ['CMP08', '2026-Q3', '2026-Q4'],
    ['GSTR1', '2026-08', '2027-01'],
  ])('returns an overdue %s for %s with one for %s', (returnType, firstPeriod, secondPeriod) => {
    const tasks = [
      buildOverdueTask(returnType, firstPeriod),
      buildOverdueTask(returnType, secondPeriod),
    ];

    expect(findEwayBillBlockingTasks(tasks, TODAY)).toEqual(tasks);
  });

  it.each([
    ['is not consecutive', buildOverdueTask('GSTR3B', '2027-03')],
    ['is a GSTR-1', buildOverdueTask('GSTR1', '2027-02')],
    [
      'was filed late',
      buildOverdueTask('GSTR3B', '2027-02', { status: 'DONE', filingDate: '2027-05-15' }),
    ],
    [
      'is extended to today',
      buildOverdueTask('GSTR3B', '2027-02', { extendedDueDate: TODAY, dueDate: TODAY }),
    ],
  ])('returns nothing when the return after an overdue GSTR-3B %s', (_description, secondTask) => {
    const tasks = [buildOverdueTask('GSTR3B', '2027-01'), secondTask];

    expect(findEwayBillBlockingTasks(tasks, TODAY)).toBeUndefined();
  });
});
