import { useAccount } from './useAccount';
import { useStore } from './useStore';

/** Returns the current time in milliseconds, renewed at least once a minute. */
export function useNow() {
  return useStore(useAccount().clock.store).nowMs;
}

/**
 * Returns noon of the device's current day, for rows that show dates and need not follow the minute. It also
 * changes with the device's zone.
 */
export function useTodayMs() {
  return useStore(useAccount().clock.store, (state) => state.todayMs);
}
