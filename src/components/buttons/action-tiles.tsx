import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Touchable } from './touchable';

export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

type Props = { icon: IconName; label: string; accessibilityLabel?: string; onPress: () => void };

export function ActionTile({ icon, label, accessibilityLabel = label, onPress }: Props): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="chip" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  label: { textAlign: 'center' },
});
