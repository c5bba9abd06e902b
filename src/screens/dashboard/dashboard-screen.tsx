import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import type { MonthSummary } from '../../domain/dashboard/month-summary';
import { useToday } from '../../query-hooks/today';
import { DashboardList } from './dashboard-list';
import { ForceCheckButton } from './header/force-check-button';
import { MonthHeader } from './header/month-header';
import { SearchHeader } from './header/search-header';
import { SirenButton } from './header/siren-button';
import { SelectionBar } from './selection/selection-bar';
import { SelectionHeader } from './selection/selection-header';
import { useBulkEdits, type BulkEdits } from './selection/use-bulk-edits';
import { useDashboardState, type DashboardState } from './use-dashboard-state';

type HeaderProps = { summary: MonthSummary; state: DashboardState; bulkEdits: BulkEdits };

function DashboardHeader({ summary, state, bulkEdits }: HeaderProps): ReactNode {
  if (state.selection.isActive) {
    return <SelectionHeader selection={state.selection} bulkEdits={bulkEdits} />;
  }
  if (state.searchText !== null) {
    return (
      <SearchHeader
        searchText={state.searchText}
        onChange={state.changeSearchText}
        onClose={() => state.changeSearchText(null)}
      />
    );
  }
  return (
    <MonthHeader month={toIsoMonth(state.today)}>
      <ForceCheckButton onStart={state.partyTree.refreshOrder} />
      <SirenButton
        urgentCount={summary.overdueCount + summary.dueTodayCount}
        onPress={state.showDueTasks}
      />
    </MonthHeader>
  );
}

function DashboardContent({ today }: { today: IsoDate }): ReactNode {
  const state = useDashboardState(today);
  const { selection } = state;
  const { dashboard } = state.partyTree;
  const bulkEdits = useBulkEdits(dashboard?.partyCounts.ACTIVE ?? 0, selection.endSelection);
  if (!dashboard) return null;

  return (
    <>
      <DashboardHeader summary={dashboard.summary} state={state} bulkEdits={bulkEdits} />
      <DashboardList dashboard={dashboard} state={state} />
      {selection.isActive && (
        <SelectionBar taskIds={selection.taskIds} onComplete={bulkEdits.completeTasks} />
      )}
      {bulkEdits.isShowingProgress && <ProgressDialog title="Updating returns" />}
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const { notificationId } = useLocalSearchParams();
  // A new date or a tapped briefing resets the search and the filters, which can hide due tasks.
  return (
    <Screen>
      <DashboardContent key={`${today} ${notificationId}`} today={today} />
    </Screen>
  );
}
