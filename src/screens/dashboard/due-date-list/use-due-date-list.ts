import { isEqual } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { IsoMonth } from '../../../domain/calendar/dates';
import type {
  DueDateGroup,
  DueTaskFilter,
  GroupTaskLimits,
} from '../../../domain/dashboard/due-date-groups';
import { PAGE_ROW_COUNT } from '../../../domain/page-range';
import { useDueDateGroups } from '../../../query-hooks/dashboard';
import { buildGroupItems, type DueDateItem } from './due-date-items';

export type FilterOptions = Omit<DueTaskFilter, 'searchText'>;

export type DueDateList = {
  filterOptions: FilterOptions;
  groups: DueDateGroup[];
  items: DueDateItem[];
  /** Whether `groups` and `items` do not reflect the current filter yet. */
  isLoading: boolean;
  setFilterOptions: (filterOptions: FilterOptions) => void;
  resetFilterOptions: () => void;
  loadNextGroupPage: (group: DueDateGroup) => void;
};

type Options = { currentMonth: IsoMonth; searchText: string; isEnabled: boolean };

function getDefaultFilterOptions(currentMonth: IsoMonth): FilterOptions {
  return { month: currentMonth, workflowStatus: null };
}

/** The returned functions are stable across renders. */
export function useDueDateList({ currentMonth, searchText, isEnabled }: Options): DueDateList {
  const [filterOptions, setFilterOptions] = useState(getDefaultFilterOptions(currentMonth));
  const [taskLimits, setTaskLimits] = useState<GroupTaskLimits>({});
  const filter = { ...filterOptions, searchText };
  const result = useDueDateGroups(isEnabled ? filter : null, taskLimits);
  const items = useMemo(() => result?.groups.flatMap(buildGroupItems) ?? [], [result]);

  const resetFilterOptions = useCallback(
    () => setFilterOptions(getDefaultFilterOptions(currentMonth)),
    [currentMonth],
  );
  const loadNextGroupPage = useCallback(({ key, loadedTasks }: DueDateGroup) => {
    setTaskLimits((limits) => ({ ...limits, [key]: loadedTasks.length + PAGE_ROW_COUNT }));
  }, []);

  return {
    filterOptions,
    groups: result?.groups ?? [],
    items,
    isLoading: !isEqual(result?.filter, filter),
    setFilterOptions,
    resetFilterOptions,
    loadNextGroupPage,
  };
}
