import { countActiveParties } from '../database/count-queries';
import { selectSettings } from '../database/settings-queries';
import type { ServiceContext } from './service-context';

/** A user who has parties is not new, even if imported settings say so. */
export function isOnboardingDue({ database }: ServiceContext): boolean {
  return !selectSettings(database).hasCompletedOnboarding && countActiveParties(database) === 0;
}

/** The early warning and the overdue follow-up are offered once, after the first party is saved. */
export function isAlertOfferDue({ database }: ServiceContext): boolean {
  const settings = selectSettings(database);
  const hasOptedIn = settings.leadTimeDays !== null || settings.isOverdueFollowUpEnabled;
  if (settings.hasAnsweredAlertOffer || hasOptedIn || !settings.briefingEnabled) return false;
  return countActiveParties(database) > 0;
}
