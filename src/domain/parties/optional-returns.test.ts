import { COMPOSITION, MONTHLY, QUARTERLY } from '../../../test/factories';
import { isGstr4Filer, listAvailableOptionalReturns } from './optional-returns';

describe('listAvailableOptionalReturns', () => {
  it.each([
    [[MONTHLY], ['GSTR9', 'GSTR9C', 'LUT']],
    [[QUARTERLY], ['IFF', 'GSTR9', 'GSTR9C', 'LUT']],
    [[COMPOSITION], ['GSTR4']],
    [
      [MONTHLY, COMPOSITION],
      ['GSTR4', 'GSTR9', 'GSTR9C', 'LUT'],
    ],
    [[{ dealerType: 'TDS', filingFrequency: null }], []],
  ])('for %j returns %j', (schemes, expectedReturnTypes) => {
    expect(listAvailableOptionalReturns(schemes)).toEqual(expectedReturnTypes);
  });
});

describe('isGstr4Filer on 5 May 2027', () => {
  it.each([
    [true, 'left Composition during the previous year', COMPOSITION, MONTHLY, '2026-08'],
    [false, 'left Composition before the previous year', COMPOSITION, MONTHLY, '2026-04'],
    [true, 'joined Composition this April', MONTHLY, COMPOSITION, '2027-04'],
    [false, 'joins Composition next April', MONTHLY, COMPOSITION, '2028-04'],
  ])(
    'returns %s for a party that %s',
    (expected, _description, oldScheme, newScheme, startMonth) => {
      const profiles = [
        { ...oldScheme, startMonth: null },
        { ...newScheme, startMonth },
      ];

      expect(isGstr4Filer(profiles, '2027-05-05')).toBe(expected);
    },
  );
});
