import { getWallClock } from './domain/localTime';
import { countDaysUntil, formatDay } from './scheduleText';

/** Returns the text of the offline bar. Without `isOffline`, the server answers but the sync has failed. */
export function formatSyncStatus(i18n, { isOffline, updatedAtMs }, nowMs) {
  if (!updatedAtMs) return i18n.t(isOffline ? 'syncStatus.offline' : 'syncStatus.failed');
  const clock = i18n.formatClock(getWallClock(updatedAtMs));
  const time =
    countDaysUntil(updatedAtMs, nowMs) < 0
      ? `${clock}, ${formatDay(i18n, updatedAtMs, nowMs, { isShort: true })}`
      : clock;
  return i18n.t(isOffline ? 'syncStatus.offlineSince' : 'syncStatus.failedSince', { time });
}
