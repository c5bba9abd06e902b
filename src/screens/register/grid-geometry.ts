import { clamp } from 'es-toolkit';

import type { IsoMonth } from '../../domain/calendar/dates';
import type { Period, PeriodKind } from '../../domain/calendar/periods';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';

const MIN_NAME_WIDTH = 120;
/** At large font scales, a column takes at most this fraction of the grid's width. */
const MAX_COLUMN_SHARE = 0.4;
const END_PADDING = spacing.xs;
/** Each fits the kind's heading: "Sep", "Oct–Dec" or "FY 2027-28". */
const COLUMN_WIDTHS: Record<PeriodKind, number> = {
  MONTH: MIN_TOUCH_TARGET,
  QUARTER: 58,
  FINANCIAL_YEAR: 96,
};

export type GridGeometry = {
  periods: Period[];
  nameWidth: number;
  columnWidth: number;
  contentWidth: number;
  hasHiddenColumns: boolean;
  /** Shows the period that is being filed, with one later period after it. */
  initialScrollOffset: number;
};

/** Fits whole columns into `viewportWidth` and gives the remainder to the names. */
export function getGridGeometry(
  periods: Period[],
  filingMonth: IsoMonth,
  viewportWidth: number,
  fontScale: number,
): GridGeometry {
  const scale = Math.max(1, fontScale);
  const availableWidth = viewportWidth - END_PADDING;
  const headingWidth = COLUMN_WIDTHS[periods[0]?.kind ?? 'MONTH'] * scale;
  const columnWidth = Math.min(headingWidth, availableWidth * MAX_COLUMN_SHARE);
  const fittingCount = Math.floor((availableWidth - MIN_NAME_WIDTH * scale) / columnWidth);
  const visibleCount = clamp(fittingCount, 1, periods.length);
  const hiddenCount = periods.length - visibleCount;
  const startedCount = periods.filter(({ startMonth }) => startMonth <= filingMonth).length;

  return {
    periods,
    nameWidth: availableWidth - visibleCount * columnWidth,
    columnWidth,
    contentWidth: viewportWidth + hiddenCount * columnWidth,
    hasHiddenColumns: hiddenCount > 0,
    initialScrollOffset: clamp(startedCount + 1 - visibleCount, 0, hiddenCount) * columnWidth,
  };
}
