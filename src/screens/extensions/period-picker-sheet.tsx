import { useState, type ReactNode } from 'react';

import { RadioRow } from '../../components/inputs/selection-rows';
import type { PeriodLabel } from '../../domain/calendar/periods';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { formatLongPeriod, formatStatutoryDueDates } from '../../domain/formatting/return-formats';
import type { GstReturnType } from '../../domain/returns/return-types';
import { listRecentPeriodLabels } from '../../domain/returns/statutory-dates';
import { useToday } from '../../query-hooks/today';
import { SearchListSheet } from '../pickers/search-list-sheet';

function matchesSearch(periodLabel: PeriodLabel, searchText: string): boolean {
  const periodNames = `${formatPeriod(periodLabel)} ${formatLongPeriod(periodLabel)}`;
  return periodNames.toLowerCase().includes(searchText.trim().toLowerCase());
}

type Props = {
  returnType: GstReturnType;
  selectedLabel: PeriodLabel;
  onChange: (periodLabel: PeriodLabel) => void;
  onDismiss: () => void;
};

/** Pressing a period calls `onDismiss`, then `onChange`. */
export function PeriodPickerSheet({
  returnType,
  selectedLabel,
  onChange,
  onDismiss,
}: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const periodLabels = listRecentPeriodLabels(returnType, useToday());
  return (
    <SearchListSheet
      title="Choose a period"
      searchPlaceholder="Month or year"
      emptyMessage="Type a month or a year from the past three years."
      items={periodLabels.filter((periodLabel) => matchesSearch(periodLabel, searchText))}
      getKey={(periodLabel) => periodLabel}
      renderRow={(periodLabel) => (
        <RadioRow
          title={formatPeriod(periodLabel)}
          subtitle={`Normally due ${formatStatutoryDueDates({ returnType, periodLabel })}`}
          isChecked={periodLabel === selectedLabel}
          onPress={() => {
            onDismiss();
            onChange(periodLabel);
          }}
        />
      )}
      onSearch={setSearchText}
      onDismiss={onDismiss}
    />
  );
}
