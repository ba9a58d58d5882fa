import { HOUR_MS } from '../../utils/domain/durations.js';

export function formatHoursFromNow(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Builds `{ startsAt, endsAt }` from hour offsets relative to now. */
export function buildInterval(startHour, endHour = startHour + 6) {
  return { startsAt: formatHoursFromNow(startHour), endsAt: formatHoursFromNow(endHour) };
}
