import type { TurnoverBand } from '../parties/party';
import {
  getFeeLimit,
  type AmountRange,
  type LateFeeEstimate,
  type LateFeeRate,
} from '../returns/late-fees';
import { formatCount, formatRupees } from './text-formats';

/** "₹450" or "₹2,000 to ₹3,050" */
export function formatAmountRange({ minimum, maximum }: AmountRange): string {
  if (minimum === maximum) return formatRupees(minimum);
  return `${formatRupees(minimum)} to ${formatRupees(maximum)}`;
}

/** "up to ₹2,000" or "up to ₹2,000–₹10,000 by turnover" */
function formatFeeLimit({ minimum, maximum }: AmountRange): string {
  if (minimum === maximum) return `up to ${formatRupees(maximum)}`;
  return `up to ${formatRupees(minimum)}–${formatRupees(maximum)} by turnover`;
}

/** "9 days × ₹50, up to ₹2,000" */
export function formatFeeCalculation({ daysLate, dailyFee, limit }: LateFeeEstimate): string {
  if (dailyFee === 0) return 'A nil return carries no late fee';
  return `${formatCount(daysLate, 'day')} × ${formatRupees(dailyFee)}, ${formatFeeLimit(limit)}`;
}

/** "₹20 a day, up to ₹500" */
export function formatFeeRate(rate: LateFeeRate, turnoverBand: TurnoverBand | null = null): string {
  if (rate.dailyFee === 0) return 'no fee';
  return `${formatRupees(rate.dailyFee)} a day, ${formatFeeLimit(getFeeLimit(rate, turnoverBand))}`;
}
