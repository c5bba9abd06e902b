import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { showToast } from '../../components/overlays/toast';
import type { LeadTimeDays } from '../../domain/settings';
import { useNotificationStatus } from '../../query-hooks/notifications';
import { useIsAlertOfferDue } from '../../query-hooks/onboarding';
import { useSaveSettings } from '../../query-hooks/settings';

const OFFERED_LEAD_TIME_DAYS: LeadTimeDays = 3;

/** The one-time offer of the early warning and the overdue follow-up. */
export function AlertOfferPrompt(): ReactNode {
  const isOfferDue = useIsAlertOfferDue();
  const status = useNotificationStatus();
  const declineOffer = useSaveSettings();
  const acceptOffer = useSaveSettings({
    onSuccess: () => showToast('Both alerts are on. Change them in Settings.'),
  });
  if (!isOfferDue || status?.permission !== 'GRANTED') return null;

  return (
    <Banner
      tone="primary"
      icon="bell-plus-outline"
      title="Want an early warning too?"
      message={`Get alerts ${OFFERED_LEAD_TIME_DAYS} days before a due date and after a missed one.`}
      action={{
        label: 'Turn both on',
        onPress: () =>
          acceptOffer.mutate({
            hasAnsweredAlertOffer: true,
            leadTimeDays: OFFERED_LEAD_TIME_DAYS,
            isOverdueFollowUpEnabled: true,
          }),
      }}
      onDismiss={() => declineOffer.mutate({ hasAnsweredAlertOffer: true })}
    />
  );
}
