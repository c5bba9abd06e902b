import type { ReactNode } from 'react';

import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { useAutomaticMaintenance } from '../../query-hooks/maintenance';
import { useReconciliationAfterWrites } from '../../query-hooks/notification-reconciliation';
import { useNotificationResponses } from '../../query-hooks/notification-responses';

/** Runs the app-wide effects. It is a component so that their state re-renders no screen. */
export function AppLifecycle(): ReactNode {
  const { isLongRenewalRunning } = useAutomaticMaintenance();
  useReconciliationAfterWrites();
  useNotificationResponses();
  return isLongRenewalRunning && <ProgressDialog title="Adding new returns…" />;
}
