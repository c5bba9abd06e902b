import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ServiceContext } from '../services/service-context';
import { useAppContext } from './app-context';

/**
 * Returns the result of `read`, or `undefined` until the first one exists. `queryKey` must contain
 * every parameter of `read`. An unfocused screen does not refetch until it is focused again, and an
 * error goes to the root error boundary.
 */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  read: (context: ServiceContext) => Data | Promise<Data>,
): Data | undefined {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey,
    queryFn: () => read(context),
    subscribed: isFocused,
    placeholderData: keepPreviousData,
  });
  return data;
}
