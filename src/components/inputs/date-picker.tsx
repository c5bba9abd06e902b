import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { toIsoDate, type IsoDate } from '../../domain/calendar/dates';
import { useAppContext } from '../../query-hooks/app-context';

type Props = {
  title: string;
  date: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onDismiss: () => void;
};

/** Opens the platform's date picker when mounted, and converts its values to local dates. */
export function DatePicker({
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  ...pickerProps
}: Props): ReactNode {
  const { DateTimePicker } = useAppContext();
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      value={dayjs(date).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      onConfirm={(value) => onConfirm(toIsoDate(value))}
    />
  );
}
