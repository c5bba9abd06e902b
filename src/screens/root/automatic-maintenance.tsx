import type { ReactNode } from 'react';

import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { useAutomaticMaintenance } from '../../query-hooks/maintenance';
import { useReconciliationAfterWrites } from '../../query-hooks/notification-reconciliation';

/** Keeps tasks and notifications up to date while mounted, and shows a long renewal's progress. */
export function AutomaticMaintenance(): ReactNode {
  const { isLongRenewalRunning } = useAutomaticMaintenance();
  useReconciliationAfterWrites();
  return isLongRenewalRunning && <ProgressDialog title="Adding the new month’s returns…" />;
}
