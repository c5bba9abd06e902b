import { getBodies, getFireTimes } from '../../../test/notification-factories';
import { buildBriefings } from './briefings';

const SETTINGS = { briefingEnabled: true, leadTimeDays: null, isOverdueFollowUpEnabled: false };

function buildGroup(dueDate, returnType, names, taskCount = names.length) {
  return {
    dueDate,
    returnType,
    taskCount,
    firstParties: names.map((name) => ({ id: name, name })),
  };
}

describe('buildBriefings', () => {
  const groups = [buildGroup('2027-03-11', 'GSTR1', ['A'])];

  it('uses the singular for one task', () => {
    expect(getBodies(buildBriefings(groups, SETTINGS))).toEqual(['1 return due today: GSTR-1 – A']);
  });

  it('names only the first five tasks of a date', () => {
    const briefings = buildBriefings(
      [
        buildGroup('2027-07-13', 'GSTR1', ['A', 'B', 'C', 'D']),
        buildGroup('2027-07-13', 'GSTR6', ['E', 'F', 'G']),
      ],
      SETTINGS,
    );

    expect(getBodies(briefings)).toEqual([
      '7 returns due today: GSTR-1 – A, GSTR-1 – B, GSTR-1 – C, GSTR-1 – D, GSTR-6 – E, +2 more',
    ]);
  });

  it('returns nothing while briefingEnabled is false', () => {
    expect(
      buildBriefings(groups, { ...SETTINGS, briefingEnabled: false, leadTimeDays: 3 }),
    ).toEqual([]);
  });

  it.each([
    [1, '2027-03-10T09:00', '1 return due tomorrow: GSTR-1 – A'],
    [3, '2027-03-08T09:00', '1 return due in 3 days: GSTR-1 – A'],
    [7, '2027-03-04T09:00', '1 return due in 7 days: GSTR-1 – A'],
  ])('with leadTimeDays %i warns at %s', (leadTimeDays, localTime, body) => {
    expect(buildBriefings(groups, { ...SETTINGS, leadTimeDays })).toContainEqual(
      expect.objectContaining({ fireAt: new Date(localTime).toISOString(), body }),
    );
  });

  it('follows up at 09:00 on each overdue offset, across a daylight saving change', () => {
    const briefings = buildBriefings(groups, { ...SETTINGS, isOverdueFollowUpEnabled: true });

    expect(getFireTimes(briefings)).toEqual([
      '2027-03-11T09:00',
      '2027-03-12T09:00',
      '2027-03-14T09:00',
      '2027-03-18T09:00',
    ]);
  });

  it('joins the lines of one day into one briefing', () => {
    const briefings = buildBriefings(
      [
        buildGroup('2027-07-11', 'GSTR1', ['A']),
        buildGroup('2027-07-18', 'CMP08', ['B']),
        buildGroup('2027-07-25', 'PMT06', ['C']),
      ],
      { ...SETTINGS, leadTimeDays: 7, isOverdueFollowUpEnabled: true },
    );

    expect(getBodies(briefings)).toContain(
      '1 return due today: CMP-08 – B\n1 return overdue by 7 days: GSTR-1 – A\n1 return due in 7 days: PMT-06 – C',
    );
  });
});
