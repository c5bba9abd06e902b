import type { DealerType } from '../../parties/filing-profiles';
import type { PartyValues } from '../../parties/party';

/** Unvalidated values, as the form for fixing a row shows them. */
export type PartyDraft = Omit<PartyValues, 'dealerType'> & { dealerType: DealerType | undefined };

type RowDetails = {
  /** The number that a spreadsheet shows for the row. */
  rowNumber: number;
  /** The warnings of a `READY` row; for any other row, why it is not imported. */
  messages: string[];
  /** The sheet states no dealer type, whether or not a default supplies one. */
  isDealerTypeMissing?: boolean;
  isFrequencyMissing?: boolean;
  /** The mobile number or email is invalid, whether or not it is omitted. */
  hasInvalidContact?: boolean;
};

export type ReadyRow = RowDetails & { status: 'READY'; values: PartyValues };

/** An `EXCLUDED` row is not a registered party: a heading, a total or an unregistered customer. */
export type ImportRow =
  ReadyRow | (RowDetails & { status: 'INVALID' | 'DUPLICATE' | 'EXCLUDED'; values: PartyDraft });

export type RowOptions = {
  /** Applies to the rows that state no dealer type. */
  defaultDealerType: DealerType | undefined;
  /** Imports a row without its invalid mobile number or email, instead of rejecting the row. */
  isInvalidContactOmitted: boolean;
};

export const DEFAULT_ROW_OPTIONS: RowOptions = {
  defaultDealerType: undefined,
  isInvalidContactOmitted: false,
};

/** The values that the user entered for a row, by row number. They replace the row's cells. */
export type RowFixes = Record<number, PartyValues>;
