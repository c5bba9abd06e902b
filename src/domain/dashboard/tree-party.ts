import type { IsoDate, IsoInstant } from '../calendar/dates';
import type { Party } from '../parties/party';

/** An active party in the Dashboard's tree. */
export type TreeParty = Pick<Party, 'id' | 'name' | 'filingProfiles'> & {
  pendingCount: number;
  /** The earliest due date of the party's pending tasks, in any month. */
  nextDueDate: IsoDate | null;
};

export type PartyTreeQuery = {
  searchText: string;
  partyLimit: number;
  /** Tasks closed since this instant still determine the order, so closing one moves no party. */
  orderedAt: IsoInstant;
};
