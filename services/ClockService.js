import { createStore } from '@/utils/createStore';
import { refreshDeviceTimeZone } from '@/utils/domain/deviceTimeZone';
import { DAY_MS, MINUTE_MS } from '@/utils/domain/durations';
import { getDayIndex, getInstant, getWallClock } from '@/utils/domain/localTime';

function readClock() {
  refreshDeviceTimeZone();
  const nowMs = Date.now();
  const noon = new Date((getDayIndex(getWallClock(nowMs)) + 0.5) * DAY_MS);
  return { nowMs, todayMs: getInstant(noon).getTime() };
}

/** Publishes the time at every full minute, on foreground and after a sync, so time rules apply offline too. */
export function createClockService({ device }) {
  const store = createStore(readClock());
  let timeoutId;

  function updateNow() {
    store.setState(readClock());
    const { nowMs } = store.getState();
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
