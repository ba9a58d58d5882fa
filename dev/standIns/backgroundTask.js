/** The fake BackgroundTask. `runTask` plays the part of the system. */
export function createBackgroundTaskStandIn(phone) {
  let definedTask;
  return {
    defineTask: (task) => void (definedTask = task),
    registerTask: async () => phone.setState({ isBackgroundTaskRegistered: true }),
    unregisterTask: async () => phone.setState({ isBackgroundTaskRegistered: false }),
    async runTask() {
      if (phone.getState().isBackgroundTaskRegistered) await definedTask();
    },
  };
}
