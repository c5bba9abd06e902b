import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. A `null` value is shown as empty text. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: Props<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
