import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { SearchField } from '../../components/inputs/search-field';
import { AppList } from '../../components/layout/app-list';
import { CardSegment } from '../../components/layout/card';
import { BottomSheet } from '../../components/overlays/bottom-sheet';

type SearchListProps<Item> = {
  searchPlaceholder: string;
  /** The items that match the latest `onSearch` text, or `undefined` while they load. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** The next step to suggest when `items` is empty. */
  emptyMessage: string;
  onSearch: (searchText: string) => void;
  onEndReached?: () => void;
};

type Props<Item> = SearchListProps<Item> & {
  title: string;
  footer?: ReactNode;
  onDismiss: () => void;
};

/** A full-height sheet with a search field above a virtualized list. */
export function SearchListSheet<Item>({
  title,
  footer,
  onDismiss,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <BottomSheet title={title} footer={footer} onDismiss={onDismiss} hasVirtualizedList>
      <SearchList {...listProps} />
    </BottomSheet>
  );
}

/** Has its own copy of the search text, as `BottomSheet` requires of a text input. */
function SearchList<Item>({
  searchPlaceholder,
  items,
  getKey,
  renderRow,
  emptyMessage,
  onSearch,
  onEndReached,
}: SearchListProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<Item>>(null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearch(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        placeholder={searchPlaceholder}
        value={searchText}
        onChangeText={changeSearchText}
      />
      {items && (
        <AppList
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </CardSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              illustration={<IconIllustration icon="magnify" />}
              title="Nothing found"
              message={emptyMessage}
            />
          }
          onEndReached={onEndReached}
        />
      )}
    </>
  );
}
