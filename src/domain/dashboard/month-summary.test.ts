import { getCompletionPercentage, summarizeMonth } from './month-summary';

const ROWS = [
  { status: 'PENDING', dueDate: '2027-04-20', returnType: 'GSTR3B', taskCount: 1 },
  { status: 'PENDING', dueDate: '2027-05-13', returnType: 'IFF', taskCount: 2 },
  { status: 'PENDING', dueDate: '2027-05-20', returnType: 'GSTR3B', taskCount: 4 },
  { status: 'PENDING', dueDate: '2027-05-25', returnType: 'PMT06', taskCount: 8 },
  { status: 'DONE', dueDate: '2027-05-11', returnType: 'GSTR1', taskCount: 16 },
  { status: 'DONE', dueDate: '2027-05-13', returnType: 'GSTR6', taskCount: 32 },
];

describe('summarizeMonth', () => {
  it.each([
    ['doneCount', 48],
    ['totalCount', 62],
    ['overdueCount', 3],
    ['earlierOverdueCount', 1],
    ['dueTodayCount', 4],
    ['upcomingCount', 8],
  ])('returns %s %i', (fieldName, expectedCount) => {
    expect(summarizeMonth(ROWS, '2027-05-20')[fieldName]).toBe(expectedCount);
  });

  it('lists one deadline per due date of the month', () => {
    expect(summarizeMonth(ROWS, '2027-05-20').deadlines).toEqual([
      { dueDate: '2027-05-11', returnTypes: ['GSTR1'], pendingCount: 0 },
      { dueDate: '2027-05-13', returnTypes: ['IFF', 'GSTR6'], pendingCount: 2 },
      { dueDate: '2027-05-20', returnTypes: ['GSTR3B'], pendingCount: 4 },
      { dueDate: '2027-05-25', returnTypes: ['PMT06'], pendingCount: 8 },
    ]);
  });
});

describe('getCompletionPercentage', () => {
  it.each([
    [0, 0, 0],
    [29, 100, 29],
    [45, 58, 77],
    [999, 1000, 99],
    [58, 58, 100],
  ])('converts %i of %i to %i', (doneCount, totalCount, expectedPercentage) => {
    expect(getCompletionPercentage(doneCount, totalCount)).toBe(expectedPercentage);
  });
});
