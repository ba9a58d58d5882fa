import { formatClock } from './domain/dateText';
import { getWallClock } from './domain/localTime';
import { countDaysUntil, formatDay } from './scheduleText';

/** Returns the text of the offline bar. Without `isOffline`, the server answers but the sync has failed. */
export function formatSyncStatus({ isOffline, updatedAtMs }, nowMs) {
  if (!updatedAtMs) return isOffline ? 'Offline' : 'Could not update';
  const clock = formatClock(getWallClock(updatedAtMs));
  const time =
    countDaysUntil(updatedAtMs, nowMs) < 0
      ? `${clock}, ${formatDay(updatedAtMs, nowMs, { isShort: true })}`
      : clock;
  return isOffline ? `Offline – last updated ${time}` : `Could not update – last updated ${time}`;
}
