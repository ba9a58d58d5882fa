import { subscribeToPhoneState } from './createPhone';

const ABNORMAL_CLOSE_CODE = 1006;

function createUnreachableSocket() {
  const socket = { close() {} };
  queueMicrotask(() => socket.onclose?.({ code: ABNORMAL_CLOSE_CODE }));
  return socket;
}

/** Puts the airplane mode of `phone` in front of `transport`, which has `fetch` and `openSocket`. */
export function createNetworkStandIn(phone, transport) {
  const subscribeToAirplaneMode = (listener) => subscribeToPhoneState(phone, 'isAirplaneMode', listener);

  let latestSocket;
  subscribeToAirplaneMode(() => latestSocket?.close());

  return {
    async fetch(url, options) {
      if (phone.getState().isAirplaneMode) throw new TypeError('Network request failed');
      return transport.fetch(url, options);
    },
    openSocket(url) {
      latestSocket = phone.getState().isAirplaneMode ? createUnreachableSocket() : transport.openSocket(url);
      return latestSocket;
    },
    subscribe(listener) {
      const subscriptions = [subscribeToAirplaneMode(listener), transport.subscribe?.(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
