/** Puts the airplane mode of `phone` in front of `transport`, which has `fetch` and `openSocket`. */
export function createNetworkStandIn(phone, transport) {
  function subscribeToAirplaneMode(listener) {
    let { isAirplaneMode } = phone.getState();
    return phone.subscribe((state) => {
      if (state.isAirplaneMode === isAirplaneMode) return;
      isAirplaneMode = state.isAirplaneMode;
      listener();
    });
  }

  let latestSocket;
  subscribeToAirplaneMode(() => latestSocket?.close());

  return {
    async fetch(url, options) {
      if (phone.getState().isAirplaneMode) throw new TypeError('Network request failed');
      return transport.fetch(url, options);
    },
    openSocket: (url) => (latestSocket = transport.openSocket(url)),
    subscribe(listener) {
      const subscriptions = [subscribeToAirplaneMode(listener), transport.subscribe?.(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
