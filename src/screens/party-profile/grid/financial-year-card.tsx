import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { Icon } from '../../../components/display/icon';
import { Card } from '../../../components/layout/card';
import { OptionSheet } from '../../../components/overlays/option-sheet';
import { formatFinancialYear } from '../../../domain/formatting/date-formats';
import {
  buildFinancialYearGrid,
  findDefaultStartYear,
  listTaskStartYears,
} from '../../../domain/parties/financial-year-grid';
import type { Task } from '../../../domain/tasks/task';
import { useToday } from '../../../query-hooks/today';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { ReturnGrid } from './return-grid';

type YearSelectorProps = {
  startYears: number[];
  startYear: number;
  onChange: (startYear: number) => void;
};

function YearSelector({ startYears, startYear, onChange }: YearSelectorProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = <AppText variant="rowTitle">{formatFinancialYear(startYear)}</AppText>;
  if (startYears.length === 1) return title;

  return (
    <>
      <Touchable
        aria-label={`Financial year: ${formatFinancialYear(startYear)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.yearButton}
      >
        {title}
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          label="Financial year"
          options={startYears.map((year) => ({ value: year, label: formatFinancialYear(year) }))}
          value={startYear}
          onChange={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Renders nothing for a party without tasks. */
export function FinancialYearCard({ tasks }: { tasks: Task[] }): ReactNode {
  const today = useToday();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const startYears = listTaskStartYears(tasks);
  const startYear =
    startYears.find((year) => year === chosenYear) ?? findDefaultStartYear(startYears, today);
  if (startYear === undefined) return null;

  const { months, rows, filedOrOverdueCount, onTimeCount } = buildFinancialYearGrid(
    tasks,
    startYear,
    today,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <YearSelector startYears={startYears} startYear={startYear} onChange={setChosenYear} />
        <AppText variant="caption" color="secondaryText">
          {filedOrOverdueCount === 0
            ? 'Nothing filed yet'
            : `${onTimeCount} of ${filedOrOverdueCount} filed on time`}
        </AppText>
      </View>
      <ReturnGrid months={months} rows={rows} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: 14 },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  yearButton: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
