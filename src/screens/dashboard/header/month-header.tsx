import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { getYear, type IsoMonth } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import { spacing } from '../../../theme/tokens';

/** Takes no width of its own. A year that does not fit wraps below the spacer and is clipped. */
function OptionalYear({ year }: { year: number }): ReactNode {
  return (
    <View style={styles.yearContainer}>
      <View style={styles.yearRow}>
        <View style={styles.yearSpacer} />
        <AppText variant="title">{year}</AppText>
      </View>
    </View>
  );
}

type Props = {
  month: IsoMonth;
  /** The actions at the trailing edge. They move below the title at large text sizes. */
  children: ReactNode;
};

export function MonthHeader({ month, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={formatMonth(month)} style={styles.title}>
        <AppText variant="title">{dayjs(month).format('MMMM')}</AppText>
        <OptionalYear year={getYear(month)} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexDirection: 'row' },
  yearContainer: { flexGrow: 1, overflow: 'hidden' },
  yearRow: { position: 'absolute', inset: 0, flexDirection: 'row', flexWrap: 'wrap' },
  yearSpacer: { width: GAP, height: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
