import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, radii, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from '../display/icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasBackground?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  hasBackground = false,
  isDisabled = false,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, hasBackground && { backgroundColor: colors.surface }]}>
        <Icon name={icon} color={color} size={hasBackground ? 22 : 24} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 4 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
