import type { ReactNode } from 'react';

import { FormTextField } from '../../components/inputs/form-text-field';
import type { PartyFieldProps } from './use-party-form';

export function ContactFields({ form }: PartyFieldProps): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="mobileNumber"
        label="Mobile (optional)"
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
