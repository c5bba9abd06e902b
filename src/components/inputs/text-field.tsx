import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { inputTypography, typography } from '../../theme/tokens';
import { FieldFrame, FieldMessage, type FieldMessages } from './field-frame';

export type TextFieldProps = Omit<TextInputProps, 'onBlur' | 'onFocus'> &
  FieldMessages & {
    label: string;
    trailing?: ReactNode;
    onBlur?: () => void;
    ref?: Ref<{ focus: () => void }>;
  };

export function TextField({
  label,
  error,
  warning,
  helperText,
  trailing,
  onBlur,
  ref,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: (): void => inputRef.current?.focus() }), []);

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame
          label={label}
          hasError={error !== undefined}
          isFocused={isFocused}
          trailing={trailing}
        >
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            {...inputProps}
            ref={inputRef}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { color: colors.text },
              style,
            ]}
          />
        </FieldFrame>
      </Pressable>
      <FieldMessage error={error} warning={warning} helperText={helperText} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTypography,
    minHeight: typography.body.lineHeight,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 64, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
