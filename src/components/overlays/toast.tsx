import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { darkTheme, useColors } from '../../theme/theme';
import { radii, spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { TextButton, TEXT_BUTTON_PADDING } from '../buttons/text-button';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import { WrappingRow } from '../layout/wrapping-row';
import { ToastClearanceContext } from './toast-clearance';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export type ToastAction = { label: string; onPress: () => void };

type ToastParams = ToastConfigParams<{ actions: ToastAction[] }>;

type ToastType = 'success' | 'error';

let lastToastType: ToastType | undefined;

function presentToast(type: ToastType, message: string, actions: ToastAction[]): void {
  const isLong = type === 'error' || actions.length > 0;
  const visibilityTime = isLong ? LONG_DURATION_MS : SHORT_DURATION_MS;
  lastToastType = type;
  Toast.show({ type, text1: message, props: { actions }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, actions: ToastAction[] = []): void {
  presentToast('success', message, actions);
}

export function showErrorToast(message: string, actions: ToastAction[] = []): void {
  presentToast('error', message, actions);
}

/** An error toast stays, because it can be the only report of a failure. */
export function hideSuccessToast(): void {
  if (lastToastType === 'success') Toast.hide();
}

function ToastView({
  type,
  text1,
  props: { actions },
  hide,
  clearance,
}: ToastParams & { clearance: number }): ReactNode {
  const backgroundColor = useColors().toastBackground;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  const marginBottom = bottomInset + Math.max(clearance, TAB_BAR_HEIGHT) + spacing.md;

  const actionButtons = actions.length > 0 && (
    <View style={styles.actions}>
      {actions.map(({ label, onPress }) => (
        <TextButton
          key={label}
          label={label}
          onPress={() => {
            hide();
            onPress();
          }}
        />
      ))}
    </View>
  );

  return (
    <ThemeProvider theme={darkTheme}>
      <View role="alert" style={[styles.toast, { backgroundColor, marginBottom }]}>
        {type === 'error' ? (
          <Icon name="alert-circle" color="overdue" size={24} />
        ) : (
          <Icon name="check-circle" color="meterProgress" size={24} />
        )}
        <WrappingRow trailing={actionButtons} style={styles.content}>
          <AppText style={styles.message}>{text1}</AppText>
        </WrappingRow>
      </View>
    </ThemeProvider>
  );
}

/**
 * Renders toasts above `children`. `ToastView` positions itself, because the library reads
 * `bottomOffset` only when a toast opens and avoids the keyboard only on iOS.
 */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [clearance, setClearance] = useState(0);

  function renderToast(params: ToastParams): ReactNode {
    return params.isVisible && <ToastView {...params} clearance={clearance} />;
  }

  return (
    <ToastClearanceContext value={setClearance}>
      {children}
      <Toast
        config={{ success: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </ToastClearanceContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: 14,
    borderRadius: radii.button,
  },
  content: { justifyContent: 'flex-end' },
  message: { fontSize: 14, paddingVertical: 2 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginVertical: -TEXT_BUTTON_PADDING,
  },
});
