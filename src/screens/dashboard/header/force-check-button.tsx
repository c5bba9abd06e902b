import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { Icon } from '../../../components/display/icon';
import { useForceCheck } from '../../../query-hooks/maintenance';
import { useColors } from '../../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';

const LABEL = 'Force Check';
const ICON_SIZE = 18;

export function ForceCheckButton({ onStart }: { onStart: () => void }): ReactNode {
  const colors = useColors();
  const forceCheck = useForceCheck();

  function startForceCheck(): void {
    forceCheck.mutate();
    onStart();
  }

  return (
    <Touchable
      aria-label={LABEL}
      aria-busy={forceCheck.isPending}
      onPress={startForceCheck}
      style={styles.touchTarget}
    >
      <View style={[styles.button, { backgroundColor: colors.surface }]}>
        {forceCheck.isPending ? (
          <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors.primary} />
        ) : (
          <Icon name="refresh" color="primary" size={ICON_SIZE} />
        )}
        <AppText variant="caption" weight="semibold" color="primary">
          {LABEL}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  button: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 11,
    borderRadius: radii.card,
  },
});
