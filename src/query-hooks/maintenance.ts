import dayjs from 'dayjs';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { runMaintenance } from '../services/maintenance';
import { useAppContext } from './app-context';
import { useServiceMutation } from './use-service-mutation';

/** Runs maintenance on launch, on resume and at each local midnight while the app is open. */
export function useAutomaticMaintenance(): void {
  const { clock } = useAppContext();
  const { mutate } = useServiceMutation((context) => runMaintenance(context));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function startMaintenance(): void {
      mutate();
      const now = dayjs(clock.getNow());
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
  }, [clock, mutate]);
}
