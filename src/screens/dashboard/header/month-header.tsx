import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { getYear, type IsoMonth } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import { spacing } from '../../../theme/tokens';
import { ForceCheckButton } from './force-check-button';
import { SirenButton } from './siren-button';

/** Takes no width of its own. A year that does not fit wraps below the spacer and is clipped. */
function OptionalYear({ year }: { year: number }): ReactNode {
  return (
    <View style={styles.yearContainer}>
      <View style={styles.yearRow}>
        <View style={styles.yearSpacer} />
        <AppText variant="title">&nbsp;{year}</AppText>
      </View>
    </View>
  );
}

type Props = {
  month: IsoMonth;
  /** The number of tasks that are overdue or due today. */
  urgentCount: number;
  onForceCheck: () => void;
  onShowDueTasks: () => void;
};

/** The buttons move below the title at large text sizes. */
export const MonthHeader = memo(function MonthHeader(props: Props): ReactNode {
  const { month, urgentCount, onForceCheck, onShowDueTasks } = props;
  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={formatMonth(month)} style={styles.title}>
        <AppText variant="title">{dayjs(month).format('MMMM')}</AppText>
        <OptionalYear year={getYear(month)} />
      </View>
      <View style={styles.actions}>
        <ForceCheckButton onStart={onForceCheck} />
        <SirenButton urgentCount={urgentCount} onPress={onShowDueTasks} />
      </View>
    </View>
  );
});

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
  yearSpacer: { width: 1, height: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
