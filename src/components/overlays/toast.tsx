import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { darkTheme, useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { TextButton } from '../buttons/text-button';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a `BottomBar` with one button. */
const BOTTOM_OFFSET = 84;

export type ToastAction = { label: string; onPress: () => void };

export function showToast(message: string, actions: ToastAction[] = []): void {
  const visibilityTime = actions.length > 0 ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { actions }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string, actions: ToastAction[] = []): void {
  Toast.show({
    type: 'error',
    text1: message,
    props: { actions },
    visibilityTime: LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastView({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ actions: ToastAction[] }>): ReactNode {
  const backgroundColor = useColors().toastBackground;
  if (!isVisible) return null;

  return (
    <ThemeProvider theme={darkTheme}>
      <View role="alert" style={[styles.toast, { backgroundColor }]}>
        {type === 'error' ? (
          <Icon name="alert-circle" color="overdue" size={20} />
        ) : (
          <Icon name="check-circle" color="meterProgress" size={20} />
        )}
        <AppText style={styles.message}>{text1}</AppText>
        {props.actions.map(({ label, onPress }) => (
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
    </ThemeProvider>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastView {...params} />,
  error: (params) => <ToastView {...params} />,
};

export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 14, fontSize: 14 },
});
