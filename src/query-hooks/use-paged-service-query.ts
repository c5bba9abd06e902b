import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { PAGE_ROW_COUNT, type PageRange } from '../domain/page-range';
import type { ServiceContext } from '../services/service-context';
import { useAppContext } from './app-context';

export type PagedRows<Row> = {
  /** The rows of all loaded pages, or `undefined` until the first page exists. */
  rows: Row[] | undefined;
  /** Pass this to a list's `onEndReached`. Does nothing after the last page. */
  loadNextPage: () => void;
};

/** The paged counterpart of `useServiceQuery`. `readPage` must order its rows without ties. */
export function usePagedServiceQuery<Row>(
  queryKey: QueryKey,
  readPage: (context: ServiceContext, page: PageRange) => Row[],
): PagedRows<Row> {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => readPage(context, { offset, limit: PAGE_ROW_COUNT }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_ROW_COUNT ? undefined : lastOffset + PAGE_ROW_COUNT,
    subscribed: isFocused,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { rows, loadNextPage };
}
