import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Touchable } from './touchable';

/** The share of the row's width that remains after the gaps between four tiles. */
const TILES_WIDTH_PERCENT = 90;

/** Tiles have equal widths. A wider label, as at large text sizes, makes the row wrap. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  const minWidth = `${TILES_WIDTH_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { minWidth }]}>{tile}</View>,
      )}
    </View>
  );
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
  tile: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { textAlign: 'center' },
});
