import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { EmptyState, IconIllustration } from '../../../components/display/empty-state';
import { FilterChips } from '../../../components/inputs/filter-chips';
import { AppList } from '../../../components/layout/app-list';
import { CardSegment } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/section-header';
import { useScrollDivider } from '../../../components/layout/use-scroll-divider';
import type { ImportPreview } from '../../../domain/party-sheets/import-preview';
import type { ImportRow } from '../../../domain/party-sheets/rows/import-row';
import { spacing } from '../../../theme/tokens';
import {
  listFilterOptions,
  listPreviewItems,
  type PreviewFilter,
  type PreviewItem,
} from './preview-items';
import { PreviewRow } from './preview-row';

const EMPTY_TEXTS: Record<PreviewFilter, { title: string; message: string }> = {
  ALL: {
    title: 'No parties found',
    message: 'The matched columns are empty. Choose others under Columns.',
  },
  READY: { title: 'No rows are ready', message: 'Each row shows why it is not.' },
  INVALID: { title: 'Nothing to check', message: 'No row needs a fix.' },
  SKIPPED: { title: 'Nothing skipped', message: 'No row is a duplicate or unregistered.' },
};

type Props = { preview: ImportPreview; onPressRow: (row: ImportRow) => void; children: ReactNode };

export function PreviewList({ preview, onPressRow, children }: Props): ReactNode {
  const [filter, setFilter] = useState<PreviewFilter>('ALL');
  const items = useMemo(() => listPreviewItems(preview, filter), [preview, filter]);
  const filterOptions = useMemo(() => listFilterOptions(preview), [preview]);
  const { divider, onScroll } = useScrollDivider();

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    return item.kind === 'HEADER' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={item.title} />
      </View>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <PreviewRow row={item.row} onPress={onPressRow} />
      </CardSegment>
    );
  }

  return (
    <>
      {divider}
      <AppList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        onScroll={onScroll}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <FilterChips
              label="Rows to show"
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="table-search" />}
            {...EMPTY_TEXTS[filter]}
          >
            {filter !== 'ALL' && (
              <TextButton label="Show all rows" onPress={() => setFilter('ALL')} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  sectionHeader: { paddingTop: spacing.sm },
});
