import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import type { DashboardListRef } from './dashboard-item';
import {
  useDueDateList,
  type DueDateList,
  type FilterOptions,
} from './due-date-list/use-due-date-list';
import { useScrollPastHeader, useScrollToGroup } from './list-scrolling';
import { usePartyTree, type PartyTree } from './party-tree/use-party-tree';
import { useTaskSelection, type TaskSelection } from './selection/use-task-selection';
import type { DashboardView } from './view-switcher';

/** The route parameters, which set only the initial state. A tapped briefing sets both. */
export type DashboardParams = { view?: string; notificationId?: string };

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
  /** Also empties an active selection, whose tasks the new filter may exclude. */
  changeFilterOptions: (filterOptions: FilterOptions) => void;
  scrollToTop: () => void;
  /** Opens the unfiltered due date list at `dueDate`, by default at the earliest date. */
  showDueTasks: (dueDate?: IsoDate) => void;
};

export function useDashboardState(today: IsoDate, params: DashboardParams): DashboardState {
  const listRef: DashboardListRef = useRef(null);
  const [view, setView] = useState<DashboardView>(params.view === 'date' ? 'date' : 'party');
  const [searchText, setSearchText] = useState<string | null>(null);
  const partyTree = usePartyTree(searchText ?? '', today);
  const dueDateList = useDueDateList({
    currentMonth: toIsoMonth(today),
    searchText: searchText ?? '',
    isEnabled: view === 'date',
  });
  const selection = useTaskSelection();
  const initialScrollTarget = params.notificationId ? { dueDate: today } : null;
  // The list mounts only once `partyTree.dashboard` has loaded.
  const listedItems = partyTree.dashboard && !dueDateList.isLoading ? dueDateList.items : null;
  const scrollToGroup = useScrollToGroup(listRef, listedItems, initialScrollTarget);
  useScrollPastHeader(listRef, selection.isActive);
  useScrollToTop(listRef);

  function scrollToTop(): void {
    listRef.current?.scrollToTop({ animated: false });
  }

  function changeView(newView: DashboardView): void {
    setView(newView);
    if (newView === 'party') {
      selection.endSelection();
      partyTree.refreshOrder();
    }
  }

  function changeSearchText(newSearchText: string | null): void {
    setSearchText(newSearchText);
    scrollToTop();
  }

  function changeFilterOptions(filterOptions: FilterOptions): void {
    dueDateList.setFilterOptions(filterOptions);
    if (selection.isActive) selection.startSelection();
  }

  const { resetFilterOptions } = dueDateList;
  const showDueTasks = useCallback(
    (dueDate?: IsoDate) => {
      setView('date');
      resetFilterOptions();
      scrollToGroup({ dueDate });
    },
    [resetFilterOptions, scrollToGroup],
  );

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
    changeFilterOptions,
    scrollToTop,
    showDueTasks,
  };
}
