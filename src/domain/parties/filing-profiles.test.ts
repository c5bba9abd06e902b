import { COMPOSITION, MONTHLY, QUARTERLY } from '../../../test/factories';
import { applyProfileChange, getProfileInForce } from './filing-profiles';

const FIRST_PROFILE = { ...MONTHLY, startMonth: null };
const PROFILES = [FIRST_PROFILE, { ...COMPOSITION, startMonth: '2027-04' }];

describe('getProfileInForce', () => {
  it.each([
    ['2027-03', 'REGULAR'],
    ['2027-04', 'COMPOSITION'],
  ])('returns the profile that governs %s', (month, expectedDealerType) => {
    expect(getProfileInForce(PROFILES, month).dealerType).toBe(expectedDealerType);
  });
});

describe('applyProfileChange', () => {
  it.each(['2027-01', '2027-04'])(
    'deletes the profiles that start in or after %s',
    (startMonth) => {
      expect(
        applyProfileChange(PROFILES, QUARTERLY, { kind: 'SCHEME_CHANGE', startMonth }),
      ).toEqual([FIRST_PROFILE, { ...QUARTERLY, startMonth }]);
    },
  );

  it('overwrites only the latest profile for a correction', () => {
    expect(applyProfileChange(PROFILES, QUARTERLY, { kind: 'CORRECTION' })).toEqual([
      FIRST_PROFILE,
      { ...QUARTERLY, startMonth: '2027-04' },
    ]);
  });

  it('merges a profile into a preceding one with the same scheme', () => {
    expect(applyProfileChange(PROFILES, MONTHLY, { kind: 'CORRECTION' })).toEqual([FIRST_PROFILE]);
  });
});
