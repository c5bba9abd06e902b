import { RETURN_TYPE_LABELS } from '../returns/return-types';
import type { ReturnKey } from '../tasks/task';
import { formatPeriod } from './date-formats';

/** "GSTR-3B for Dec 2026" */
export function formatReturn({ returnType, periodLabel }: ReturnKey): string {
  return `${RETURN_TYPE_LABELS[returnType]} for ${formatPeriod(periodLabel)}`;
}
