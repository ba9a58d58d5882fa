import { useAccount } from './useAccount';
import { useStore } from './useStore';

/** Returns the current time in milliseconds, renewed at least once a minute. */
export function useNow() {
  return useStore(useAccount().clock.store, (state) => state.nowMs);
}

/** Returns the start of the device's current day, for rows that show dates and need not follow the minute. */
export function useTodayMs() {
  return useStore(useAccount().clock.store, (state) => new Date(state.nowMs).setHours(0, 0, 0, 0));
}
