import { useQuery } from '@tanstack/react-query';

import type { IsoDate } from '../domain/calendar/dates';
import { getToday } from '../services/service-context';
import { useAppContext } from './app-context';

/** Updates when queries are invalidated, which includes resume and local midnight. */
export function useToday(): IsoDate {
  const context = useAppContext();
  const readToday = (): IsoDate => getToday(context);
  return useQuery({ queryKey: ['today'], queryFn: readToday, initialData: readToday }).data;
}
