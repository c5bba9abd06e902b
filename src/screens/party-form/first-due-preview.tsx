import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/display/app-text';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatShortPeriod, formatWeekdayDate } from '../../domain/formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import type { ExpectedTask } from '../../domain/tasks/task';
import { useFirstDueTask } from '../../query-hooks/party-edits';
import { useToday } from '../../query-hooks/today';
import type { SavePartyInput } from '../../services/parties/save-party';

function formatFirstDueTask(task: ExpectedTask, today: IsoDate): string {
  const returnName = `${RETURN_TYPE_LABELS[task.returnType]} for ${formatShortPeriod(task.periodLabel)}`;
  const dueText = task.dueDate < today ? 'was due' : 'due';
  return `First up: ${returnName}, ${dueText} ${formatWeekdayDate(task.dueDate, today)}`;
}

export function FirstDuePreview({ draft }: { draft: SavePartyInput }): ReactNode {
  const today = useToday();
  const task = useFirstDueTask(draft);
  return (
    <AppText variant="caption" color="secondaryText" aria-live="polite" style={styles.text}>
      {draft.values.active
        ? task && formatFirstDueTask(task, today)
        : 'An inactive party gets no new returns or alerts'}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
