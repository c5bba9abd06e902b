import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { ProgressBar } from '../display/progress-bar';
import { Card } from '../layout/card';
import { useBackHandler } from '../navigation/use-back-handler';
import { ModalPortal } from './modal-portal';

type Props = {
  title: string;
  /** From 0 to 1. Omit it for work that cannot report progress. */
  progress?: number;
};

/** Blocks input while mounted. Its native indicator animates while the JavaScript thread is busy. */
export function ProgressDialog({ title, progress }: Props): ReactNode {
  const colors = useColors();
  useBackHandler(noop);
  return (
    <ModalPortal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Card style={styles.card}>
          <View aria-live="polite" style={styles.titleRow}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText variant="rowTitle" style={styles.title}>
              {title}
            </AppText>
          </View>
          {progress !== undefined && <ProgressBar label={title} progress={progress} />}
        </Card>
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
  card: { gap: spacing.lg, padding: spacing.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
});
