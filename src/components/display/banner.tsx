import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, toneColorNames, type Tone } from '../../theme/tokens';
import { IconButton } from '../buttons/icon-button';
import { TextButton } from '../buttons/text-button';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Adds a close button and moves `action` below the text. */
  onDismiss?: () => void;
};

export function Banner({
  icon,
  title,
  message,
  tone = 'dueToday',
  action,
  onDismiss,
}: Props): ReactNode {
  const { foreground, container } = toneColorNames[tone];
  const backgroundColor = useColors()[container];
  const actionButton = action && <TextButton {...action} color={foreground} isUnderlined />;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color={foreground} style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
        {onDismiss && action && <View style={styles.stackedAction}>{actionButton}</View>}
      </View>
      {onDismiss ? (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            label={`Dismiss: ${title}`}
            color={foreground}
            onPress={onDismiss}
          />
        </View>
      ) : (
        actionButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    paddingHorizontal: 14,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  title: { fontSize: 14, lineHeight: 20 },
  stackedAction: { alignSelf: 'flex-start', marginBottom: -spacing.md, marginTop: -spacing.xs },
  dismissButton: { alignSelf: 'flex-start', marginHorizontal: -spacing.md },
});
