import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';

type SectionHeaderProps = {
  title: string;
  /** A string is rendered in the style of `title`. */
  trailing?: ReactNode;
};

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.trailingText}
        >
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  trailingText: { flexShrink: 1, textAlign: 'right' },
});
