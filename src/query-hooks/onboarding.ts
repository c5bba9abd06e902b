import { isAlertOfferDue } from '../services/onboarding';
import { useServiceQuery } from './use-service-query';

export function useIsAlertOfferDue(): boolean {
  return useServiceQuery(['alert-offer'], isAlertOfferDue) ?? false;
}
