import { formatClock, formatDate, formatDateRange, formatZoneName } from './domain/dateText';
import { getDayIndex, getLocalInterval, getWallClock } from './domain/localTime';
import { formatRoom } from './domain/venues';
import { spansSeveralDays } from './overlaps';

const getYear = (nowMs) => getWallClock(nowMs).getUTCFullYear();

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

function isDeviceClockEqual(instant, timeZone) {
  return getWallClock(instant, timeZone).getTime() === getWallClock(instant).getTime();
}

function formatZoneSuffix(instant, timeZone) {
  return isDeviceClockEqual(instant, timeZone) ? '' : ` ${formatZoneName(timeZone)}`;
}

function formatClockRange(interval, timeZone) {
  const { start, end } = getLocalInterval(interval, timeZone);
  if (!spansSeveralDays(interval)) return `${formatClock(start)}–${formatClock(end)}`;
  // "09:00–16:00" would suggest those hours on each of the days.
  const formatBound = (wallClock) =>
    `${formatDate(wallClock, { isShort: true, omittedYear: wallClock.getUTCFullYear() })}, ${formatClock(wallClock)}`;
  return `${formatBound(start)} – ${formatBound(end)}`;
}

/** Formats "09:00–15:30 · Room 2.14". The zone is named when the device's clock differs from the venue's. */
export function formatTimeAndRoom(courseSession) {
  const { startsAt, timeZone, room } = courseSession;
  return [
    !getLocalInterval(courseSession, timeZone).isAllDay &&
      formatClockRange(courseSession, timeZone) + formatZoneSuffix(startsAt, timeZone),
    room && formatRoom(room),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats an online `courseSession` by the device's clock, or returns null when that adds nothing. */
export function formatDeviceTime(courseSession, nowMs) {
  const { startsAt, timeZone, isOnline } = courseSession;
  const { start, isAllDay } = getLocalInterval(courseSession, timeZone);
  if (!isOnline || isAllDay || isDeviceClockEqual(startsAt, timeZone)) return null;
  const range = formatClockRange(courseSession);
  return spansSeveralDays(courseSession) || getDayIndex(start) === getDayIndex(getWallClock(startsAt))
    ? `${range} your time`
    : `${formatDay(startsAt, nowMs, { hasWeekday: true })}, ${range} your time`;
}

/** Formats the day of `instant` as formatDay does, except on the device's current date and the next. */
function formatUpcomingDay(instant, nowMs, options) {
  const dayCount = getDayIndex(getWallClock(instant, options.timeZone)) - getDayIndex(getWallClock(nowMs));
  return ['Today', 'Tomorrow'][dayCount] ?? formatDay(instant, nowMs, options);
}

/** Formats the heading of the next `courseSession`, which has not ended at `nowMs`. */
export function formatCourseSessionStatus(courseSession, nowMs) {
  const { startsAt, isOnline } = courseSession;
  const { isAllDay } = getLocalInterval(courseSession, courseSession.timeZone);
  if (Date.parse(startsAt) > nowMs) {
    const timeZone = isOnline && !isAllDay ? undefined : courseSession.timeZone;
    return `Next session · ${formatUpcomingDay(startsAt, nowMs, { timeZone, hasWeekday: true })}`;
  }
  if (spansSeveralDays(courseSession)) return 'In progress';
  return isAllDay ? 'Today' : 'Happening now';
}

/** Formats a past `instant` as "08:15", "Yesterday" or "1 Mar". */
export function formatRecentTime(instant, nowMs) {
  const dayCount = countDaysUntil(instant, nowMs);
  if (dayCount === 0) return formatClock(getWallClock(instant));
  return dayCount === -1 ? 'Yesterday' : formatDay(instant, nowMs, { isShort: true });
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
  return nextStart
    ? formatUpcomingDay(nextStart, nowMs, { timeZone: nextStartTimeZone })
    : 'Date to be announced';
}

/** Formats the days and the city of a catalogue `run`. */
export function formatRunSummary(run, nowMs) {
  return `${formatIntervalDays(run, run.timeZone, nowMs, { isShort: true })} · ${run.city}`;
}

export function formatOverlap({ courseSession, startsAt, otherRun }, nowMs) {
  const day = formatDay(startsAt, nowMs, { timeZone: courseSession.timeZone });
  return `Overlaps with ${otherRun.course.title} on ${day}`;
}
