import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The outcome of API requests decides connectivity, so NetInfo must not probe its default host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    /** Calls `listener` when the phone joins, leaves or switches networks. */
    subscribe(listener) {
      let previousConnection;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const connection = `${type} ${isConnected}`;
        if (previousConnection !== undefined && connection !== previousConnection) listener();
        previousConnection = connection;
      });
    },
  };
}
