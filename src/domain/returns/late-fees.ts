import { sumBy } from 'es-toolkit';

import { countDaysBetween, type IsoDate } from '../calendar/dates';
import { formatCount, formatRupees } from '../formatting/text-formats';
import type { TurnoverBand } from '../parties/party';
import type { Task } from '../tasks/task';
import { getOfficialDueDate } from './extensions';
import type { GstReturnType } from './return-types';

/** In rupees. The bounds differ only when the amount depends on an unknown turnover band. */
type AmountRange = { minimum: number; maximum: number };

/** CGST plus SGST, in rupees. */
type LateFeeRate = { dailyFee: number; limit: number | 'BY_TURNOVER' };

type LateFeeRule = {
  returnTypes: GstReturnType[];
  standardRate: LateFeeRate;
  nilRate: LateFeeRate;
};

type LateFeeEstimate = {
  daysLate: number;
  dailyFee: number;
  limit: AmountRange;
  fee: AmountRange;
};

type TaskDates = Pick<
  Task,
  'status' | 'statutoryDueDate' | 'extendedDueDate' | 'dueDate' | 'filingDate'
>;

export const LATE_FEE_RULES: LateFeeRule[] = [
  {
    returnTypes: ['GSTR1', 'GSTR3B'],
    standardRate: { dailyFee: 50, limit: 'BY_TURNOVER' },
    nilRate: { dailyFee: 20, limit: 500 },
  },
  {
    returnTypes: ['GSTR4'],
    standardRate: { dailyFee: 50, limit: 2000 },
    nilRate: { dailyFee: 20, limit: 500 },
  },
  {
    returnTypes: ['GSTR7'],
    standardRate: { dailyFee: 50, limit: 2000 },
    nilRate: { dailyFee: 0, limit: 0 },
  },
];

const FEE_LIMITS_BY_TURNOVER: Record<TurnoverBand, number> = {
  UP_TO_1_5_CRORE: 2000,
  UP_TO_5_CRORE: 5000,
  ABOVE_5_CRORE: 10_000,
};

export const ANNUAL_INTEREST_PERCENT = 18;
export const INTEREST_RETURN_TYPES: GstReturnType[] = ['GSTR3B', 'CMP08', 'PMT06'];

/** An edited date can postpone the last date without a fee, but cannot advance it. */
function getLastOnTimeDate(task: TaskDates): IsoDate {
  const officialDueDate = getOfficialDueDate(task);
  return task.dueDate > officialDueDate ? task.dueDate : officialDueDate;
}

/** Counts through `today` for a pending task. A closed task without a filing date is not late. */
export function countDaysLate(task: TaskDates, today: IsoDate): number {
  const endDate = task.status === 'PENDING' ? today : task.filingDate;
  const lastOnTimeDate = getLastOnTimeDate(task);
  if (endDate === null || endDate <= lastOnTimeDate) return 0;
  return countDaysBetween(lastOnTimeDate, endDate);
}

export function findLateFeeRule(returnType: GstReturnType): LateFeeRule | undefined {
  return LATE_FEE_RULES.find(({ returnTypes }) => returnTypes.includes(returnType));
}

function getFeeLimit(rate: LateFeeRate, turnoverBand: TurnoverBand | null): AmountRange {
  if (rate.limit !== 'BY_TURNOVER') return { minimum: rate.limit, maximum: rate.limit };
  return {
    minimum: FEE_LIMITS_BY_TURNOVER[turnoverBand ?? 'UP_TO_1_5_CRORE'],
    maximum: FEE_LIMITS_BY_TURNOVER[turnoverBand ?? 'ABOVE_5_CRORE'],
  };
}

/** Returns `null` when the task is not late or `LATE_FEE_RULES` has no rule for its return type. */
export function estimateLateFee(
  task: TaskDates & Pick<Task, 'returnType' | 'isNil'>,
  turnoverBand: TurnoverBand | null,
  today: IsoDate,
): LateFeeEstimate | null {
  const rule = findLateFeeRule(task.returnType);
  const daysLate = countDaysLate(task, today);
  if (!rule || daysLate === 0) return null;

  const rate = task.isNil ? rule.nilRate : rule.standardRate;
  const limit = getFeeLimit(rate, turnoverBand);
  const accruedFee = daysLate * rate.dailyFee;
  const fee = {
    minimum: Math.min(accruedFee, limit.minimum),
    maximum: Math.min(accruedFee, limit.maximum),
  };
  return { daysLate, dailyFee: rate.dailyFee, limit, fee };
}

export function sumLateFees(estimates: LateFeeEstimate[]): AmountRange {
  return {
    minimum: sumBy(estimates, ({ fee }) => fee.minimum),
    maximum: sumBy(estimates, ({ fee }) => fee.maximum),
  };
}

/** "₹450" or "₹2,000 to ₹3,050" */
export function formatAmountRange({ minimum, maximum }: AmountRange): string {
  if (minimum === maximum) return formatRupees(minimum);
  return `${formatRupees(minimum)} to ${formatRupees(maximum)}`;
}

/** "up to ₹2,000" or "capped at ₹2,000 to ₹10,000" */
function formatFeeLimit(limit: AmountRange): string {
  if (limit.minimum === limit.maximum) return `up to ${formatRupees(limit.maximum)}`;
  return `capped at ${formatAmountRange(limit)}`;
}

/** "9 days × ₹50, up to ₹2,000" */
export function formatFeeCalculation({ daysLate, dailyFee, limit }: LateFeeEstimate): string {
  if (dailyFee === 0) return 'A nil return carries no late fee';
  return `${formatCount(daysLate, 'day')} × ${formatRupees(dailyFee)}, ${formatFeeLimit(limit)}`;
}

/** "₹20 a day, up to ₹500" */
export function formatFeeRate(rate: LateFeeRate): string {
  if (rate.dailyFee === 0) return 'no fee';
  const rateText = `${formatRupees(rate.dailyFee)} a day, ${formatFeeLimit(getFeeLimit(rate, null))}`;
  return rate.limit === 'BY_TURNOVER' ? `${rateText} by last year’s turnover` : rateText;
}
