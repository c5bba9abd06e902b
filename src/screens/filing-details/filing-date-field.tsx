import { useState, type ReactNode } from 'react';

import { DatePicker } from '../../components/inputs/date-picker';
import type { FieldMessages } from '../../components/inputs/field-frame';
import { FilterChips } from '../../components/inputs/filter-chips';
import { SelectField } from '../../components/inputs/select-field';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatLongDate, formatShortDate } from '../../domain/formatting/date-formats';
import { formatAmountRange } from '../../domain/formatting/fee-formats';
import { formatCount } from '../../domain/formatting/text-formats';
import type { TurnoverBand } from '../../domain/parties/party';
import { countDaysLate, estimateLateFee } from '../../domain/returns/late-fees';
import { listFilingDatePresets } from '../../domain/tasks/filing-details';
import type { Task } from '../../domain/tasks/task';
import { useToday } from '../../query-hooks/today';

function getLatenessMessages(
  task: Task,
  turnoverBand: TurnoverBand | null,
  today: IsoDate,
): FieldMessages {
  const daysLate = countDaysLate(task, today);
  if (daysLate === 0) {
    const statusText =
      task.filingDate === null ? 'Without a date it counts as on time.' : 'Filed on time.';
    return { helperText: `Due ${formatShortDate(task.dueDate, today)}. ${statusText}` };
  }
  const estimate = estimateLateFee(task, turnoverBand, today);
  const feeText = estimate ? ` · estimated fee ${formatAmountRange(estimate.fee)}` : '';
  return { warning: `${formatCount(daysLate, 'day')} late${feeText}` };
}

type Props = {
  /** The task with the form's unsaved values. */
  draftTask: Task;
  turnoverBand: TurnoverBand | null;
  onChange: (filingDate: IsoDate | null) => void;
};

export function FilingDateField({ draftTask, turnoverBand, onChange }: Props): ReactNode {
  const { filingDate } = draftTask;
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Filing date (optional)"
        icon="calendar"
        placeholder="Not recorded"
        valueText={filingDate === null ? undefined : formatLongDate(filingDate)}
        onPress={() => setIsPickerOpen(true)}
        {...getLatenessMessages(draftTask, turnoverBand, today)}
      />
      <FilterChips
        label="Quick filing dates"
        options={listFilingDatePresets(draftTask.dueDate, today)}
        value={filingDate}
        onChange={onChange}
      />
      {isPickerOpen && (
        <DatePicker
          title="Filing date"
          date={filingDate ?? today}
          maximumDate={today}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
