import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, toneColorNames, type Tone } from '../../theme/tokens';
import { AppText } from './app-text';

type Props = { label: string; tone?: Tone; isCompact?: boolean };

export function Chip({ label, tone = 'neutral', isCompact = false }: Props): ReactNode {
  const { foreground, container } = toneColorNames[tone];
  const backgroundColor = useColors()[container];
  return (
    <View style={[isCompact ? styles.compactChip : styles.chip, { backgroundColor }]}>
      <AppText variant={isCompact ? 'badge' : 'chip'} color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.chip, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  compactChip: { borderRadius: 5, paddingHorizontal: 5 },
});
