import type { IsoMonth } from '../calendar/dates';
import type { Period } from '../calendar/periods';

export const DEALER_TYPES = ['REGULAR', 'COMPOSITION', 'TDS', 'TCS', 'ISD'] as const;
export type DealerType = (typeof DEALER_TYPES)[number];

export const FILING_FREQUENCIES = ['MONTHLY', 'QUARTERLY'] as const;
export type FilingFrequency = (typeof FILING_FREQUENCIES)[number];

/** `filingFrequency` is `null` unless `dealerType` is `REGULAR`. */
export type FilingScheme = { dealerType: DealerType; filingFrequency: FilingFrequency | null };

/** `startMonth` is the first tax month under the scheme, or `null` for a party's first profile. */
export type FilingProfile = FilingScheme & { startMonth: IsoMonth | null };

export type ProfileChange =
  { kind: 'SCHEME_CHANGE'; startMonth: IsoMonth } | { kind: 'CORRECTION' };

export const DEALER_TYPE_LABELS: Record<DealerType, string> = {
  REGULAR: 'Regular',
  COMPOSITION: 'Composition',
  TDS: 'TDS',
  TCS: 'TCS',
  ISD: 'ISD',
};

export function formatScheme({ dealerType, filingFrequency }: FilingScheme): string {
  return filingFrequency === 'QUARTERLY' ? 'Quarterly' : DEALER_TYPE_LABELS[dealerType];
}

export function isSameScheme(first: FilingScheme, second: FilingScheme): boolean {
  return first.dealerType === second.dealerType && first.filingFrequency === second.filingFrequency;
}

export function getLatestProfile(profiles: FilingProfile[]): FilingProfile {
  const profile = profiles.at(-1);
  if (!profile) throw new Error('Expected at least one filing profile: profiles=[]');
  return profile;
}

export function getProfileInForce(profiles: FilingProfile[], month: IsoMonth): FilingProfile {
  return getLatestProfile(
    profiles.filter(({ startMonth }) => startMonth === null || startMonth <= month),
  );
}

/** Lists the profiles that govern at least one month of `period`. */
export function listProfilesInPeriod(profiles: FilingProfile[], period: Period): FilingProfile[] {
  const laterProfiles = profiles.filter(
    ({ startMonth }) =>
      startMonth !== null && startMonth > period.startMonth && startMonth <= period.endMonth,
  );
  return [getProfileInForce(profiles, period.startMonth), ...laterProfiles];
}

/**
 * A `SCHEME_CHANGE` replaces every profile that starts in or after its month. A `CORRECTION`
 * replaces the latest profile. Consecutive profiles never have the same scheme.
 */
export function applyProfileChange(
  profiles: FilingProfile[],
  { dealerType, filingFrequency }: FilingScheme,
  change: ProfileChange,
): FilingProfile[] {
  const { startMonth } = change.kind === 'CORRECTION' ? getLatestProfile(profiles) : change;
  const newProfile = { dealerType, filingFrequency, startMonth };
  if (startMonth === null) return [newProfile];

  const earlierProfiles = profiles.filter(
    (profile) => profile.startMonth === null || profile.startMonth < startMonth,
  );
  return isSameScheme(getLatestProfile(earlierProfiles), newProfile)
    ? earlierProfiles
    : [...earlierProfiles, newProfile];
}
