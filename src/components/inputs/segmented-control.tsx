import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import type { SingleSelectProps } from './single-select';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.surface : colors.surfaceVariant;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, { backgroundColor }]}>
              <AppText
                variant="rowTitle"
                color={isSelected ? 'text' : 'secondaryText'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING, marginVertical: -spacing.xs },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.field,
  },
  touchTarget: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs + TRACK_PADDING,
  },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.field - TRACK_PADDING },
  label: { fontSize: 14, textAlign: 'center' },
});
