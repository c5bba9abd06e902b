import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';

/** Only the first one that is set is shown, in this order. */
export type FieldMessages = { error?: string; warning?: string; helperText?: string };

export function FieldMessage({ error, warning, helperText }: FieldMessages): ReactNode {
  const problem = error ?? warning;
  if (problem === undefined && helperText === undefined) return null;

  const problemColor: ColorName = error === undefined ? 'dueToday' : 'overdue';
  return (
    <View aria-live="polite" style={styles.message}>
      {problem !== undefined && <Icon name="alert-circle-outline" color={problemColor} size={18} />}
      <AppText
        variant="caption"
        color={problem === undefined ? 'secondaryText' : problemColor}
        style={styles.flexible}
      >
        {problem ?? helperText}
      </AppText>
    </View>
  );
}

type FieldFrameProps = {
  label: string;
  hasError: boolean;
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
};

/** The outline and label that `TextField` and `SelectField` share. */
export function FieldFrame({
  label,
  hasError,
  isFocused = false,
  trailing,
  children,
}: FieldFrameProps): ReactNode {
  const colors = useColors();
  const focusColor = isFocused ? 'primary' : undefined;
  const accentColor = hasError ? 'overdue' : focusColor;
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors[accentColor ?? 'outline'] },
      ]}
    >
      <View style={styles.content}>
        <AppText aria-hidden variant="chip" weight="regular" color={accentColor ?? 'secondaryText'}>
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  message: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: 14, paddingTop: spacing.xs },
  flexible: { flex: 1 },
});
