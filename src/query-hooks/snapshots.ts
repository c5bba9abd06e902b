import { useState } from 'react';

import { showToast } from '../components/overlays/toast';
import type { Snapshot } from '../domain/backup/snapshot';
import { formatPartyCount } from '../domain/formatting/text-formats';
import { listSnapshots, restoreSnapshot } from '../services/backup/snapshots';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useSnapshots(): Snapshot[] | undefined {
  return useServiceQuery(['snapshots'], listSnapshots);
}

/** `progress` is the validated part of the snapshot, from 0 to 1. */
export function useRestoreSnapshot(
  onSuccess: () => void,
): ServiceMutation<Snapshot> & { progress: number } {
  const [progress, setProgress] = useState(0);
  const mutation = useServiceMutation(
    (context, snapshot: Snapshot) => restoreSnapshot(context, snapshot, setProgress),
    {
      isLongRunning: true,
      errorMessage: 'Could not restore. Check free space, or choose another restore point.',
      onError: () => setProgress(0),
      onSuccess: (_result, { recordCounts }) => {
        showToast(`Data restored: ${formatPartyCount(recordCounts.partyCount)}`);
        onSuccess();
      },
    },
  );
  return { ...mutation, progress };
}
