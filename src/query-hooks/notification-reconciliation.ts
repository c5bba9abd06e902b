import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '../components/overlays/toast';
import {
  reconcileNotifications,
  type ReconcileOptions,
} from '../services/notifications/reconcile-notifications';
import { useAppContext } from './app-context';

/** Lets the screen acknowledge a write first, and coalesces a burst of writes. */
const RECONCILIATION_DEBOUNCE_MS = 300;

/** The prefix of every query that reads the system's notification state. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function showSchedulingError(): void {
  showErrorToast('Your data is saved, but alerts could not be set. Tap Force Check to try again.');
}

/** The returned function reports a failure in a toast, so it never rejects. */
export function useReconcileNotifications(): (options?: ReconcileOptions) => Promise<void> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useCallback(
    async (options) => {
      await reconcileNotifications(context, options).catch(showSchedulingError);
      await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
    },
    [context, queryClient],
  );
}

/** Reconciles notifications after every successful mutation in the app. */
export function useReconciliationAfterWrites(): void {
  const queryClient = useQueryClient();
  const reconcile = useReconcileNotifications();

  useEffect(() => {
    const debouncedReconcile = debounce(() => void reconcile(), RECONCILIATION_DEBOUNCE_MS);
    const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      debouncedReconcile();
      // Timers do not run in the background.
      if (AppState.currentState === 'background') debouncedReconcile.flush();
    });
    const subscription = AppState.addEventListener('change', () => debouncedReconcile.flush());
    return (): void => {
      unsubscribe();
      subscription.remove();
      debouncedReconcile.cancel();
    };
  }, [queryClient, reconcile]);
}
