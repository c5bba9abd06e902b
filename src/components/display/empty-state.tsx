import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

/** Three overlapping cards, with `icon` on the front one. */
export function IconIllustration({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  const backCardColor = { backgroundColor: colors.surfaceVariant };
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.backCard, styles.leftCard, backCardColor]} />
      <View style={[styles.backCard, styles.rightCard, backCardColor]} />
      <View
        style={[styles.frontCard, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={[styles.textLine, backCardColor]} />
      </View>
    </View>
  );
}

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { textAlign: 'center', marginTop: spacing.md },
  message: { textAlign: 'center', lineHeight: 22, marginTop: spacing.xs, marginBottom: spacing.lg },
  illustration: { width: 180, height: 104, alignItems: 'center' },
  backCard: { position: 'absolute', top: 14, width: 72, height: 82, borderRadius: radii.card },
  leftCard: { left: 12, transform: [{ rotate: '-10deg' }] },
  rightCard: { right: 12, transform: [{ rotate: '10deg' }] },
  frontCard: {
    width: 88,
    height: 98,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: radii.meter,
    borderWidth: 1,
  },
  textLine: { width: 40, height: 6, borderRadius: radii.full },
});
