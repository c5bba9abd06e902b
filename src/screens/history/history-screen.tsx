import type { FlashListRef } from '@shopify/flash-list';
import { debounce } from 'es-toolkit';
import { router, useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/display/banner';
import { DebouncedSearchField } from '../../components/inputs/debounced-search-field';
import { AppList } from '../../components/layout/app-list';
import { Screen } from '../../components/layout/screen';
import { useScrollDivider } from '../../components/layout/use-scroll-divider';
import { TabHeader } from '../../components/navigation/headers';
import { useHistoryDay, useHistoryEntries } from '../../query-hooks/history';
import { useSettings } from '../../query-hooks/settings';
import { useReopenTasks } from '../../query-hooks/task-edits';
import { useToday } from '../../query-hooks/today';
import { RETENTION_DAY_COUNT } from '../../services/tasks/prune-tasks';
import { spacing } from '../../theme/tokens';
import { HistoryExportButton } from '../history-export/history-export-button';
import { HistoryEmptyState } from './history-empty-state';
import { buildHistoryItems, type HistoryItem } from './history-items';
import { HistoryRow } from './history-row';

const DOUBLE_TAP_INTERVAL_MS = 300;

function AutoPruneNotice(): ReactNode {
  if (!useSettings().autoPrune) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="primary"
        icon="broom"
        title="Auto-prune is on"
        message={`History keeps the last ${RETENTION_DAY_COUNT} days.`}
        action={{ label: 'Change', onPress: () => router.navigate('/settings') }}
      />
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const today = useToday();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [searchText, setSearchText] = useState('');
  const { rows: entries, loadNextPage } = useHistoryEntries(searchText);
  const oldestDay = useHistoryDay(searchText, entries?.at(-1)?.completionDate);
  const items = useMemo(() => buildHistoryItems(entries ?? [], oldestDay), [entries, oldestDay]);
  const { mutate: reopenTasks } = useReopenTasks();
  // The second press of a double tap would reach the row that has replaced the reopened one.
  const debouncedReopenTasks = useMemo(
    () => debounce(reopenTasks, DOUBLE_TAP_INTERVAL_MS, { edges: ['leading'] }),
    [reopenTasks],
  );
  const { divider, onScroll } = useScrollDivider();
  const hasSearchText = searchText.trim() !== '';
  useScrollToTop(listRef);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen>
      <TabHeader title="History">
        {(hasSearchText || items.length > 0) && <HistoryExportButton />}
      </TabHeader>
      <View style={styles.search}>
        <DebouncedSearchField
          placeholder="Search party or return"
          value={searchText}
          onChangeText={changeSearchText}
        />
      </View>
      {divider}
      <AppList
        ref={listRef}
        testID="history-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => (
          <HistoryRow item={item} today={today} onReopen={debouncedReopenTasks} />
        )}
        onEndReached={loadNextPage}
        onScroll={onScroll}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={AutoPruneNotice}
        ListEmptyComponent={
          entries && (
            <HistoryEmptyState
              hasSearchText={hasSearchText}
              onClearSearch={() => changeSearchText('')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  notice: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
