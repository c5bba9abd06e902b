import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/buttons/button';
import { TextField } from '../../../components/inputs/text-field';
import { FormContent } from '../../../components/layout/form-content';
import { useDiscardGuard } from '../../../components/navigation/use-discard-guard';
import { StepHeader } from '../step-header';
import { useDiscardConfirmation } from '../use-discard-confirmation';

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: () => void;
};

export function PasteStep({ text, onChangeText, onSubmit, onBack }: Props): ReactNode {
  const hasText = text.trim() !== '';
  const { discardPrompt } = useDiscardGuard(hasText);
  const { requestDiscard, discardConfirmation } = useDiscardConfirmation(hasText, onBack);
  return (
    <>
      <StepHeader title="Paste rows" onBack={requestDiscard} />
      <FormContent
        footer={<Button label="Show preview" isDisabled={!hasText} onPress={onSubmit} />}
      >
        <TextField
          label="Rows"
          placeholder={'Ajanta Stores, Regular\nBharat Cycles, Composition'}
          helperText="Copy the rows in your sheet, then press and hold here to paste. Or type one party a line, with commas between its details. Headings are optional."
          value={text}
          onChangeText={onChangeText}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
      </FormContent>
      {discardPrompt}
      {discardConfirmation}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180, maxHeight: 280 },
});
