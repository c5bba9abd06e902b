import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, type ColorName, type FontWeight } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import type { SingleSelectProps } from './single-select';

/** The part of the touch target above a pill, and below it. */
export const PILL_TOUCH_PADDING = 7;

type PillColors = { foreground: ColorName; container: ColorName };

export type PillAppearance = {
  selectedColors: PillColors;
  unselectedColors: PillColors;
  weight: FontWeight;
  pillStyle: ViewStyle;
};

type Props<Value> = Omit<SingleSelectProps<Value>, 'label'> & {
  appearance: PillAppearance;
  touchTargetStyle?: StyleProp<ViewStyle>;
};

/** The radio buttons of `FilterChips` and `SegmentedControl`. */
export function RadioPills<Value>({
  options,
  value,
  onChange,
  appearance: { selectedColors, unselectedColors, weight, pillStyle },
  touchTargetStyle,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return options.map((option) => {
    const isSelected = option.value === value;
    const { foreground, container } = isSelected ? selectedColors : unselectedColors;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.touchTarget, touchTargetStyle]}
      >
        <View style={[styles.pill, pillStyle, { backgroundColor: colors[container] }]}>
          <AppText weight={weight} color={foreground} style={styles.label}>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_TARGET, paddingVertical: PILL_TOUCH_PADDING },
  pill: { paddingVertical: 7 },
  label: { fontSize: 14, textAlign: 'center' },
});
