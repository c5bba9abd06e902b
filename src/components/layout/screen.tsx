import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useScrollDivider } from './use-scroll-divider';

/** The root of every screen. The last child applies the bottom safe area inset. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return <View style={[styles.screen, padding, { backgroundColor }]}>{children}</View>;
}

type ScrollContentProps = { children: ReactNode; ref?: Ref<ComponentRef<typeof ScrollView>> };

/** A scrolling column with the screen margins and a gap between its children. */
export function ScrollContent({ children, ref }: ScrollContentProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <ScrollView
        ref={ref}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
