import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast, showToast } from '../components/overlays/toast';
import { formatNumber } from '../domain/formatting/text-formats';
import { isLongRenewalDue, runForceCheck, runMaintenance } from '../services/maintenance';
import { NotificationSchedulingError } from '../services/notifications/reconcile-notifications';
import { useAppContext } from './app-context';
import { NOTIFICATIONS_QUERY_KEY, showSchedulingError } from './notification-reconciliation';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { waitForPaint } from './wait-for-paint';

function showMaintenanceError(error: unknown): void {
  if (error instanceof NotificationSchedulingError) showSchedulingError();
  else showErrorToast('Could not update your returns. Free up storage, then tap Force Check.');
}

/** Runs maintenance on launch, on resume and at each local midnight while the app is open. */
export function useAutomaticMaintenance(): { isLongRenewalRunning: boolean } {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const [isLongRenewalRunning, setIsLongRenewalRunning] = useState(false);

  const runAfterPaint = useEffectEvent(async (): Promise<void> => {
    try {
      setIsLongRenewalRunning(isLongRenewalDue(context));
      await waitForPaint();
      await runMaintenance(context, {
        onWritesSettled: () => {
          setIsLongRenewalRunning(false);
          void queryClient.invalidateQueries();
        },
      });
    } catch (error) {
      showMaintenanceError(error);
    }
    await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  });

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function startMaintenance(): void {
      void runAfterPaint();
      const now = dayjs(context.clock.getNow());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(startMaintenance, now.add(1, 'day').startOf('day').diff(now));
    }

    startMaintenance();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startMaintenance();
    });
    return (): void => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [context]);

  return { isLongRenewalRunning };
}

export function useForceCheck(): ServiceMutation<void> {
  const queryClient = useQueryClient();
  return useServiceMutation(runForceCheck, {
    isLongRunning: true,
    errorMessage: null,
    onSuccess: (taskCount) => showToast(`Alerts refreshed: ${formatNumber(taskCount)} due today`),
    onError: (error) => {
      showMaintenanceError(error);
      // Renewal may have committed before the failure.
      void queryClient.invalidateQueries();
    },
  });
}
