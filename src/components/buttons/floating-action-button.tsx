import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { useToastClearance } from '../overlays/toast-clearance';
import { Button } from './button';

const BUTTON_HEIGHT = 56;

/** The bottom padding that keeps the last row of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = spacing.lg + BUTTON_HEIGHT + spacing.xl;

type Props = { label: string; onPress: () => void };

export function FloatingActionButton({ label, onPress }: Props): ReactNode {
  useToastClearance(TAB_BAR_HEIGHT + spacing.lg + BUTTON_HEIGHT);
  return <Button icon="plus" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: BUTTON_HEIGHT,
    borderRadius: 18,
    boxShadow: '0 6px 16px #3344C44D',
  },
});
