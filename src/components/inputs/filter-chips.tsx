import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import type { SingleSelectProps } from './single-select';

/** Scrolls horizontally under the screen margins of its parent. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? colors.text : colors.surface },
                ]}
              >
                <AppText
                  weight="medium"
                  color={isSelected ? 'surface' : 'text'}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const CHIP_PADDING = 7;

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg, marginVertical: -CHIP_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, paddingVertical: CHIP_PADDING },
  chip: { borderRadius: radii.full, paddingHorizontal: 14, paddingVertical: CHIP_PADDING },
  label: { fontSize: 14 },
});
