import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { Card } from '../../../components/layout/card';
import { useColors } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

const EXAMPLE_COLUMNS = [
  ['Name', 'Ajanta Stores', 'Bharat Cycles', 'Chenab Silks'],
  ['GSTIN', '27AAMFA…', '29AATFB…', '03AALFC…'],
  ['Dealer type', 'Regular', 'Composition', 'QRMP'],
];

/** Introduces the import with a drawing of a sheet. */
export function ExampleSheet(): ReactNode {
  const colors = useColors();
  const headerColors = { backgroundColor: colors.doneContainer, color: colors.done };
  const bodyColors = { backgroundColor: colors.surface, color: colors.secondaryText };
  return (
    <Card style={styles.card}>
      <View
        aria-hidden
        style={[styles.grid, { backgroundColor: colors.divider, borderColor: colors.divider }]}
      >
        {EXAMPLE_COLUMNS.map((cells) => (
          <View key={cells[0]} style={styles.column}>
            {cells.map((cell, rowIndex) => (
              <AppText
                key={cell}
                variant="chip"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                allowFontScaling={false}
                style={[styles.cell, rowIndex === 0 ? headerColors : bodyColors]}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      <AppText role="heading" variant="headline">
        Bring your client list
      </AppText>
      <AppText color="secondaryText">
        Use the sheet you already keep, or an export from Tally or Zoho. You see every row before
        anything is added.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  grid: {
    flexDirection: 'row',
    gap: 1,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  column: { flexGrow: 1, gap: 1 },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
});
