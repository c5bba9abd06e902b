import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

/** Shows `text` as an outgoing chat message. */
export function MessagePreview({ text }: { text: string }): ReactNode {
  const backgroundColor = useColors().primaryContainer;
  return (
    <View style={[styles.container, { backgroundColor }]}>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
  },
  text: { fontSize: 14, lineHeight: 22 },
});
