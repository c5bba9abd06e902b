import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { inputTypography, MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../buttons/icon-button';
import { Icon } from '../display/icon';

const MAX_SEARCH_LENGTH = 100;

type Props = {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ placeholder, value, onChangeText, autoFocus }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.button,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
