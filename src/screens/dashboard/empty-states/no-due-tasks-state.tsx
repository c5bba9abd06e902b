import type { ReactNode } from 'react';

import { Button } from '../../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../../components/display/empty-state';
import { addMonths, toIsoMonth, type IsoDate } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import { getRollingYearEndMonth } from '../../../domain/tasks/expected-tasks';
import { WORKFLOW_STATUS_LABELS } from '../../../domain/tasks/task';
import type { FilterOptions } from '../due-date-list/use-due-date-list';

type Props = {
  filterOptions: FilterOptions;
  searchText: string | undefined;
  today: IsoDate;
  onChange: (filterOptions: FilterOptions) => void;
};

export function NoDueTasksState({ filterOptions, searchText, today, onChange }: Props): ReactNode {
  const { month, workflowStatus } = filterOptions;
  if (workflowStatus) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="filter-outline" />}
        title="No returns match"
        message={`None is marked ${WORKFLOW_STATUS_LABELS[workflowStatus]}.`}
      >
        <Button
          variant="tonal"
          label="Show any progress"
          onPress={() => onChange({ month, workflowStatus: null })}
        />
      </EmptyState>
    );
  }

  const isLastMonth = month === getRollingYearEndMonth(today);
  const suggestedMonth = isLastMonth ? toIsoMonth(today) : addMonths(month, 1);
  const message = searchText
    ? `Nothing is pending for “${searchText}” in ${formatMonth(month)}.`
    : `${formatMonth(month)} has no pending returns, and nothing is overdue.`;
  return (
    <EmptyState
      illustration={<IconIllustration icon="check-all" tone="done" />}
      title={searchText ? 'No returns match' : 'Nothing left to file'}
      message={message}
    >
      <Button
        variant="tonal"
        label={`Show ${formatMonth(suggestedMonth)}`}
        onPress={() => onChange({ month: suggestedMonth, workflowStatus })}
      />
    </EmptyState>
  );
}
