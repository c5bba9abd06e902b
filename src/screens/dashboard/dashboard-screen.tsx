import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import { useToday } from '../../query-hooks/today';
import { DashboardList } from './dashboard-list';
import { MonthHeader } from './header/month-header';
import { SearchHeader } from './header/search-header';
import { SelectionBar } from './selection/selection-bar';
import { SelectionHeader } from './selection/selection-header';
import { useBulkEdits } from './selection/use-bulk-edits';
import { useDashboardState, type DashboardParams } from './use-dashboard-state';

type ContentProps = { today: IsoDate; params: DashboardParams };

function DashboardContent({ today, params }: ContentProps): ReactNode {
  const state = useDashboardState(today, params);
  const { partyTree, searchText, selection } = state;
  const { dashboard } = partyTree;
  const bulkEdits = useBulkEdits(dashboard?.partyCounts.ACTIVE ?? 0, () => {
    selection.endSelection();
    // At the old offset, the next group shows the same parties, as if the edit had failed.
    state.scrollToTop();
  });
  if (!dashboard) return null;

  const { overdueCount, dueTodayCount } = dashboard.summary;
  const isSearching = searchText !== null;
  return (
    <>
      {!selection.isActive && !isSearching && (
        <MonthHeader
          month={toIsoMonth(today)}
          urgentCount={overdueCount + dueTodayCount}
          onForceCheck={partyTree.refreshOrder}
          onShowDueTasks={state.showDueTasks}
        />
      )}
      {selection.isActive && <SelectionHeader state={state} bulkEdits={bulkEdits} />}
      {isSearching && (
        <SearchHeader
          searchText={searchText}
          onChange={state.changeSearchText}
          onClose={() => state.changeSearchText(null)}
        />
      )}
      <DashboardList dashboard={dashboard} state={state} />
      {selection.isActive && <SelectionBar state={state} onComplete={bulkEdits.completeTasks} />}
      {bulkEdits.isShowingProgress && <ProgressDialog title="Updating returns" />}
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const params = useLocalSearchParams<DashboardParams>();
  // A new date or a tapped briefing resets the search and the filters, which can hide due tasks.
  const stateKey = [today, params.view, params.notificationId].join();
  return (
    <Screen>
      <DashboardContent key={stateKey} today={today} params={params} />
    </Screen>
  );
}
