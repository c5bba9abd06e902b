import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import {
  countFailedChecks,
  getDeliveryState,
  type NotificationStatus,
} from '../../domain/notifications/notification-status';

export function DeliveryBanner({ status }: { status: NotificationStatus }): ReactNode {
  const failedCheckCount = countFailedChecks(status);
  const message =
    failedCheckCount === 1
      ? 'One setting on this phone needs a change.'
      : `${failedCheckCount} settings on this phone need a change.`;

  switch (getDeliveryState(status)) {
    case 'BLOCKED':
      return <Banner icon="bell-off-outline" title="Alerts are off" message={message} />;
    case 'PARTLY_BLOCKED':
      return <Banner icon="bell-alert-outline" title="Some alerts are off" message={message} />;
    case 'INEXACT':
      return <Banner icon="clock-alert-outline" title="Alerts may arrive late" message={message} />;
    case 'OK':
      return (
        <Banner
          tone="done"
          icon="bell-check-outline"
          title="Alerts are on"
          message="Send a test alert to see one arrive."
        />
      );
  }
}
