import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { AppText } from '../../components/display/app-text';
import { Banner } from '../../components/display/banner';
import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { toIsoDate } from '../../domain/calendar/dates';
import { formatDate, formatLongDate, formatTime } from '../../domain/formatting/date-formats';
import type { Task } from '../../domain/tasks/task';
import { useReopenTasks } from '../../query-hooks/task-edits';
import { RETENTION_DAY_COUNT } from '../../services/tasks/prune-tasks';
import { spacing } from '../../theme/tokens';

function FilingDetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.detailRow}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

export function ClosedTaskRecord({ task }: { task: Task }): ReactNode {
  const { completedAt, filingDate, arn, isNil, note } = task;
  const reopenTasks = useReopenTasks();
  if (completedAt === null) {
    return (
      <Banner
        tone="neutral"
        icon="broom"
        title="Auto-prune erased the details"
        message={`It was closed over ${RETENTION_DAY_COUNT} days ago. Its status is kept and cannot be changed.`}
      />
    );
  }

  const isDone = task.status === 'DONE';
  return (
    <RowCard>
      <ListRow
        leading={
          isDone ? <IconTile icon="check" tone="done" /> : <IconTile icon="minus" tone="neutral" />
        }
        title={isDone ? 'Marked done' : 'Closed without filing'}
        subtitle={`${formatDate(toIsoDate(completedAt))}, ${formatTime(completedAt)}`}
        trailingControl={
          <TextButton
            label={isDone ? 'Undo done' : 'Reopen'}
            onPress={() => reopenTasks.mutate([task.id])}
          />
        }
      />
      {filingDate !== null && (
        <FilingDetailRow label="Filed on" value={formatLongDate(filingDate)} />
      )}
      {arn !== null && <FilingDetailRow label="ARN" value={arn} />}
      {isNil && <FilingDetailRow label="Filed as" value="Nil return" />}
      {note !== null && <FilingDetailRow label="Note" value={note} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  detailRow: { gap: 1, paddingHorizontal: spacing.lg, paddingVertical: 9 },
});
