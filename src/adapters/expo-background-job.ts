import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'maintenance';
const MINIMUM_INTERVAL_MINUTES = 24 * 60;

/**
 * Asks the system to run `runJob` about once a day. Call it while the entry point is evaluated,
 * because a task that is not defined when the system starts it gets unregistered.
 */
export async function registerBackgroundJob(runJob: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runJob().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }
}
