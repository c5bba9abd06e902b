import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import type { IsoDate } from '../../../domain/calendar/dates';
import { PAGE_ROW_COUNT } from '../../../domain/page-range';
import { useAppContext } from '../../../query-hooks/app-context';
import { useDashboard, usePendingTasks } from '../../../query-hooks/dashboard';
import type { Dashboard } from '../../../services/dashboard/load-dashboard';
import { getCurrentInstant } from '../../../services/service-context';
import {
  buildPartyTreeItems,
  isCollapsed,
  type Expansion,
  type PartyNode,
  type PartyTreeItem,
} from './party-tree-items';

const MAX_AUTO_EXPANDED_PARTY_COUNT = 3;

export type PartyTree = {
  /** The summary is loaded with the parties, so that both appear in the same paint. */
  dashboard: Dashboard | undefined;
  items: PartyTreeItem[];
  setExpansion: (partyId: string, expansion: Expansion) => void;
  loadNextPage: () => void;
  /** Orders the parties by their current urgency. Completing a task does not. */
  refreshOrder: () => void;
};

function listPartyNodes(
  { partyCounts, treeParties }: Dashboard,
  expansionsByPartyId: Record<string, Expansion>,
): PartyNode[] {
  const defaultExpansion =
    partyCounts.ACTIVE <= MAX_AUTO_EXPANDED_PARTY_COUNT ? 'CURRENT_TASKS' : 'COLLAPSED';
  return treeParties.map((party) => ({
    party,
    expansion: expansionsByPartyId[party.id] ?? defaultExpansion,
  }));
}

export function usePartyTree(searchText: string, today: IsoDate): PartyTree {
  const context = useAppContext();
  const [orderedAt, setOrderedAt] = useState(() => getCurrentInstant(context));
  const [expansionsByPartyId, setExpansionsByPartyId] = useState<Record<string, Expansion>>({});
  // A growing limit instead of separate pages, because each page would order all parties again.
  const [paging, setPaging] = useState({ searchText, partyLimit: PAGE_ROW_COUNT });
  const partyLimit = paging.searchText === searchText ? paging.partyLimit : PAGE_ROW_COUNT;

  const dashboard = useDashboard({ searchText, partyLimit, orderedAt });
  const nodes = useMemo(
    () => (dashboard ? listPartyNodes(dashboard, expansionsByPartyId) : []),
    [dashboard, expansionsByPartyId],
  );
  const expandedNodes = nodes.filter((node) => !isCollapsed(node));
  const tasks = usePendingTasks(expandedNodes.map((node) => node.party.id));
  const items = useMemo(() => buildPartyTreeItems(nodes, tasks, today), [nodes, tasks, today]);

  const setExpansion = useCallback((partyId: string, expansion: Expansion) => {
    setExpansionsByPartyId((expansions) => ({ ...expansions, [partyId]: expansion }));
  }, []);
  const refreshOrder = useCallback(() => setOrderedAt(getCurrentInstant(context)), [context]);
  // `refreshOrder` is the cleanup function, which runs when the screen loses focus.
  useFocusEffect(useCallback(() => refreshOrder, [refreshOrder]));

  function loadNextPage(): void {
    if (nodes.length < partyLimit) return;
    setPaging({ searchText, partyLimit: partyLimit + PAGE_ROW_COUNT });
  }

  return { dashboard, items, setExpansion, loadNextPage, refreshOrder };
}
