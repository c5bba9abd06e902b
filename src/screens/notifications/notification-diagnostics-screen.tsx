import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { BottomBar } from '../../components/layout/bottom-bar';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import {
  useIsChannelBlocked,
  useNotificationStatus,
  useSendTestNotification,
} from '../../query-hooks/notifications';
import { DeliveryBanner } from './delivery-banner';
import { SystemChecks } from './system-checks';
import { UpcomingRequests } from './upcoming-requests';

export function NotificationDiagnosticsScreen(): ReactNode {
  const status = useNotificationStatus();
  const isTestBlocked = useIsChannelBlocked('BRIEFINGS');
  const sendTest = useSendTestNotification();
  return (
    <Screen>
      <StackHeader title="Alert check" />
      <ScrollContent>
        {status && (
          <>
            <DeliveryBanner status={status} />
            <SystemChecks status={status} />
            <UpcomingRequests isPermissionGranted={status.permission === 'GRANTED'} />
          </>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          variant="tonal"
          icon="bell-ring-outline"
          label="Send a test alert"
          isDisabled={isTestBlocked}
          onPress={sendTest.mutate}
        />
      </BottomBar>
    </Screen>
  );
}
