import { sumBy } from 'es-toolkit';

import { countDaysBetween, getLaterDate, type IsoDate } from '../calendar/dates';
import type { TurnoverBand } from '../parties/party';
import type { Task } from '../tasks/task';
import { getOfficialDueDate } from './extensions';
import type { GstReturnType } from './return-types';

/** In rupees. The bounds differ only when the amount depends on an unknown turnover band. */
export type AmountRange = { minimum: number; maximum: number };

/** CGST plus SGST, in rupees. */
export type LateFeeRate = { dailyFee: number; limit: number | 'BY_TURNOVER' };

type LateFeeRule = {
  returnTypes: GstReturnType[];
  standardRate: LateFeeRate;
  nilRate: LateFeeRate;
};

export type LateFeeEstimate = {
  daysLate: number;
  dailyFee: number;
  limit: AmountRange;
  fee: AmountRange;
  /** The fee if the return is filed as a nil return. */
  nilFee: AmountRange;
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
  return getLaterDate(task.dueDate, getOfficialDueDate(task));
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

export function getFeeLimit(rate: LateFeeRate, turnoverBand: TurnoverBand | null): AmountRange {
  if (rate.limit !== 'BY_TURNOVER') return { minimum: rate.limit, maximum: rate.limit };
  return {
    minimum: FEE_LIMITS_BY_TURNOVER[turnoverBand ?? 'UP_TO_1_5_CRORE'],
    maximum: FEE_LIMITS_BY_TURNOVER[turnoverBand ?? 'ABOVE_5_CRORE'],
  };
}

function calculateFee(
  rate: LateFeeRate,
  daysLate: number,
  turnoverBand: TurnoverBand | null,
): AmountRange {
  const limit = getFeeLimit(rate, turnoverBand);
  const accruedFee = daysLate * rate.dailyFee;
  return {
    minimum: Math.min(accruedFee, limit.minimum),
    maximum: Math.min(accruedFee, limit.maximum),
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
  return {
    daysLate,
    dailyFee: rate.dailyFee,
    limit: getFeeLimit(rate, turnoverBand),
    fee: calculateFee(rate, daysLate, turnoverBand),
    nilFee: calculateFee(rule.nilRate, daysLate, turnoverBand),
  };
}

export function sumLateFees(estimates: LateFeeEstimate[]): AmountRange {
  return {
    minimum: sumBy(estimates, ({ fee }) => fee.minimum),
    maximum: sumBy(estimates, ({ fee }) => fee.maximum),
  };
}
