import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/buttons/icon-button';
import { AppText } from '../../components/display/app-text';
import { Card } from '../../components/layout/card';
import { formatFinancialYear } from '../../domain/formatting/date-formats';

type Props = { startYear: number; onChange: (startYear: number) => void };

export function YearStepper({ startYear, onChange }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label="Previous year"
        color="secondaryText"
        onPress={() => onChange(startYear - 1)}
      />
      <AppText variant="rowTitle" aria-live="polite">
        {formatFinancialYear(startYear)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next year"
        color="secondaryText"
        onPress={() => onChange(startYear + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
