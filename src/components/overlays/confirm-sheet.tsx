import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../buttons/button';
import { AppText } from '../display/app-text';
import { BottomSheet } from './bottom-sheet';

type SheetActionsProps = {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function SheetActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  onDismiss,
}: SheetActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <Button variant="tonal" label={cancelLabel} onPress={onDismiss} style={styles.cancelButton} />
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        isDisabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
    </View>
  );
}

export function SheetMessage({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText color="secondaryText" style={styles.message}>
      {children}
    </AppText>
  );
}

type ConfirmSheetProps = SheetActionsProps & {
  title: string;
  message?: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  children,
  ...actionProps
}: ConfirmSheetProps): ReactNode {
  return (
    <BottomSheet
      title={title}
      onDismiss={actionProps.onDismiss}
      footer={<SheetActions {...actionProps} />}
    >
      {message !== undefined && <SheetMessage>{message}</SheetMessage>}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cancelButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 5, flexShrink: 1 },
  message: { paddingHorizontal: spacing.xs, lineHeight: 22 },
});
