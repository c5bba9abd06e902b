import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Touchable } from './touchable';

/** Four tiles fit on a 360-point screen at the default text size. */
const MIN_TILE_WIDTH = 74;

export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

type Props = { icon: IconName; label: string; accessibilityLabel?: string; onPress: () => void };

export function ActionTile({ icon, label, accessibilityLabel = label, onPress }: Props): ReactNode {
  const backgroundColor = useColors().surface;
  const width = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor, width }]}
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
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  label: { textAlign: 'center' },
});
