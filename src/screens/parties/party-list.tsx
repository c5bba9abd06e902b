import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../components/buttons/floating-action-button';
import { FilterChips } from '../../components/inputs/filter-chips';
import { SearchField } from '../../components/inputs/search-field';
import { AppList } from '../../components/layout/app-list';
import { CardSegment } from '../../components/layout/card';
import { useScrollDivider } from '../../components/layout/use-scroll-divider';
import { formatNumber } from '../../domain/formatting/text-formats';
import {
  PARTY_STATUS_FILTERS,
  type PartyFilter,
  type PartyListItem,
  type PartyStatusFilter,
} from '../../domain/parties/party-list';
import { usePartyCounts, usePartyList } from '../../query-hooks/parties';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';
import { NoMatchState } from './no-match-state';
import { PartyRow } from './party-row';

const DEFAULT_FILTER: PartyFilter = { searchText: '', status: 'ALL' };

const STATUS_LABELS: Record<PartyStatusFilter, string> = {
  ALL: 'All',
  ACTIVE: 'Active',
  INACTIVE: 'Inactive',
};

export function PartyList(): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const counts = usePartyCounts(filter.searchText);
  const { rows, loadNextPage } = usePartyList(filter);
  const { divider, onScroll } = useScrollDivider();
  const listRef = useRef<FlashListRef<PartyListItem>>(null);
  useScrollToTop(listRef);

  const rowCount = rows?.length ?? 0;
  const renderRow = useCallback<ListRenderItem<PartyListItem>>(
    ({ item, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
        <PartyRow party={item} today={today} />
      </CardSegment>
    ),
    [rowCount, today],
  );

  function changeFilter(fields: Partial<PartyFilter>): void {
    setFilter({ ...filter, ...fields });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          placeholder="Search name or GSTIN"
          value={filter.searchText}
          onChangeText={(searchText) => changeFilter({ searchText })}
        />
        <FilterChips
          label="Parties to show"
          options={PARTY_STATUS_FILTERS.map((status) => ({
            value: status,
            label: `${STATUS_LABELS[status]} ${formatNumber(counts?.[status] ?? 0)}`,
          }))}
          value={filter.status}
          onChange={(status) => changeFilter({ status })}
        />
      </View>
      {divider}
      {rows && (
        <AppList
          ref={listRef}
          data={rows}
          keyExtractor={(party) => party.id}
          renderItem={renderRow}
          ListEmptyComponent={
            <NoMatchState filter={filter} onReset={() => changeFilter(DEFAULT_FILTER)} />
          }
          onEndReached={loadNextPage}
          onScroll={onScroll}
          onScrollBeginDrag={() => Keyboard.dismiss()}
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
