import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The system keeps a registration across updates of the app, so the name must not change.
const TASK_NAME = 'sync';
// The shortest interval that Android accepts. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const BackgroundTask = {
  /** Sets what the system runs. It must be called while the bundle loads, or the task is unregistered. */
  defineTask: (runTask) => defineTask(TASK_NAME, () => runTask().then(() => BackgroundTaskResult.Success)),
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
