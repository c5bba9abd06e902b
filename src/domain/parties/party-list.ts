import type { IsoDate } from '../calendar/dates';
import type { Party } from './party';

export const PARTY_STATUS_FILTERS = ['ALL', 'ACTIVE', 'INACTIVE'] as const;
export type PartyStatusFilter = (typeof PARTY_STATUS_FILTERS)[number];

export type PartyFilter = { searchText: string; status: PartyStatusFilter };

export type PartyCounts = Record<PartyStatusFilter, number>;

export type PartySummary = Pick<Party, 'id' | 'name' | 'gstin' | 'active' | 'filingProfiles'>;

/** Covers a party's pending tasks that are overdue or due this month. */
export type PendingSummary = { pendingCount: number; earliestDueDate: IsoDate | null };

export type PartyListItem = PartySummary & PendingSummary;
