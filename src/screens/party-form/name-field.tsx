import type { ReactNode } from 'react';

import { FormTextField } from '../../components/inputs/form-text-field';
import type { PartyFieldProps } from './use-party-form';

type Props = PartyFieldProps & { autoFocus?: boolean };

export function NameField({ form, autoFocus }: Props): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Name"
      placeholder="Client or business"
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('gstin')}
    />
  );
}
