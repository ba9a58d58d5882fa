const STATUS_AVAILABLE = 2;
const EVENT_NAME = 'TaskManager.executeTask';

/** expo-background-task and expo-task-manager. Registrations in `optionsByName` outlive the process. */
export function createBackgroundTaskStub() {
  const optionsByName = new Map();
  const unregisterTaskAsync = async (taskName) => optionsByName.delete(taskName);
  let onTaskFinished;

  const expoModules = {
    ExpoBackgroundTask: {
      getStatusAsync: async () => STATUS_AVAILABLE,
      registerTaskAsync: async (taskName, options) => optionsByName.set(taskName, { ...options }),
      unregisterTaskAsync,
    },
    ExpoTaskManager: {
      EVENT_NAME,
      isTaskRegisteredAsync: async (taskName) => optionsByName.has(taskName),
      notifyTaskFinishedAsync: async (taskName, { result }) => onTaskFinished(result),
      unregisterTaskAsync,
    },
  };

  function createModules({ emitExpoEvent }) {
    /** Starts the registered tasks. `onFinished(result)` is called at the moment the system may suspend the app. */
    stub.startTasks = (onFinished) => {
      onTaskFinished = onFinished;
      for (const taskName of optionsByName.keys()) {
        emitExpoEvent('ExpoTaskManager', EVENT_NAME, { executionInfo: { eventId: taskName, taskName } });
      }
    };
    return { expoModules };
  }

  const stub = { optionsByName, createModules };
  return stub;
}
