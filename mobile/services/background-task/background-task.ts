import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './types';

const TASK_NAME = 'keenwell-sync';
/** A lower bound: the operating system decides when the task actually runs. */
const MIN_INTERVAL_MINUTES = 6 * 60;

export const backgroundTask: BackgroundTask = {
  defineTask(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
