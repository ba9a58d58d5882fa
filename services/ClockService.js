import { createStore } from '@/utils/createStore';
import { refreshDeviceTimeZone } from '@/utils/domain/deviceTimeZone';
import { MINUTE_MS } from '@/utils/domain/durations';

/** Publishes `nowMs` at every full minute, on foreground and after a sync, so time rules apply offline too. */
export function createClockService({ device }) {
  const store = createStore({ nowMs: Date.now() });
  let timeoutId;

  function updateNow() {
    const nowMs = Date.now();
    store.setState({ nowMs, timeZone: refreshDeviceTimeZone() });
    clearTimeout(timeoutId);
    if (device.lifecycle.isForeground()) {
      timeoutId = setTimeout(updateNow, MINUTE_MS - (nowMs % MINUTE_MS) + 1);
    }
  }

  function startService() {
    updateNow();
    return [device.lifecycle.subscribe(updateNow), () => clearTimeout(timeoutId)];
  }

  return { store, startService, updateNow };
}
