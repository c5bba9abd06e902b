import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** Holds a screen's main action below its scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
