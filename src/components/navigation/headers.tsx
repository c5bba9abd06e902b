import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../buttons/icon-button';
import { AppText } from '../display/app-text';
import { goBack } from './go-back';

/** In both headers, `children` are the actions at the trailing edge. */
type TabHeaderProps = { title: string; children?: ReactNode };

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

type StackHeaderProps = {
  title?: string;
  navigationIcon?: 'arrow-left' | 'close';
  onNavigate?: () => void;
  children?: ReactNode;
};

export function StackHeader({
  title,
  navigationIcon = 'arrow-left',
  onNavigate = goBack,
  children,
}: StackHeaderProps): ReactNode {
  const label = navigationIcon === 'close' ? 'Close' : 'Back';
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton icon={navigationIcon} label={label} onPress={onNavigate} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="barTitle" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tabHeader: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  stackHeader: { paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
