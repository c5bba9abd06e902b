import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { ListRow, type ListRowProps } from '../layout/list-row';

const THUMB_TRAVEL = 18;
const ANIMATION_DURATION_MS = 140;

type SwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const thumbColor = isOn ? colors.onPrimary : colors.surface;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
    </View>
  );
}

/** `label` is the accessible name. */
export function Switch({ label, isOn, onChange }: SwitchProps & { label: string }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'title' | 'leading'> & { subtitle?: string };

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  track: { width: 46, height: 28, padding: 3, borderRadius: radii.full },
  thumb: { width: 22, height: 22, borderRadius: radii.full },
});
