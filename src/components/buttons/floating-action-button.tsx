import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from './button';

/** The bottom padding that keeps the last row of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

type Props = { label: string; onPress: () => void };

export function FloatingActionButton({ label, onPress }: Props): ReactNode {
  return <Button icon="plus" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 54,
    borderRadius: 18,
    boxShadow: '0 6px 16px #3344C44D',
  },
});
