import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { BottomBar } from './bottom-bar';
import { useScrollDivider } from './use-scroll-divider';

type Props = { children: ReactNode; footer: ReactNode };

/** Keeps the focused field and `footer` above the keyboard. */
export function FormContent({ children, footer }: Props): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <KeyboardAwareScrollView
        onScroll={onScroll}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
