import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DatePicker } from '../../components/inputs/date-picker';
import { FieldMessage } from '../../components/inputs/field-frame';
import { FilterChips } from '../../components/inputs/filter-chips';
import { SelectField } from '../../components/inputs/select-field';
import { Section } from '../../components/layout/section-header';
import { toIsoDate, type IsoDate } from '../../domain/calendar/dates';
import { formatLongDate, formatTime } from '../../domain/formatting/date-formats';
import type { ReminderValues } from '../../domain/reminders/reminder';
import { listTimePresets } from '../../domain/reminders/reminder-presets';
import { combineDateAndTime } from '../../domain/reminders/reminder-times';
import { useAppContext } from '../../query-hooks/app-context';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';
import { useLinkedTask } from './use-linked-task';

const MIN_DATE_FIELD_WIDTH = 190;
const MIN_TIME_FIELD_WIDTH = 128;

export function FireTimeField({ control }: { control: Control<ReminderValues> }): ReactNode {
  const { clock, DateTimePicker } = useAppContext();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'fireAt' });
  const repeat = useWatch({ control, name: 'repeat' });
  const task = useLinkedTask(control);
  const [openPicker, setOpenPicker] = useState<'DATE' | 'TIME' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const date = toIsoDate(field.value);
  const time = new Date(field.value);

  function confirmSelection(selectedDate: IsoDate, selectedTime: Date): void {
    closePicker();
    field.onChange(combineDateAndTime(selectedDate, selectedTime));
  }

  return (
    <Section title="When">
      <FilterChips
        label="Quick choices"
        options={listTimePresets(clock.getNow().toISOString(), task?.dueDate)}
        value={field.value}
        onChange={field.onChange}
      />
      <View style={styles.fields}>
        <View style={[styles.field, { flexBasis: MIN_DATE_FIELD_WIDTH * fontScale }]}>
          <SelectField
            label={repeat === 'NONE' ? 'Date' : 'Start date'}
            icon="calendar-blank-outline"
            valueText={formatLongDate(date)}
            onPress={() => setOpenPicker('DATE')}
          />
        </View>
        <View style={[styles.field, { flexBasis: MIN_TIME_FIELD_WIDTH * fontScale }]}>
          <SelectField
            label="Time"
            icon="clock-outline"
            valueText={formatTime(time)}
            onPress={() => setOpenPicker('TIME')}
          />
        </View>
      </View>
      <FieldMessage error={fieldState.error?.message} />
      {openPicker === 'DATE' && (
        <DatePicker
          title="Reminder date"
          date={date < today ? today : date}
          minimumDate={today}
          onConfirm={(selectedDate) => confirmSelection(selectedDate, time)}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'TIME' && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={time}
          onConfirm={(selectedTime) => confirmSelection(date, selectedTime)}
          onDismiss={closePicker}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
