import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { toIsoMonth } from '../../domain/calendar/dates';
import { getFinancialYearStartYear } from '../../domain/calendar/periods';
import { formatFinancialYear } from '../../domain/formatting/date-formats';
import { useToday } from '../../query-hooks/today';

type Props = { startYear: number; onChangeYear: (startYear: number) => void };

export function EmptyRegister({ startYear, onChangeYear }: Props): ReactNode {
  const currentStartYear = getFinancialYearStartYear(toIsoMonth(useToday()));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<IconIllustration icon="table-large" />}
        title={`No returns in ${formatFinancialYear(startYear)}`}
        message="The register runs from the day you add a party to a year ahead."
      >
        {startYear === currentStartYear ? (
          <Button icon="plus" label="Add party" onPress={() => router.push('/party/new')} />
        ) : (
          <Button
            variant="tonal"
            label={`Go to ${formatFinancialYear(currentStartYear)}`}
            onPress={() => onChangeYear(currentStartYear)}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
