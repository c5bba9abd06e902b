import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/**
 * The base of every control: a `Pressable` with the button role and pressed and disabled styles.
 * It ignores a press once its screen has lost focus, so that a double tap navigates only once.
 */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={(event) => {
        if (navigation.isFocused()) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
