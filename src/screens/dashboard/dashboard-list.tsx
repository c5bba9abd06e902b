import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppList } from '../../components/layout/app-list';
import { useScrollDivider } from '../../components/layout/use-scroll-divider';
import type { Dashboard } from '../../services/dashboard/load-dashboard';
import { spacing } from '../../theme/tokens';
import type { DashboardItem } from './dashboard-item';
import { DashboardPrompts } from './dashboard-prompts';
import { DueDateListRow } from './due-date-list/due-date-list-row';
import { FilterBar } from './due-date-list/filter-bar';
import { NoDueTasksState } from './empty-states/no-due-tasks-state';
import {
  NoActivePartiesState,
  NoMatchingPartiesState,
  NoPartiesState,
} from './empty-states/party-empty-states';
import { MonthOverview } from './overview/month-overview';
import { PartyTreeRow } from './party-tree/party-tree-row';
import type { DashboardState } from './use-dashboard-state';
import { ViewSwitcher } from './view-switcher';

/** Lets the last row scroll above a toast. */
const TOAST_CLEARANCE = 80;

type Props = { dashboard: Dashboard; state: DashboardState };

function ListHeader({ dashboard, state }: Props): ReactNode {
  const { today, view, searchText, dueDateList, selection } = state;
  const isSearching = searchText !== null;
  const hasActiveParties = dashboard.partyCounts.ACTIVE > 0;
  const isSelectable = !selection.isActive && dueDateList.items.length > 0;
  return (
    <>
      {!isSearching && (
        <MonthOverview summary={dashboard.summary} today={today} onShowTasks={state.showDueTasks} />
      )}
      {hasActiveParties && (
        <ViewSwitcher
          view={view}
          onChange={state.changeView}
          onOpenSearch={
            isSearching || selection.isActive ? undefined : () => state.changeSearchText('')
          }
        />
      )}
      {!isSearching && view === 'party' && <DashboardPrompts />}
      {hasActiveParties && view === 'date' && (
        <FilterBar
          filterOptions={dueDateList.filterOptions}
          today={today}
          onChange={state.changeFilterOptions}
          onStartSelection={isSelectable ? selection.startSelection : undefined}
        />
      )}
    </>
  );
}

function ListEmptyState({ dashboard: { partyCounts, treeParties }, state }: Props): ReactNode {
  const { filterOptions, isLoading } = state.dueDateList;
  if (partyCounts.ALL === 0) return <NoPartiesState />;
  if (partyCounts.ACTIVE === 0) return <NoActivePartiesState />;
  if (treeParties.length === 0) {
    return <NoMatchingPartiesState onCloseSearch={() => state.changeSearchText(null)} />;
  }
  if (isLoading) return null;
  return (
    <NoDueTasksState
      filterOptions={filterOptions}
      today={state.today}
      searchText={state.searchText?.trim()}
      onChange={state.changeFilterOptions}
    />
  );
}

export function DashboardList({ dashboard, state }: Props): ReactNode {
  const { listRef, today, view, partyTree, dueDateList, selection } = state;
  const items: DashboardItem[] = view === 'party' ? partyTree.items : dueDateList.items;
  const { setExpansion } = partyTree;
  const { loadNextGroupPage } = dueDateList;
  const { divider, onScroll } = useScrollDivider();
  // A tapped briefing opens the date view, where the prompts must not displace the due tasks.
  const hasFooterPrompts = view === 'date' && state.searchText === null;

  const renderItem = useCallback(
    ({ item }: { item: DashboardItem }) =>
      item.view === 'party' ? (
        <PartyTreeRow item={item} today={today} onExpand={setExpansion} />
      ) : (
        <DueDateListRow
          item={item}
          today={today}
          selection={selection}
          onLoadNextPage={loadNextGroupPage}
        />
      ),
    [loadNextGroupPage, selection, setExpansion, today],
  );

  return (
    <>
      {divider}
      <AppList
        ref={listRef}
        testID="dashboard-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onEndReached={view === 'party' ? partyTree.loadNextPage : undefined}
        onScroll={onScroll}
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, items.length > 0 && styles.toastClearance]}
        ListHeaderComponent={<ListHeader dashboard={dashboard} state={state} />}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<ListEmptyState dashboard={dashboard} state={state} />}
        ListFooterComponent={hasFooterPrompts ? <DashboardPrompts /> : null}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  toastClearance: { paddingBottom: TOAST_CLEARANCE },
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
