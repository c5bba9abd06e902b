import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type ColorName } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Touchable } from './touchable';

/** The part of the touch target above the label, and below it. */
export const TEXT_BUTTON_PADDING = 12;

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  color?: ColorName;
  isUnderlined?: boolean;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  isUnderlined = false,
}: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText
        variant="rowTitle"
        color={color}
        style={[styles.label, isUnderlined && styles.underline]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: TEXT_BUTTON_PADDING,
  },
  label: { fontSize: 14, textAlign: 'center' },
  underline: { textDecorationLine: 'underline' },
});
