import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/buttons/touchable';
import { AppText } from '../../components/display/app-text';
import { Icon } from '../../components/display/icon';
import { TaskStatusCell } from '../../components/tasks/task-status-cell';
import type { IsoDate } from '../../domain/calendar/dates';
import type { Period } from '../../domain/calendar/periods';
import { formatPeriod, formatShortPeriod } from '../../domain/formatting/date-formats';
import { getFilingMonth, type RegisterRow } from '../../domain/tasks/register';
import { getTaskDisplayStatus, TASK_DISPLAY_STATUS_LABELS } from '../../domain/tasks/task';
import { useColors } from '../../theme/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import type { GridGeometry } from './grid-geometry';

type LayoutProps = { geometry: GridGeometry; scrollOffset: Animated.Value };
type RowProps = LayoutProps & { today: IsoDate };
type GridRowProps = LayoutProps & {
  renderCell: (period: Period) => ReactNode;
  children?: ReactNode;
};

/** `children` fill the first cell, which is translated by `scrollOffset` and so appears fixed. */
function GridRow({ geometry, scrollOffset, renderCell, children }: GridRowProps): ReactNode {
  const fixedCellStyle = {
    width: geometry.nameWidth,
    backgroundColor: useColors().surface,
    transform: [{ translateX: scrollOffset }],
  };
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.fixedCell, fixedCellStyle]}>{children}</Animated.View>
      {geometry.periods.map((period) => (
        <View key={period.label} style={{ width: geometry.columnWidth }}>
          {renderCell(period)}
        </View>
      ))}
    </View>
  );
}

export function GridHeaderRow({ today, ...layoutProps }: RowProps): ReactNode {
  const filingMonth = getFilingMonth(today);

  function renderHeading({ label, startMonth, endMonth }: Period): ReactNode {
    const isBeingFiled = startMonth <= filingMonth && filingMonth <= endMonth;
    return (
      <AppText
        variant="chip"
        weight={isBeingFiled ? 'bold' : 'regular'}
        color={isBeingFiled ? 'text' : 'secondaryText'}
        style={styles.heading}
      >
        {formatShortPeriod(label)}
      </AppText>
    );
  }

  return (
    <GridRow {...layoutProps} renderCell={renderHeading}>
      {layoutProps.geometry.hasHiddenColumns && (
        <View aria-hidden style={styles.scrollHint}>
          <Icon name="swap-horizontal" size={16} />
          <AppText variant="chip" weight="regular" color="secondaryText">
            Swipe for more
          </AppText>
        </View>
      )}
    </GridRow>
  );
}

export const GridPartyRow = memo(function GridPartyRow({
  row,
  today,
  ...layoutProps
}: RowProps & { row: RegisterRow }): ReactNode {
  function renderTask({ endMonth }: Period): ReactNode {
    const task = row.tasksByEndMonth[endMonth];
    if (!task) return null;
    const status = getTaskDisplayStatus(task, today);
    return (
      <Touchable
        aria-label={`${row.name}, ${formatPeriod(task.periodLabel)}: ${TASK_DISPLAY_STATUS_LABELS[status]}`}
        onPress={() => router.push(`/task/${task.id}`)}
        style={styles.touchTarget}
      >
        <TaskStatusCell status={status} style={styles.status} />
      </Touchable>
    );
  }

  return (
    <GridRow {...layoutProps} renderCell={renderTask}>
      <AppText variant="caption" weight="medium" numberOfLines={2}>
        {row.name}
      </AppText>
      {!row.active && (
        <AppText variant="badge" weight="regular" color="secondaryText">
          Inactive
        </AppText>
      )}
    </GridRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fixedCell: { zIndex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 14 },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs, textAlign: 'center' },
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  touchTarget: { height: MIN_TOUCH_TARGET, padding: spacing.xs },
  status: { flex: 1 },
});
