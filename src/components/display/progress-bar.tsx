import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { useColors } from '../../theme/theme';
import { radii, type ColorName } from '../../theme/tokens';

type Props = {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
};

export function ProgressBar({ label, progress, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        color={colors[color]}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
