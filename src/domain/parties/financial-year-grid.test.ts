import { buildTask } from '../../../test/factories';
import {
  buildFinancialYearGrid,
  findDefaultStartYear,
  listTaskStartYears,
} from './financial-year-grid';

function buildGrid(taskOverrides) {
  return buildFinancialYearGrid(taskOverrides.map(buildTask), 2027, '2027-08-01');
}

describe('listTaskStartYears', () => {
  it('assigns March to the financial year that began the April before', () => {
    const tasks = [
      buildTask({ periodStart: '2027-04-01' }),
      buildTask({ periodStart: '2027-03-01' }),
    ];

    expect(listTaskStartYears(tasks)).toEqual([2026, 2027]);
  });
});

describe('findDefaultStartYear', () => {
  it.each([
    [[2026, 2027], '2027-04-10', 2026],
    [[2026, 2027], '2027-05-01', 2027],
    [[2027], '2027-04-25', 2027],
    [[2024, 2025], '2027-05-01', 2025],
    [[], '2027-05-01', undefined],
  ])('for %j on %s returns %s', (startYears, today, expectedYear) => {
    expect(findDefaultStartYear(startYears, today)).toBe(expectedYear);
  });
});

describe('buildFinancialYearGrid', () => {
  it.each([
    ['2027-Q2', '2027-07-01', [1, 1, 1, 3, 1, 1, 1, 1, 1, 1]],
    ['2027-FY', '2027-04-01', [12]],
  ])('spans the months of period %s with one cell', (periodLabel, periodStart, expectedCounts) => {
    const { rows } = buildGrid([{ periodLabel, periodStart }]);

    expect(rows[0].cells.map((cell) => cell.monthCount)).toEqual(expectedCounts);
  });

  it('puts overlapping periods of one return type in separate rows', () => {
    const { rows } = buildGrid([{ periodLabel: '2027-04' }, { periodLabel: '2027-Q1' }]);

    expect(rows.map((row) => row.key)).toEqual(['GSTR1 MONTH', 'GSTR1 QUARTER']);
  });

  it('omits the tasks of another financial year', () => {
    expect(buildGrid([{ periodLabel: '2027-03', periodStart: '2027-03-01' }]).rows).toEqual([]);
  });

  it('counts a filing as late only by its filing date', () => {
    const grid = buildGrid([
      { returnType: 'GSTR1', status: 'DONE', filingDate: '2027-05-12' },
      { returnType: 'GSTR3B', status: 'DONE', completedAt: '2027-07-01T05:00:00.000Z' },
      { returnType: 'IFF', status: 'NOT_APPLICABLE' },
    ]);

    expect(grid).toMatchObject({ filedOrOverdueCount: 2, onTimeCount: 1 });
  });

  it('counts a pruned task as filed', () => {
    expect(buildGrid([{ status: 'DONE', isPruned: true }]).onTimeCount).toBe(1);
  });

  it.each([
    ['2027-07-31', 2],
    ['2027-08-01', 1],
  ])('counts a filing beside a pending task due on %s as 1 of %i', (dueDate, expectedCount) => {
    const grid = buildGrid([{ status: 'DONE' }, { returnType: 'GSTR3B', dueDate }]);

    expect(grid).toMatchObject({ onTimeCount: 1, filedOrOverdueCount: expectedCount });
  });
});
