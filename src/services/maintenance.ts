import type { ServiceContext } from './service-context';
import { isPruneDue, pruneTasks } from './tasks/prune-tasks';
import { isRenewalDue, renewTasks } from './tasks/renew-tasks';

export type MaintenanceOptions = { isRenewalForced: boolean };

/** Runs on launch, on resume, at local midnight, on Force Check and in the background job. */
export async function runMaintenance(
  context: ServiceContext,
  { isRenewalForced }: MaintenanceOptions = { isRenewalForced: false },
): Promise<void> {
  if (isRenewalForced || isRenewalDue(context)) renewTasks(context);
  if (isPruneDue(context)) pruneTasks(context);
}
