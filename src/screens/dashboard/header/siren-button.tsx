import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '../../../components/buttons/icon-button';
import { Touchable } from '../../../components/buttons/touchable';
import { Icon } from '../../../components/display/icon';
import { showToast } from '../../../components/overlays/toast';
import { formatCount } from '../../../domain/formatting/text-formats';
import { useColors } from '../../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';

const PULSE_DURATION_MS = 1400;
const INFINITE_REPETITIONS = -1;
const IDLE_MESSAGE = 'Nothing is overdue or due today';

function PulsingHalo(): ReactNode {
  const backgroundColor = useColors().siren;
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.55 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.5 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), INFINITE_REPETITIONS));
  }, [progress]);

  return (
    <Animated.View testID="siren-halo" style={[styles.circle, { backgroundColor }, pulseStyle]} />
  );
}

type Props = {
  /** The number of tasks that are overdue or due today. */
  urgentCount: number;
  /** Called only while `urgentCount` is positive. */
  onPress: () => void;
};

export function SirenButton({ urgentCount, onPress }: Props): ReactNode {
  const backgroundColor = useColors().siren;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  if (urgentCount === 0) {
    return (
      <IconButton
        hasBackground
        icon="alarm-light-outline"
        color="outline"
        label={IDLE_MESSAGE}
        onPress={() => showToast(IDLE_MESSAGE)}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${formatCount(urgentCount, 'return')} overdue or due today`}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isFocused && !isMotionReduced && <PulsingHalo />}
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name="alarm-light" color="meterText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  circle: {
    position: 'absolute',
    inset: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
