import { useState, type ReactNode } from 'react';

import { FilterChips } from '../../components/inputs/filter-chips';
import { RowCard } from '../../components/layout/card';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { SheetMessage } from '../../components/overlays/confirm-sheet';
import type { Period, PeriodLabel } from '../../domain/calendar/periods';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { useHistoryYears } from '../../query-hooks/sheet-exports';
import { HistoryPeriodRow } from './history-period-row';

type Props = { onSelect: (period: Period) => void; onDismiss: () => void };

export function HistoryPeriodSheet({ onSelect, onDismiss }: Props): ReactNode {
  const years = useHistoryYears();
  const [yearLabel, setYearLabel] = useState<PeriodLabel>();
  if (!years) return null;

  const year = years.find(({ period }) => period.label === yearLabel) ?? years[0];
  const yearOptions = years.map(({ period }) => ({
    value: period.label,
    label: formatPeriod(period.label),
  }));
  return (
    <BottomSheet title="Export to Excel" onDismiss={onDismiss}>
      <SheetMessage>
        {year
          ? 'Choose when the returns were marked done.'
          : 'Mark a return done, then export it here.'}
      </SheetMessage>
      {year && (
        <>
          {years.length > 1 && (
            <FilterChips
              label="Financial year"
              options={yearOptions}
              value={year.period.label}
              onChange={setYearLabel}
            />
          )}
          <RowCard>
            <HistoryPeriodRow {...year} onSelect={onSelect} />
          </RowCard>
          <RowCard>
            {year.months.map((month) => (
              <HistoryPeriodRow key={month.period.label} {...month} onSelect={onSelect} />
            ))}
          </RowCard>
        </>
      )}
    </BottomSheet>
  );
}
