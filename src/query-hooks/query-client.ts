import { QueryClient } from '@tanstack/react-query';

/** SQLite changes only through mutations, which invalidate every query, so data never expires. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  });
}
