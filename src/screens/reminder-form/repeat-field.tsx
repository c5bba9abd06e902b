import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { FieldMessage } from '../../components/inputs/field-frame';
import { SegmentedControl } from '../../components/inputs/segmented-control';
import type { SelectOption } from '../../components/inputs/single-select';
import { Section } from '../../components/layout/section-header';
import type { ReminderRepeat, ReminderValues } from '../../domain/reminders/reminder';
import { formatRepeatHint } from '../../domain/reminders/reminder-formats';

const REPEAT_OPTIONS: SelectOption<ReminderRepeat>[] = [
  { value: 'NONE', label: 'None' },
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
];

export function RepeatField({ control }: { control: Control<ReminderValues> }): ReactNode {
  // Whether a past `fireAt` is valid depends on `repeat`.
  const { field } = useController({ control, name: 'repeat', rules: { deps: 'fireAt' } });
  const fireAt = useWatch({ control, name: 'fireAt' });
  return (
    <Section title="Repeat">
      <SegmentedControl
        label="Repeat"
        options={REPEAT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage helperText={formatRepeatHint({ fireAt, repeat: field.value })} />
    </Section>
  );
}
