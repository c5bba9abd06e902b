import { toIsoDate, type IsoDate, type IsoInstant } from '../calendar/dates';
import type { OptionalReturnType } from '../returns/return-types';
import {
  applyProfileChange,
  getLatestProfile,
  type FilingProfile,
  type FilingScheme,
  type ProfileChange,
} from './filing-profiles';
import { getGstinStateCode } from './gstin';
import { isSchemeChange } from './scheme-changes';
import type { StateCode } from './states';

export const TURNOVER_BANDS = ['UP_TO_1_5_CRORE', 'UP_TO_5_CRORE', 'ABOVE_5_CRORE'] as const;
export type TurnoverBand = (typeof TURNOVER_BANDS)[number];

export const TURNOVER_BAND_LABELS: Record<TurnoverBand, string> = {
  UP_TO_1_5_CRORE: 'Up to ₹1.5 crore',
  UP_TO_5_CRORE: '₹1.5 to ₹5 crore',
  ABOVE_5_CRORE: 'Above ₹5 crore',
};

export type OptionalReturn = { returnType: OptionalReturnType; enabledFromDate: IsoDate };

type PartyDetails = {
  name: string;
  gstin: string | null;
  stateCode: StateCode | null;
  turnoverBand: TurnoverBand | null;
  /** 10 digits, without the country code. */
  mobileNumber: string | null;
  email: string | null;
  notes: string;
  active: boolean;
};

/** The validated input of the party form or of a sheet row. */
export type PartyValues = PartyDetails &
  FilingScheme & { optionalReturnTypes: OptionalReturnType[] };

export type Party = PartyDetails & {
  id: string;
  /** Ordered by `startMonth`; never empty. */
  filingProfiles: FilingProfile[];
  optionalReturns: OptionalReturn[];
  trackingStartDate: IsoDate;
  /** `null` while the party is active. */
  deactivationDate: IsoDate | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
};

export const DEFAULT_PARTY_VALUES: PartyValues = {
  name: '',
  gstin: null,
  dealerType: 'REGULAR',
  filingFrequency: 'MONTHLY',
  stateCode: null,
  optionalReturnTypes: [],
  turnoverBand: null,
  mobileNumber: null,
  email: null,
  notes: '',
  active: true,
};

function getPartyDetails(source: PartyDetails): PartyDetails {
  return {
    name: source.name,
    gstin: source.gstin,
    stateCode: getGstinStateCode(source.gstin) ?? source.stateCode,
    turnoverBand: source.turnoverBand,
    mobileNumber: source.mobileNumber,
    email: source.email,
    notes: source.notes,
    active: source.active,
  };
}

/** The scheme in the result is that of the latest profile, which can start in a future month. */
export function getPartyValues(party: Party): PartyValues {
  const { dealerType, filingFrequency } = getLatestProfile(party.filingProfiles);
  return {
    ...getPartyDetails(party),
    dealerType,
    filingFrequency,
    optionalReturnTypes: party.optionalReturns.map(({ returnType }) => returnType),
  };
}

export function buildNewParty(id: string, values: PartyValues, now: Date): Party {
  const today = toIsoDate(now);
  const { dealerType, filingFrequency } = values;
  return {
    ...getPartyDetails(values),
    id,
    filingProfiles: [{ dealerType, filingFrequency, startMonth: null }],
    optionalReturns: values.optionalReturnTypes.map((returnType) => ({
      returnType,
      enabledFromDate: today,
    })),
    trackingStartDate: today,
    deactivationDate: values.active ? null : today,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** `profileChange` is required when `values` has a different scheme from the latest profile. */
export function buildUpdatedParty(
  party: Party,
  values: PartyValues,
  now: Date,
  profileChange?: ProfileChange,
): Party {
  if (!profileChange && isSchemeChange(party.filingProfiles, values)) {
    throw new Error(`profileChange is required to change the scheme: partyId=${party.id}`);
  }
  const today = toIsoDate(now);
  return {
    ...party,
    ...getPartyDetails(values),
    filingProfiles: profileChange
      ? applyProfileChange(party.filingProfiles, values, profileChange)
      : party.filingProfiles,
    optionalReturns: values.optionalReturnTypes.map(
      (returnType) =>
        party.optionalReturns.find((existing) => existing.returnType === returnType) ?? {
          returnType,
          enabledFromDate: today,
        },
    ),
    deactivationDate: values.active ? null : (party.deactivationDate ?? today),
    updatedAt: now.toISOString(),
  };
}
