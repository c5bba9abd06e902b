import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../components/display/app-text';
import { useColors } from '../../../theme/theme';

const RING_SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const ANIMATION_DURATION_MS = 450;
/** "100%" fits inside the ring only up to this text scale. */
const MAX_LABEL_SCALE = 1.2;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ percentage }: { percentage: number }): ReactNode {
  const colors = useColors();
  const dashOffset = useDerivedValue(() =>
    withTiming(CIRCUMFERENCE * (1 - percentage / 100), { duration: ANIMATION_DURATION_MS }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Filed this month"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.meterTrack} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            animatedProps={arcProps}
            stroke={colors.meterProgress}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap={percentage === 0 ? 'butt' : 'round'}
          />
        </Svg>
      </View>
      <AppText
        variant="barTitle"
        weight="bold"
        color="meterText"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
