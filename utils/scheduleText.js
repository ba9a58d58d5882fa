import { formatClock, formatDate, formatDateRange } from './domain/dateText';
import { getDayIndex, getLocalInterval, getWallClock } from './domain/localTime';
import { formatRoom } from './domain/venues';

const getYear = (nowMs) => new Date(nowMs).getFullYear();

/** Formats the day of `instant`, in `timeZone` or the device's zone. The current year is left out. */
export function formatDay(instant, nowMs, { timeZone, ...options } = {}) {
  return formatDate(getWallClock(instant, timeZone), { omittedYear: getYear(nowMs), ...options });
}

/** Returns the number of calendar days from `nowMs` to `instant`, in `timeZone` or the device's zone. */
export function countDaysUntil(instant, nowMs, timeZone) {
  return getDayIndex(getWallClock(instant, timeZone)) - getDayIndex(getWallClock(nowMs, timeZone));
}

export function formatIntervalDays(interval, timeZone, nowMs, options) {
  const { start, lastMinute } = getLocalInterval(interval, timeZone);
  return formatDateRange(start, lastMinute, { omittedYear: getYear(nowMs), ...options });
}

function formatZoneSuffix(instant, timeZone) {
  if (getWallClock(instant, timeZone).getTime() === getWallClock(instant).getTime()) return '';
  return ` ${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}

/** Formats "09:00–15:30 · Room 2.14". The zone is named when the device's clock differs from the venue's. */
export function formatTimeAndRoom(courseSession, timeZone) {
  const { start, end, isAllDay } = getLocalInterval(courseSession, timeZone);
  return [
    !isAllDay &&
      `${formatClock(start)}–${formatClock(end)}${formatZoneSuffix(courseSession.startsAt, timeZone)}`,
    courseSession.room && formatRoom(courseSession.room),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatUpcomingDay(instant, nowMs, timeZone) {
  return (
    ['Today', 'Tomorrow'][countDaysUntil(instant, nowMs, timeZone)] ??
    formatDay(instant, nowMs, { timeZone, hasWeekday: true })
  );
}

/** Formats a past `instant` as "08:15", "Yesterday" or "1 Mar". */
export function formatRecentTime(instant, nowMs) {
  const dayCount = countDaysUntil(instant, nowMs);
  if (dayCount === 0) return formatClock(getWallClock(instant));
  return dayCount === -1 ? 'Yesterday' : formatDay(instant, nowMs, { isShort: true });
}

export function formatOfflineStatus(updatedAtMs, nowMs) {
  if (!updatedAtMs) return 'Offline';
  const daySuffix =
    countDaysUntil(updatedAtMs, nowMs) < 0 ? `, ${formatDay(updatedAtMs, nowMs, { isShort: true })}` : '';
  return `Offline – last updated ${formatClock(getWallClock(updatedAtMs))}${daySuffix}`;
}

/** Formats `instant` as "12 March", with its time unless that is the end of the day in `timeZone`. */
export function formatDeadline(instant, nowMs, timeZone) {
  const { end, lastMinute, endsWithDay } = getLocalInterval({ startsAt: instant, endsAt: instant }, timeZone);
  const day = formatDate(lastMinute, { omittedYear: getYear(nowMs) });
  return endsWithDay ? day : `${day}, ${formatClock(end)}${formatZoneSuffix(instant, timeZone)}`;
}

export function formatDayAndTime(instant, nowMs) {
  return `${formatDay(instant, nowMs, { hasWeekday: true })}, ${formatClock(getWallClock(instant))}`;
}

export function formatNextStart({ bookable, nextStart, nextStartTimeZone }, nowMs) {
  if (!bookable) return 'No longer available';
  return nextStart ? formatDay(nextStart, nowMs, { timeZone: nextStartTimeZone }) : 'Date to be announced';
}
