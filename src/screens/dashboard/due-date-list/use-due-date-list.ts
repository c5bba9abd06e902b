import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';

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
  /** `undefined` while the list is disabled and until its first result exists. */
  groups: DueDateGroup[] | undefined;
  items: DueDateItem[];
  /** Whether `groups` and `items` do not reflect the current filter yet. */
  isLoading: boolean;
  setFilterOptions: (filterOptions: FilterOptions) => void;
  resetFilterOptions: () => void;
  loadNextGroupPage: (group: DueDateGroup) => void;
};

type Options = { currentMonth: IsoMonth; searchText: string; isEnabled: boolean };

export function useDueDateList({ currentMonth, searchText, isEnabled }: Options): DueDateList {
  const defaultFilterOptions: FilterOptions = { month: currentMonth, workflowStatus: null };
  const [filterOptions, setFilterOptions] = useState(defaultFilterOptions);
  const [taskLimits, setTaskLimits] = useState<GroupTaskLimits>({});
  const filter = { ...filterOptions, searchText };
  const result = useDueDateGroups(isEnabled ? filter : null, taskLimits);
  const groups = isEnabled ? result?.groups : undefined;
  const items = useMemo(() => groups?.flatMap(buildGroupItems) ?? [], [groups]);

  return {
    filterOptions,
    groups,
    items,
    isLoading: !isEqual(result?.filter, filter),
    setFilterOptions,
    resetFilterOptions: () => setFilterOptions(defaultFilterOptions),
    loadNextGroupPage: ({ key, loadedTasks }) =>
      setTaskLimits({ ...taskLimits, [key]: loadedTasks.length + PAGE_ROW_COUNT }),
  };
}
