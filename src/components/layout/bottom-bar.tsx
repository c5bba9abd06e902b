import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useToastClearance } from '../overlays/toast-clearance';

/** Holds a screen's main action below its scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const paddingBottom = bottomInset + spacing.md;
  const [height, setHeight] = useState(0);
  useToastClearance(height - bottomInset);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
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
