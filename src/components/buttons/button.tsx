import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tonal' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; container: ColorName }> = {
  filled: { foreground: 'onPrimary', container: 'primary' },
  tonal: { foreground: 'primary', container: 'primaryContainer' },
  destructive: { foreground: 'surface', container: 'overdue' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows an activity indicator and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { foreground, container } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
