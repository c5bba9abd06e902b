import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { DatePicker } from '../../components/inputs/date-picker';
import { SelectField } from '../../components/inputs/select-field';
import { addDays, getLaterDate } from '../../domain/calendar/dates';
import { formatLongDate } from '../../domain/formatting/date-formats';
import { formatStatutoryDueDates } from '../../domain/formatting/return-formats';
import type { ExtensionValues } from '../../domain/returns/extensions';
import { listStatutoryDueDates } from '../../domain/returns/statutory-dates';
import { useToday } from '../../query-hooks/today';

export function ExtendedDateField({ control }: { control: Control<ExtensionValues> }): ReactNode {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'extendedDueDate' });
  const [returnType, periodLabel] = useWatch({ control, name: ['returnType', 'periodLabel'] });
  const returnKey = { returnType, periodLabel };
  const [statutoryDueDate] = listStatutoryDueDates(returnKey);
  const minimumDate = statutoryDueDate && addDays(statutoryDueDate, 1);

  return (
    <>
      <SelectField
        label="New due date"
        icon="calendar"
        valueText={field.value === '' ? undefined : formatLongDate(field.value)}
        helperText={statutoryDueDate && `Normally due ${formatStatutoryDueDates(returnKey)}`}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title="New due date"
          date={minimumDate ? getLaterDate(field.value, minimumDate) : field.value || today}
          minimumDate={minimumDate}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
