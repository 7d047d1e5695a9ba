import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'upload-queues';
/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) => {
    console.warn(`could not register background task ${TASK_NAME}`, error);
  });
}
