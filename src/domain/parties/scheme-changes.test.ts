import { COMPOSITION, MONTHLY, QUARTERLY } from '../../../test/factories';
import {
  findSchemeChangeInForce,
  formatNewScheme,
  listAllowedStartMonths,
  listFutureSchemeChanges,
  suggestStartMonth,
} from './scheme-changes';

const ALWAYS_MONTHLY = [{ ...MONTHLY, startMonth: null }];
const COMPOSITION_FROM_APRIL = [...ALWAYS_MONTHLY, { ...COMPOSITION, startMonth: '2028-04' }];

describe('formatNewScheme', () => {
  it.each([
    ['Monthly', QUARTERLY, MONTHLY],
    ['Quarterly', MONTHLY, QUARTERLY],
    ['Regular', COMPOSITION, MONTHLY],
    ['Composition', QUARTERLY, COMPOSITION],
  ])('returns %s for a change from %j to %j', (expectedName, oldScheme, newScheme) => {
    expect(formatNewScheme([oldScheme], newScheme)).toBe(expectedName);
  });
});

describe('suggestStartMonth', () => {
  it.each([
    ['to Composition', '2027-01', '2027-04', MONTHLY, COMPOSITION],
    ['to Composition', '2027-04', '2027-04', MONTHLY, COMPOSITION],
    ['to Composition', '2027-05', '2028-04', MONTHLY, COMPOSITION],
    ['into QRMP', '2027-07', '2027-07', MONTHLY, QUARTERLY],
    ['out of QRMP', '2027-08', '2027-10', QUARTERLY, MONTHLY],
    ['to Regular', '2027-08', '2027-08', COMPOSITION, MONTHLY],
  ])(
    'starts a change %s made in %s in %s',
    (_description, currentMonth, expectedMonth, oldScheme, newScheme) => {
      const profiles = [{ ...oldScheme, startMonth: null }];

      expect(suggestStartMonth(profiles, newScheme, currentMonth)).toBe(expectedMonth);
    },
  );

  it('starts QRMP with a quarter when it replaces a future change to Composition', () => {
    expect(suggestStartMonth(COMPOSITION_FROM_APRIL, QUARTERLY, '2027-05')).toBe('2027-07');
  });
});

describe('listAllowedStartMonths', () => {
  it('lists every month of three financial years for a dealer type change', () => {
    const months = listAllowedStartMonths(ALWAYS_MONTHLY, COMPOSITION, '2027-05');

    expect([months.length, months[0], months.at(-1)]).toEqual([36, '2026-04', '2029-03']);
  });

  it('lists only the first month of each quarter for a QRMP change', () => {
    const months = listAllowedStartMonths(ALWAYS_MONTHLY, QUARTERLY, '2027-05');

    expect(months.slice(0, 5)).toEqual(['2026-04', '2026-07', '2026-10', '2027-01', '2027-04']);
  });
});

describe('listFutureSchemeChanges', () => {
  it.each([
    ['2028-03', [{ startMonth: '2028-04', schemeName: 'Composition' }]],
    ['2028-04', []],
  ])('in %s returns %j', (currentMonth, expectedChanges) => {
    expect(listFutureSchemeChanges(COMPOSITION_FROM_APRIL, currentMonth)).toEqual(expectedChanges);
  });
});

describe('findSchemeChangeInForce', () => {
  it.each([
    ['2028-03', undefined],
    ['2028-04', { startMonth: '2028-04', schemeName: 'Composition' }],
  ])('in %s returns %j', (currentMonth, expectedChange) => {
    expect(findSchemeChangeInForce(COMPOSITION_FROM_APRIL, currentMonth)).toEqual(expectedChange);
  });
});
