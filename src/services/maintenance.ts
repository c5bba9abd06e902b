import { countActiveParties, countTasksDueOn } from '../database/count-queries';
import type { ServiceDependencies } from '../ports/dependencies';
import { reconcileNotifications } from './notifications/reconcile-notifications';
import { createServiceContext, getToday, type ServiceContext } from './service-context';
import { isPruneDue, pruneTasks } from './tasks/prune-tasks';
import { isRenewalDue, renewTasks } from './tasks/renew-tasks';

const LONG_RENEWAL_PARTY_COUNT = 200;

export type MaintenanceOptions = {
  isRenewalForced?: boolean;
  /** Runs when the writes have succeeded or failed, before the slower reconciliation starts. */
  onWritesSettled?: () => void;
};

export function isLongRenewalDue(context: ServiceContext): boolean {
  return isRenewalDue(context) && countActiveParties(context.database) >= LONG_RENEWAL_PARTY_COUNT;
}

/**
 * Runs on launch, on resume, at local midnight, on Force Check and in the background job. It
 * reschedules the notifications of the existing tasks even when a write fails.
 */
export async function runMaintenance(
  context: ServiceContext,
  { isRenewalForced = false, onWritesSettled }: MaintenanceOptions = {},
): Promise<void> {
  try {
    if (isRenewalForced || isRenewalDue(context)) renewTasks(context);
    if (isPruneDue(context)) pruneTasks(context);
  } finally {
    onWritesSettled?.();
    await reconcileNotifications(context, { isRescheduleForced: true });
  }
}

/** Returns the count of pending tasks that are due today. */
export async function runForceCheck(context: ServiceContext): Promise<number> {
  await runMaintenance(context, { isRenewalForced: true });
  return countTasksDueOn(context.database, getToday(context));
}

/** Opens the database itself, because the system can start the job without mounting the app. */
export async function runBackgroundMaintenance(dependencies: ServiceDependencies): Promise<void> {
  const connection = dependencies.openSqliteConnection();
  const context = await createServiceContext({
    ...dependencies,
    openSqliteConnection: () => connection,
  });
  await runMaintenance(context).finally(() => connection.close());
}
