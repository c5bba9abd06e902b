import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { TaskStatusCell } from '../../../components/tasks/task-status-cell';
import type { IsoDate, IsoMonth } from '../../../domain/calendar/dates';
import { formatShortPeriod } from '../../../domain/formatting/date-formats';
import type { GridRow } from '../../../domain/parties/financial-year-grid';
import { RETURN_TYPE_LABELS } from '../../../domain/returns/return-types';
import { getTaskDisplayStatus, TASK_DISPLAY_STATUS_LABELS } from '../../../domain/tasks/task';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

const LABEL_WIDTH = 56;
/** A month's initial fits its column only up to this text scale. */
const MAX_MONTH_SCALE = 1.3;

function useLabelWidth(): number {
  return LABEL_WIDTH * useWindowDimensions().fontScale;
}

/** "CMP-08. Apr–Jun: Filed, Jul–Sep: Overdue" */
function formatAccessibleName({ returnType, cells }: GridRow, today: IsoDate): string {
  const statuses = compact(cells.map((cell) => cell.task)).map(
    (task) =>
      `${formatShortPeriod(task.periodLabel)}: ${TASK_DISPLAY_STATUS_LABELS[getTaskDisplayStatus(task, today)]}`,
  );
  return `${RETURN_TYPE_LABELS[returnType]}. ${statuses.join(', ')}`;
}

function MonthHeader({ months }: { months: IsoMonth[] }): ReactNode {
  const paddingLeft = useLabelWidth();
  return (
    <View aria-hidden style={[styles.row, { paddingLeft }]}>
      {months.map((month) => (
        <AppText
          key={month}
          variant="badge"
          weight="regular"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_MONTH_SCALE}
          style={styles.month}
        >
          {formatShortPeriod(month).charAt(0)}
        </AppText>
      ))}
    </View>
  );
}

function ReturnRow({ row, today }: { row: GridRow; today: IsoDate }): ReactNode {
  const width = useLabelWidth();
  const borderColor = useColors().divider;
  return (
    <View accessible role="img" aria-label={formatAccessibleName(row, today)} style={styles.row}>
      <AppText variant="badge" weight="regular" color="secondaryText" style={{ width }}>
        {RETURN_TYPE_LABELS[row.returnType]}
      </AppText>
      {row.cells.map(({ startMonth, monthCount, task }) => (
        <View key={startMonth} style={{ flex: monthCount }}>
          {task ? (
            <TaskStatusCell status={getTaskDisplayStatus(task, today)} style={styles.cell} />
          ) : (
            <View style={[styles.cell, styles.emptyCell, { borderColor }]} />
          )}
        </View>
      ))}
    </View>
  );
}

type Props = { months: IsoMonth[]; rows: GridRow[]; today: IsoDate };

/** The cells are too small to press. A screen reader reads each row as one element. */
export function ReturnGrid({ months, rows, today }: Props): ReactNode {
  return (
    <View style={styles.grid}>
      <MonthHeader months={months} />
      {rows.map((row) => (
        <ReturnRow key={row.key} row={row} today={today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
  cell: { height: 22, marginHorizontal: 1.5, borderRadius: 6 },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed' },
});
