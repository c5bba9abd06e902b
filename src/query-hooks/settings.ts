import { useQuery } from '@tanstack/react-query';

import type { Settings } from '../domain/settings';
import { getSettings, saveSettings } from '../services/settings';
import { useAppContext } from './app-context';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';

export function useSettings(): Settings {
  const context = useAppContext();
  const readSettings = (): Settings => getSettings(context);
  return useQuery({ queryKey: ['settings'], queryFn: readSettings, initialData: readSettings })
    .data;
}

export function useSaveSettings(
  options?: MutationOptions<Partial<Settings>, void>,
): ServiceMutation<Partial<Settings>> {
  return useServiceMutation(saveSettings, options);
}
