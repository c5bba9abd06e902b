import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { PILL_TOUCH_PADDING, RadioPills, type PillAppearance } from './radio-pills';
import type { SingleSelectProps } from './single-select';

const TRACK_PADDING = 3;
/** The touch targets extend this far above and below the track. */
const TRACK_INSET = PILL_TOUCH_PADDING - TRACK_PADDING;

const SEGMENT_APPEARANCE: PillAppearance = {
  selectedColors: { foreground: 'text', container: 'selectedSegment' },
  unselectedColors: { foreground: 'secondaryText', container: 'surfaceVariant' },
  weight: 'semibold',
  pillStyle: { borderRadius: radii.field - TRACK_PADDING, paddingHorizontal: spacing.sm },
};

/** Segments that do not fit on one line wrap to the next. */
export function SegmentedControl<Value>({
  label,
  ...selectProps
}: SingleSelectProps<Value>): ReactNode {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor }]} />
      <RadioPills
        {...selectProps}
        appearance={SEGMENT_APPEARANCE}
        touchTargetStyle={styles.segment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    marginVertical: -TRACK_INSET,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    borderRadius: radii.field,
  },
  segment: { flexGrow: 1, flexShrink: 1 },
});
