import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';

import { TextField } from '../../src/components/inputs/text-field';
import { BottomSheet } from '../../src/components/overlays/bottom-sheet';
import { SheetActions } from '../../src/components/overlays/confirm-sheet';
import { toIsoDate } from '../../src/domain/calendar/dates';
import type { DateTimePickerProps } from '../../src/ports/date-time-picker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function PickerForm({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const format = INPUT_FORMATS[mode];
  const [text, setText] = useState(dayjs(value).format(format));
  // As on Android, the part of `value` that the picker does not edit is retained.
  const selectedValue = dayjs(
    mode === 'date' ? `${text}T${dayjs(value).format('HH:mm')}` : `${toIsoDate(value)}T${text}`,
  );
  const isSelectable =
    selectedValue.format(format) === text &&
    !(minimumDate && selectedValue.isBefore(minimumDate, 'day')) &&
    !(maximumDate && selectedValue.isAfter(maximumDate, 'day'));

  return (
    <>
      <TextField
        label={format}
        value={text}
        onChangeText={setText}
        error={isSelectable ? undefined : 'The phone’s picker does not offer this value'}
        helperText="A phone shows its own picker here."
      />
      <SheetActions
        confirmLabel="OK"
        onConfirm={() => isSelectable && onConfirm(selectedValue.toDate())}
        onDismiss={onDismiss}
      />
    </>
  );
}

/** Replaces the native picker with a text field. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet title={props.title} onDismiss={props.onDismiss}>
      <PickerForm key={props.mode} {...props} />
    </BottomSheet>
  );
}
