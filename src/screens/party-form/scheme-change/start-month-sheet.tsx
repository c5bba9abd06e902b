import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { Card } from '../../../components/layout/card';
import { Section } from '../../../components/layout/section-header';
import { BottomSheet } from '../../../components/overlays/bottom-sheet';
import type { IsoMonth } from '../../../domain/calendar/dates';
import { getFinancialYearStartYear } from '../../../domain/calendar/periods';
import {
  formatFinancialYear,
  formatMonth,
  formatShortPeriod,
} from '../../../domain/formatting/date-formats';
import { useColors } from '../../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';

type MonthButtonProps = { month: IsoMonth; isSelected: boolean; onPress: () => void };

function MonthButton({ month, isSelected, onPress }: MonthButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={formatMonth(month)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.month, isSelected && { backgroundColor: colors.primary }]}
    >
      <AppText weight="medium" color={isSelected ? 'onPrimary' : 'text'}>
        {formatShortPeriod(month)}
      </AppText>
    </Touchable>
  );
}

type Props = {
  title: string;
  months: IsoMonth[];
  selectedMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onDismiss: () => void;
};

export function StartMonthSheet({
  title,
  months,
  selectedMonth,
  onChange,
  onDismiss,
}: Props): ReactNode {
  const monthsByYear = groupBy(months, (month) =>
    formatFinancialYear(getFinancialYearStartYear(month)),
  );
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title} style={styles.years}>
        {Object.entries(monthsByYear).map(([yearName, yearMonths]) => (
          <Section key={yearName} title={yearName}>
            <Card style={styles.months}>
              {yearMonths.map((month) => (
                <MonthButton
                  key={month}
                  month={month}
                  isSelected={month === selectedMonth}
                  onPress={() => onChange(month)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  years: { gap: spacing.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  // Six to a row, or fewer when the text is enlarged.
  month: {
    flexGrow: 1,
    minWidth: '16%',
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
});
