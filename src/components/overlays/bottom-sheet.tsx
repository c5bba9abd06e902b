import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { useBackHandler } from '../navigation/use-back-handler';
import { ModalPortal } from './modal-portal';
import { hideSuccessToast } from './toast';

const ENTRY_OFFSET = 240;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_ANIMATION = { duration: 180 };

type Props = {
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Makes the sheet full height and leaves scrolling to `children`, such as a FlashList. */
  hasVirtualizedList?: boolean;
  children?: ReactNode;
};

/**
 * Opens when mounted. It renders in a `ModalPortal`, so `children` do not receive the screen's
 * React contexts, and a text input among them must keep its state inside `children`: a value passed
 * through the portal arrives one render late and moves the cursor.
 */
export function BottomSheet(props: Props): ReactNode {
  const isScreenFocused = useIsFocused();
  // An open keyboard or toast would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
    hideSuccessToast();
  }, []);
  if (!isScreenFocused) return null;

  return (
    <ModalPortal>
      <SheetOverlay {...props} />
    </ModalPortal>
  );
}

function SheetOverlay({
  title,
  onDismiss,
  footer,
  hasVirtualizedList = false,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const sheetPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withTiming(0, SLIDE_ANIMATION));
    },
  });

  useEffect(() => offset.set(withTiming(0, SLIDE_ANIMATION)), [offset]);
  useBackHandler(onDismiss);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        role="button"
        aria-label="Close sheet"
        onPress={() => onDismiss()}
        style={[!hasVirtualizedList && styles.flexible, { minHeight: insets.top + spacing.xxl }]}
      />
      <Animated.View
        style={[
          styles.sheet,
          hasVirtualizedList && styles.flexible,
          {
            backgroundColor: colors.background,
            borderColor: colors.divider,
            paddingBottom: insets.bottom + spacing.md,
          },
          sheetPosition,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
          </View>
        </GestureDetector>
        {hasVirtualizedList ? (
          <View style={[styles.flexible, styles.content]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  flexible: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: 10, paddingBottom: spacing.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.full },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
