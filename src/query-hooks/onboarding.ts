import { useQuery, useQueryClient } from '@tanstack/react-query';

import { isAlertOfferDue, isOnboardingDue } from '../services/onboarding';
import { useAppContext } from './app-context';
import { useSaveSettings } from './settings';
import { useServiceQuery } from './use-service-query';

const ONBOARDING_QUERY_KEY = ['is-onboarding-due'];

/** Read once per launch, so deleting or replacing the data does not restart onboarding. */
export function useIsOnboardingDue(): boolean {
  const context = useAppContext();
  const readIsDue = (): boolean => isOnboardingDue(context);
  return useQuery({
    queryKey: ONBOARDING_QUERY_KEY,
    queryFn: readIsDue,
    initialData: readIsDue,
    staleTime: 'static',
  }).data;
}

/** The returned function ends onboarding for this launch even when the write fails. */
export function useCompleteOnboarding(): () => void {
  const queryClient = useQueryClient();
  const saveSettings = useSaveSettings();
  return () => {
    saveSettings.mutate({ hasCompletedOnboarding: true });
    queryClient.setQueryData(ONBOARDING_QUERY_KEY, false);
  };
}

export function useIsAlertOfferDue(): boolean {
  return useServiceQuery(['is-alert-offer-due'], isAlertOfferDue) ?? false;
}
