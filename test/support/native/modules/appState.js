/** React Native's AppState. `current` is 'active', 'inactive' or 'background'. */
export function createAppStateStub() {
  const stub = {
    current: 'active',
    createModules({ emitDeviceEvent }) {
      stub.changeState = (appState) => {
        stub.current = appState;
        emitDeviceEvent('appStateDidChange', { app_state: appState });
      };
      const AppState = {
        getConstants: () => ({ initialAppState: stub.current }),
        getCurrentAppState: (onSuccess) => onSuccess({ app_state: stub.current }),
        addListener() {},
        removeListeners() {},
      };
      return { turboModules: { AppState } };
    },
  };
  return stub;
}
