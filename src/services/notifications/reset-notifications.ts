import type { ServiceContext } from '../service-context';
import {
  clearNotifications,
  NotificationSchedulingError,
  reconcileNotifications,
} from './reconcile-notifications';

/** Replaces every notification, delivered ones too, after all data was replaced or deleted. */
export async function resetNotifications(context: ServiceContext): Promise<void> {
  try {
    await clearNotifications(context);
    await reconcileNotifications(context);
  } catch (error) {
    // The data is committed. The reconciliation after each mutation retries and reports a failure.
    if (!(error instanceof NotificationSchedulingError)) throw error;
  }
}
