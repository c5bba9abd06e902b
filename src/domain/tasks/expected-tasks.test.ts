import { buildParty, COMPOSITION, formatTasks, MONTHLY, QUARTERLY } from '../../../test/factories';
import { getFilingCalendar, listBacklogTasks, listExpectedTasks } from './expected-tasks';

function buildCalendar(trackingStartDate, partyValues) {
  return getFilingCalendar(buildParty(`${trackingStartDate}T10:00`, partyValues), []);
}

function listTasksOfNewParty(today, partyValues) {
  return formatTasks(listExpectedTasks(buildCalendar(today, partyValues), today));
}

describe('listExpectedTasks', () => {
  it('assigns the returns due in January to December of the previous year', () => {
    expect(listTasksOfNewParty('2027-01-08', MONTHLY).slice(0, 2)).toEqual([
      '2027-01-11 GSTR1 2026-12',
      '2027-01-20 GSTR3B 2026-12',
    ]);
  });

  it('lists the rolling year of a monthly filer', () => {
    expect(listTasksOfNewParty('2027-05-05', MONTHLY)).toEqual([
      '2027-05-11 GSTR1 2027-04',
      '2027-05-20 GSTR3B 2027-04',
      '2027-06-11 GSTR1 2027-05',
      '2027-06-20 GSTR3B 2027-05',
      '2027-07-11 GSTR1 2027-06',
      '2027-07-20 GSTR3B 2027-06',
      '2027-08-11 GSTR1 2027-07',
      '2027-08-20 GSTR3B 2027-07',
      '2027-09-11 GSTR1 2027-08',
      '2027-09-20 GSTR3B 2027-08',
      '2027-10-11 GSTR1 2027-09',
      '2027-10-20 GSTR3B 2027-09',
      '2027-11-11 GSTR1 2027-10',
      '2027-11-20 GSTR3B 2027-10',
      '2027-12-11 GSTR1 2027-11',
      '2027-12-20 GSTR3B 2027-11',
      '2028-01-11 GSTR1 2027-12',
      '2028-01-20 GSTR3B 2027-12',
      '2028-02-11 GSTR1 2028-01',
      '2028-02-20 GSTR3B 2028-01',
      '2028-03-11 GSTR1 2028-02',
      '2028-03-20 GSTR3B 2028-02',
      '2028-04-11 GSTR1 2028-03',
      '2028-04-20 GSTR3B 2028-03',
    ]);
  });

  it('lists the rolling year of a monthly filer with annual returns, added on a due date', () => {
    const partyValues = { ...MONTHLY, optionalReturnTypes: ['GSTR9', 'GSTR9C', 'LUT'] };

    expect(listTasksOfNewParty('2027-03-20', partyValues)).toEqual([
      '2027-03-20 GSTR3B 2027-02',
      '2027-03-31 LUT 2027-FY',
      '2027-04-11 GSTR1 2027-03',
      '2027-04-20 GSTR3B 2027-03',
      '2027-05-11 GSTR1 2027-04',
      '2027-05-20 GSTR3B 2027-04',
      '2027-06-11 GSTR1 2027-05',
      '2027-06-20 GSTR3B 2027-05',
      '2027-07-11 GSTR1 2027-06',
      '2027-07-20 GSTR3B 2027-06',
      '2027-08-11 GSTR1 2027-07',
      '2027-08-20 GSTR3B 2027-07',
      '2027-09-11 GSTR1 2027-08',
      '2027-09-20 GSTR3B 2027-08',
      '2027-10-11 GSTR1 2027-09',
      '2027-10-20 GSTR3B 2027-09',
      '2027-11-11 GSTR1 2027-10',
      '2027-11-20 GSTR3B 2027-10',
      '2027-12-11 GSTR1 2027-11',
      '2027-12-20 GSTR3B 2027-11',
      '2027-12-31 GSTR9 2026-FY',
      '2027-12-31 GSTR9C 2026-FY',
      '2028-01-11 GSTR1 2027-12',
      '2028-01-20 GSTR3B 2027-12',
      '2028-02-11 GSTR1 2028-01',
      '2028-02-20 GSTR3B 2028-01',
    ]);
  });

  it('lists the rolling year of a Composition dealer', () => {
    expect(listTasksOfNewParty('2027-05-05', COMPOSITION)).toEqual([
      '2027-07-18 CMP08 2027-Q1',
      '2027-10-18 CMP08 2027-Q2',
      '2028-01-18 CMP08 2027-Q3',
      '2028-04-18 CMP08 2027-Q4',
    ]);
  });

  it('lists the rolling year of a Composition dealer with GSTR-4, added after the January due date', () => {
    const partyValues = { ...COMPOSITION, optionalReturnTypes: ['GSTR4'] };

    expect(listTasksOfNewParty('2027-01-19', partyValues)).toEqual([
      '2027-04-18 CMP08 2026-Q4',
      '2027-06-30 GSTR4 2026-FY',
      '2027-07-18 CMP08 2027-Q1',
      '2027-10-18 CMP08 2027-Q2',
    ]);
  });

  it('lists the rolling year of a quarterly filer in Maharashtra', () => {
    const partyValues = { ...QUARTERLY, stateCode: '27' };

    expect(listTasksOfNewParty('2027-01-08', partyValues)).toEqual([
      '2027-01-13 GSTR1 2026-Q3',
      '2027-01-22 GSTR3B 2026-Q3',
      '2027-02-25 PMT06 2027-01',
      '2027-03-25 PMT06 2027-02',
      '2027-04-13 GSTR1 2026-Q4',
      '2027-04-22 GSTR3B 2026-Q4',
      '2027-05-25 PMT06 2027-04',
      '2027-06-25 PMT06 2027-05',
      '2027-07-13 GSTR1 2027-Q1',
      '2027-07-22 GSTR3B 2027-Q1',
      '2027-08-25 PMT06 2027-07',
      '2027-09-25 PMT06 2027-08',
      '2027-10-13 GSTR1 2027-Q2',
      '2027-10-22 GSTR3B 2027-Q2',
      '2027-11-25 PMT06 2027-10',
      '2027-12-25 PMT06 2027-11',
    ]);
  });

  it('lists the rolling year of a quarterly filer in Delhi with IFF', () => {
    const partyValues = { ...QUARTERLY, stateCode: '07', optionalReturnTypes: ['IFF'] };

    expect(listTasksOfNewParty('2027-04-23', partyValues)).toEqual([
      '2027-04-24 GSTR3B 2026-Q4',
      '2027-05-13 IFF 2027-04',
      '2027-05-25 PMT06 2027-04',
      '2027-06-13 IFF 2027-05',
      '2027-06-25 PMT06 2027-05',
      '2027-07-13 GSTR1 2027-Q1',
      '2027-07-24 GSTR3B 2027-Q1',
      '2027-08-13 IFF 2027-07',
      '2027-08-25 PMT06 2027-07',
      '2027-09-13 IFF 2027-08',
      '2027-09-25 PMT06 2027-08',
      '2027-10-13 GSTR1 2027-Q2',
      '2027-10-24 GSTR3B 2027-Q2',
      '2027-11-13 IFF 2027-10',
      '2027-11-25 PMT06 2027-10',
      '2027-12-13 IFF 2027-11',
      '2027-12-25 PMT06 2027-11',
      '2028-01-13 GSTR1 2027-Q3',
      '2028-01-24 GSTR3B 2027-Q3',
      '2028-02-13 IFF 2028-01',
      '2028-02-25 PMT06 2028-01',
      '2028-03-13 IFF 2028-02',
      '2028-03-25 PMT06 2028-02',
    ]);
  });

  it('lists the rolling year of a TDS deductor', () => {
    const partyValues = { dealerType: 'TDS', filingFrequency: null };

    expect(listTasksOfNewParty('2027-12-31', partyValues)).toEqual([
      '2028-01-10 GSTR7 2027-12',
      '2028-02-10 GSTR7 2028-01',
      '2028-03-10 GSTR7 2028-02',
      '2028-04-10 GSTR7 2028-03',
      '2028-05-10 GSTR7 2028-04',
      '2028-06-10 GSTR7 2028-05',
      '2028-07-10 GSTR7 2028-06',
      '2028-08-10 GSTR7 2028-07',
      '2028-09-10 GSTR7 2028-08',
      '2028-10-10 GSTR7 2028-09',
      '2028-11-10 GSTR7 2028-10',
    ]);
  });

  it.each([
    ['TCS', '2027-05-10 GSTR8 2027-04'],
    ['ISD', '2027-05-13 GSTR6 2027-04'],
  ])('starts the calendar of a %s party with %s', (dealerType, expectedTask) => {
    expect(listTasksOfNewParty('2027-05-05', { dealerType, filingFrequency: null })[0]).toBe(
      expectedTask,
    );
  });
});

describe('listBacklogTasks', () => {
  it('starts three years before the current month', () => {
    const tasks = listBacklogTasks(buildCalendar('2027-01-15', MONTHLY), '2027-01-15');

    expect(formatTasks(tasks)[0]).toBe('2024-01-11 GSTR1 2023-12');
  });

  it('ends before the tracking start date', () => {
    const tasks = listBacklogTasks(buildCalendar('2027-01-20', MONTHLY), '2027-03-01');

    expect(formatTasks(tasks).at(-1)).toBe('2027-01-11 GSTR1 2026-12');
  });

  it('omits IFF', () => {
    const calendar = buildCalendar('2027-01-15', { ...QUARTERLY, optionalReturnTypes: ['IFF'] });
    const tasks = listBacklogTasks(calendar, '2027-01-15');

    expect(tasks.map((task) => task.returnType)).not.toContain('IFF');
  });

  it('uses the April due date of GSTR-4 up to FY 2023-24', () => {
    const calendar = buildCalendar('2027-01-15', {
      ...COMPOSITION,
      optionalReturnTypes: ['GSTR4'],
    });
    const tasks = listBacklogTasks(calendar, '2027-01-15');

    expect(formatTasks(tasks.filter((task) => task.returnType === 'GSTR4'))).toEqual([
      '2024-04-30 GSTR4 2023-FY',
      '2025-06-30 GSTR4 2024-FY',
      '2026-06-30 GSTR4 2025-FY',
    ]);
  });
});
