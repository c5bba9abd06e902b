import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import {
  getCompletionPercentage,
  type MonthSummary,
} from '../../../domain/dashboard/month-summary';
import { formatNumber } from '../../../domain/formatting/text-formats';
import { useColors } from '../../../theme/theme';
import { darkColors, radii, spacing, type ColorName } from '../../../theme/tokens';
import { ProgressRing } from './progress-ring';

type StatusCountProps = { label: string; count: number; color: ColorName };

function StatusCount({ label, count, color }: StatusCountProps): ReactNode {
  // The meter has a dark background in both color schemes.
  const countColor = darkColors[count === 0 ? 'meterLabel' : color];
  return (
    <View accessible>
      <AppText variant="barTitle" style={{ color: countColor }}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="chip" weight="regular" color="meterLabel">
        {label}
      </AppText>
    </View>
  );
}

export function CompletionMeter({ summary }: { summary: MonthSummary }): ReactNode {
  const backgroundColor = useColors().meterBackground;
  const { doneCount, totalCount, overdueCount, dueTodayCount, upcomingCount } = summary;
  const hasPendingTasks = overdueCount + dueTodayCount + upcomingCount > 0;

  return (
    <View style={[styles.meter, { backgroundColor }]}>
      <ProgressRing percentage={getCompletionPercentage(doneCount, totalCount)} />
      <View style={styles.details}>
        <View accessible style={styles.total}>
          <AppText variant="headline" color="meterText">
            {formatNumber(doneCount)} of {formatNumber(totalCount)}
          </AppText>
          {totalCount > 0 && <AppText color="meterLabel">filed</AppText>}
        </View>
        {hasPendingTasks ? (
          <View style={styles.statusCounts}>
            <StatusCount label="Overdue" count={overdueCount} color="overdue" />
            <StatusCount label="Due today" count={dueTodayCount} color="dueToday" />
            <StatusCount label="Upcoming" count={upcomingCount} color="meterText" />
          </View>
        ) : (
          <AppText variant="caption" color="meterLabel">
            {totalCount === 0 ? 'Nothing due this month' : 'All done for this month'}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.meter,
  },
  details: { flex: 1, gap: 6 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  statusCounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
