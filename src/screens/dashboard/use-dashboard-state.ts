import { router, useLocalSearchParams, useScrollToTop } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';

import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import type { DashboardListRef } from './dashboard-item';
import { useDueDateList, type DueDateList } from './due-date-list/use-due-date-list';
import { useScrollPastHeader, useScrollToGroup } from './list-scrolling';
import { usePartyTree, type PartyTree } from './party-tree/use-party-tree';
import { useTaskSelection, type TaskSelection } from './selection/use-task-selection';
import type { DashboardView } from './view-switcher';

export type DashboardState = {
  listRef: DashboardListRef;
  today: IsoDate;
  view: DashboardView;
  /** `null` while the search is closed. */
  searchText: string | null;
  partyTree: PartyTree;
  dueDateList: DueDateList;
  selection: TaskSelection;
  changeView: (view: DashboardView) => void;
  changeSearchText: (searchText: string | null) => void;
  /** Opens the unfiltered due date list at `dueDate`, by default at the earliest date. */
  showDueTasks: (dueDate?: IsoDate) => void;
};

export function useDashboardState(today: IsoDate): DashboardState {
  const listRef: DashboardListRef = useRef(null);
  const view = useLocalSearchParams().view === 'date' ? 'date' : 'party';
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const partyTree = usePartyTree(deferredSearchText, today);
  const dueDateList = useDueDateList({
    currentMonth: toIsoMonth(today),
    searchText: deferredSearchText,
    isEnabled: view === 'date',
  });
  const selection = useTaskSelection(dueDateList.groups);
  const scrollToGroup = useScrollToGroup(listRef, dueDateList);
  useScrollPastHeader(listRef, selection.isActive);
  useScrollToTop(listRef);

  function changeView(newView: DashboardView): void {
    router.setParams({ view: newView });
    if (newView === 'party') {
      selection.endSelection();
      partyTree.refreshOrder();
    }
  }

  function changeSearchText(newSearchText: string | null): void {
    setSearchText(newSearchText);
    listRef.current?.scrollToTop({ animated: false });
  }

  function showDueTasks(dueDate?: IsoDate): void {
    changeView('date');
    dueDateList.resetFilterOptions();
    scrollToGroup({ dueDate });
  }

  return {
    listRef,
    today,
    view,
    searchText,
    partyTree,
    dueDateList,
    selection,
    changeView,
    changeSearchText,
    showDueTasks,
  };
}
