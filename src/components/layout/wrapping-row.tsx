import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';

type Props = {
  children: ReactNode;
  trailing: ReactNode;
  /** Puts `trailing` below `children` at any width. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
};

/**
 * Fills the remaining width of a parent row. `trailing` is beside `children` while it leaves them
 * 62% of that width, and below them otherwise, as at large text sizes.
 */
export function WrappingRow({ children, trailing, isStacked = false, style }: Props): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.content, isStacked && styles.fullWidth]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  content: { width: '62%', flexGrow: 1, gap: 1 },
  fullWidth: { width: '100%' },
});
