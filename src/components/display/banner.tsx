import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, toneColorNames, type Tone } from '../../theme/tokens';
import { IconButton } from '../buttons/icon-button';
import { TextButton, TEXT_BUTTON_PADDING } from '../buttons/text-button';
import { WrappingRow } from '../layout/wrapping-row';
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
  const actionButton = action && (
    <View style={styles.action}>
      <TextButton {...action} color={foreground} isUnderlined />
    </View>
  );
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <WrappingRow
        trailing={actionButton}
        isStacked={onDismiss !== undefined}
        style={styles.content}
      >
        <AppText variant="caption" weight="semibold" color={foreground} style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </WrappingRow>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            label={`Dismiss: ${title}`}
            color={foreground}
            onPress={onDismiss}
          />
        </View>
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
  content: { paddingVertical: spacing.md },
  title: { fontSize: 14, lineHeight: 20 },
  action: { flexShrink: 1, marginVertical: -TEXT_BUTTON_PADDING },
  dismissButton: { alignSelf: 'flex-start', marginHorizontal: -spacing.md },
});
