import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { Icon } from '../../components/display/icon';
import { RowCard } from '../../components/layout/card';
import { Section } from '../../components/layout/section-header';
import type { RecordCounts } from '../../domain/backup/backup';
import { formatNumber } from '../../domain/formatting/text-formats';
import { spacing } from '../../theme/tokens';

const ROWS: { label: string; countName: keyof RecordCounts }[] = [
  { label: 'Parties', countName: 'partyCount' },
  { label: 'Filed returns', countName: 'doneTaskCount' },
  { label: 'Reminders', countName: 'reminderCount' },
  { label: 'Extensions', countName: 'extensionCount' },
];

type RowProps = { label: string; currentCount: number; newCount: number };

function ComparisonRow({ label, currentCount, newCount }: RowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(currentCount)} now, ${formatNumber(newCount)} after`}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <AppText color="secondaryText">{formatNumber(currentCount)}</AppText>
      <Icon name="arrow-right" size={16} />
      <AppText
        variant="rowTitle"
        color={newCount < currentCount ? 'overdue' : 'text'}
        style={styles.newCount}
      >
        {formatNumber(newCount)}
      </AppText>
    </View>
  );
}

function ColumnLabels(): ReactNode {
  return (
    <View aria-hidden style={styles.columnLabels}>
      <AppText variant="caption" weight="semibold" color="secondaryText">
        Now
      </AppText>
      <AppText variant="caption" weight="semibold" color="secondaryText" style={styles.newCount}>
        After
      </AppText>
    </View>
  );
}

type Props = { currentCounts: RecordCounts; newCounts: RecordCounts };

/** Omits each kind of record, other than parties, that neither side has. */
export function RecordComparison({ currentCounts, newCounts }: Props): ReactNode {
  const rows = ROWS.filter(
    ({ countName }) =>
      countName === 'partyCount' || currentCounts[countName] > 0 || newCounts[countName] > 0,
  );
  return (
    <Section title="On this phone" trailing={<ColumnLabels />}>
      <RowCard>
        {rows.map(({ label, countName }) => (
          <ComparisonRow
            key={countName}
            label={label}
            currentCount={currentCounts[countName]}
            newCount={newCounts[countName]}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  newCount: { minWidth: 56 },
  columnLabels: { flexDirection: 'row', gap: 40, paddingRight: 10 },
});
