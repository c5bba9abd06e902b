import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef } from 'react';

import { showErrorToast } from '../components/overlays/toast';
import type { ServiceContext } from '../services/service-context';
import { useAppContext } from './app-context';
import { waitForPaint } from './wait-for-paint';

export type MutationOptions<Input, Result> = {
  /** Runs after the commit, even if the calling component has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: Error) => void;
  /** The toast for a failure. `null` shows none, for callers that show the error themselves. */
  errorMessage?: string | null;
  /** Delays the service until `isPending` is painted, because SQLite blocks the thread. */
  isLongRunning?: boolean;
};

export type ServiceMutation<Input> = {
  /** Stable across renders. Ignores a call while one with an equal `input` is in flight. */
  mutate: (input: Input) => void;
  isPending: boolean;
};

/**
 * Runs a service that writes, then refetches the visible queries. `useReconciliationAfterWrites`
 * observes each success and updates the scheduled notifications.
 */
export function useServiceMutation<Input = void, Result = void>(
  service: (context: ServiceContext, input: Input) => Result | Promise<Result>,
  {
    onSuccess,
    onError,
    errorMessage = 'Could not save, try again',
    isLongRunning = false,
  }: MutationOptions<Input, Result> = {},
): ServiceMutation<Input> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const inFlightInputs = useRef(new Set<Input>());

  const { mutate: startMutation, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      if (isLongRunning) await waitForPaint();
      return service(context, input);
    },
    onSuccess: async (result, input) => {
      await queryClient.invalidateQueries();
      onSuccess?.(result, input);
    },
    onError: (error) => {
      if (errorMessage !== null) showErrorToast(errorMessage);
      onError?.(error);
    },
    onSettled: (_result, _error, input) => inFlightInputs.current.delete(input),
  });

  const mutate = useCallback(
    (input: Input): void => {
      if ([...inFlightInputs.current].some((inFlightInput) => isEqual(inFlightInput, input)))
        return;
      inFlightInputs.current.add(input);
      startMutation(input);
    },
    [startMutation],
  );
  return { mutate, isPending };
}
