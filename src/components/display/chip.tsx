import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, toneColorNames, type Tone } from '../../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { label: string; icon?: IconName | null; tone?: Tone; isCompact?: boolean };

export function Chip({ label, icon, tone = 'neutral', isCompact = false }: Props): ReactNode {
  const { foreground, container } = toneColorNames[tone];
  const backgroundColor = useColors()[container];
  return (
    <View
      style={[
        styles.chip,
        isCompact ? styles.compactSize : styles.regularSize,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText variant={isCompact ? 'badge' : 'chip'} color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  regularSize: {
    borderRadius: radii.chip,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  compactSize: { borderRadius: 5, paddingHorizontal: 5 },
});
