import { buildTask } from '../../../test/factories';
import { addDays } from '../calendar/dates';
import { countDaysLate, estimateLateFee, sumLateFees } from './late-fees';

const DUE_DATE = '2027-05-11';

function estimateOverdueFee(returnType, daysLate, turnoverBand = null, isNil = false) {
  const task = buildTask({ returnType, isNil, statutoryDueDate: DUE_DATE, dueDate: DUE_DATE });
  return estimateLateFee(task, turnoverBand, addDays(DUE_DATE, daysLate));
}

describe('estimateLateFee', () => {
  it.each([
    ['GSTR3B', 5, null, 250],
    ['GSTR3B', 30, null, 1500],
    ['GSTR3B', 40, null, 2000],
    ['GSTR3B', 39, 'UP_TO_1_5_CRORE', 1950],
    ['GSTR3B', 40, 'UP_TO_1_5_CRORE', 2000],
    ['GSTR3B', 41, 'UP_TO_1_5_CRORE', 2000],
    ['GSTR3B', 99, 'UP_TO_5_CRORE', 4950],
    ['GSTR3B', 100, 'UP_TO_5_CRORE', 5000],
    ['GSTR3B', 101, 'UP_TO_5_CRORE', 5000],
    ['GSTR3B', 199, 'ABOVE_5_CRORE', 9950],
    ['GSTR3B', 200, 'ABOVE_5_CRORE', 10_000],
    ['GSTR3B', 201, 'ABOVE_5_CRORE', 10_000],
    ['GSTR1', 9, null, 450],
    ['GSTR1', 101, 'UP_TO_5_CRORE', 5000],
    ['GSTR4', 39, null, 1950],
    ['GSTR4', 40, null, 2000],
    ['GSTR4', 41, null, 2000],
    ['GSTR7', 39, null, 1950],
    ['GSTR7', 40, null, 2000],
    ['GSTR7', 41, null, 2000],
    ['GSTR7', 41, 'ABOVE_5_CRORE', 2000],
  ])(
    'charges %s, %i days late, turnover band %s, ₹%i',
    (returnType, daysLate, band, expectedFee) => {
      const { fee } = estimateOverdueFee(returnType, daysLate, band);

      expect(fee).toEqual({ minimum: expectedFee, maximum: expectedFee });
    },
  );

  it.each([
    ['GSTR3B', 5, null, 100],
    ['GSTR3B', 24, 'UP_TO_1_5_CRORE', 480],
    ['GSTR3B', 25, 'UP_TO_1_5_CRORE', 500],
    ['GSTR3B', 26, 'UP_TO_1_5_CRORE', 500],
    ['GSTR4', 24, null, 480],
    ['GSTR4', 25, null, 500],
    ['GSTR4', 26, null, 500],
    ['GSTR7', 30, null, 0],
  ])(
    'charges a nil %s, %i days late, turnover band %s, ₹%i',
    (returnType, daysLate, band, expectedFee) => {
      const { fee } = estimateOverdueFee(returnType, daysLate, band, true);

      expect(fee).toEqual({ minimum: expectedFee, maximum: expectedFee });
    },
  );

  it.each([
    [41, { minimum: 2000, maximum: 2050 }],
    [201, { minimum: 2000, maximum: 10_000 }],
  ])('returns a range after %i days when the turnover band is unknown', (daysLate, expectedFee) => {
    expect(estimateOverdueFee('GSTR3B', daysLate).fee).toEqual(expectedFee);
  });

  it.each(['CMP08', 'PMT06', 'IFF', 'GSTR9', 'GSTR9C', 'LUT', 'GSTR8', 'GSTR6'])(
    'returns no amount for %s',
    (returnType) => {
      expect(estimateOverdueFee(returnType, 10)).toBeNull();
    },
  );

  it('returns the fee that a nil return would have', () => {
    expect(estimateOverdueFee('GSTR1', 9).nilFee).toEqual({ minimum: 180, maximum: 180 });
  });

  it('returns no amount on the due date', () => {
    expect(estimateOverdueFee('GSTR3B', 0)).toBeNull();
  });
});

describe('countDaysLate on 20 May, for a statutory date of 11 May', () => {
  it.each([
    ['a pending task', 9, {}],
    ['an extension to 15 May', 5, { extendedDueDate: '2027-05-15', dueDate: '2027-05-15' }],
    ['a later edited date', 2, { editedDueDate: '2027-05-18', dueDate: '2027-05-18' }],
    [
      'an edited date before the statutory date',
      9,
      { editedDueDate: '2027-05-05', dueDate: '2027-05-05' },
    ],
    [
      'an edited date before the extended date',
      0,
      { extendedDueDate: '2027-05-25', editedDueDate: '2027-05-12', dueDate: '2027-05-12' },
    ],
    [
      'a done task without a filing date',
      0,
      { status: 'DONE', completedAt: '2027-05-19T06:00:00.000Z' },
    ],
    ['a filing on the due date', 0, { status: 'DONE', filingDate: '2027-05-11' }],
    ['a filing on the next day', 1, { status: 'DONE', filingDate: '2027-05-12' }],
    ['a task that is not applicable', 0, { status: 'NOT_APPLICABLE' }],
  ])('for %s returns %i', (_description, expectedDayCount, overrides) => {
    const task = buildTask({ statutoryDueDate: '2027-05-11', dueDate: '2027-05-11', ...overrides });

    expect(countDaysLate(task, '2027-05-20')).toBe(expectedDayCount);
  });
});

describe('sumLateFees', () => {
  it('adds each bound separately', () => {
    const estimates = [estimateOverdueFee('GSTR1', 61), estimateOverdueFee('GSTR3B', 9)];

    expect(sumLateFees(estimates)).toEqual({ minimum: 2450, maximum: 3500 });
  });
});
