import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { PILL_TOUCH_PADDING, RadioPills, type PillAppearance } from './radio-pills';
import type { SingleSelectProps } from './single-select';

const CHIP_APPEARANCE: PillAppearance = {
  selectedColors: { foreground: 'surface', container: 'text' },
  unselectedColors: { foreground: 'text', container: 'surface' },
  weight: 'medium',
  pillStyle: { borderRadius: radii.full, paddingHorizontal: 14 },
};

/** Scrolls horizontally under the screen margins of its parent. */
export function FilterChips<Value>({ label, ...selectProps }: SingleSelectProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <RadioPills {...selectProps} appearance={CHIP_APPEARANCE} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg, marginVertical: -PILL_TOUCH_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
