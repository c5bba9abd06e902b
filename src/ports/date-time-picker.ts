import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** Applies only when `mode` is `date`. */
  minimumDate?: Date;
  /** Applies only when `mode` is `date`. */
  maximumDate?: Date;
  /** Only the local date fields or the local time fields of `value` are meaningful, by `mode`. */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** Opens when mounted and calls exactly one of `onConfirm` and `onDismiss`. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
