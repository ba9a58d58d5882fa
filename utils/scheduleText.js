import { getDayIndex, getLocalInterval, getWallClock } from './domain/localTime';
import { formatRoom } from './domain/venues';
import { spansSeveralDays } from './overlaps';

const getYear = (nowMs) => getWallClock(nowMs).getUTCFullYear();

/** Formats the day of `instant`, in `timeZone` or the device's zone. The current year is left out. */
export function formatDay(i18n, instant, nowMs, { timeZone, ...options } = {}) {
  return i18n.formatDate(getWallClock(instant, timeZone), { omittedYear: getYear(nowMs), ...options });
}

/** Returns the number of calendar days from `nowMs` to `instant`, in `timeZone` or the device's zone. */
export function countDaysUntil(instant, nowMs, timeZone) {
  return getDayIndex(getWallClock(instant, timeZone)) - getDayIndex(getWallClock(nowMs, timeZone));
}

export function formatIntervalDays(i18n, interval, timeZone, nowMs, options) {
  const { start, lastMinute } = getLocalInterval(interval, timeZone);
  return i18n.formatDateRange(start, lastMinute, { omittedYear: getYear(nowMs), ...options });
}

function isDeviceClockEqual(instant, timeZone) {
  return getWallClock(instant, timeZone).getTime() === getWallClock(instant).getTime();
}

function appendForeignZone(i18n, time, instant, timeZone) {
  return isDeviceClockEqual(instant, timeZone) ? time : i18n.appendZoneName(time, timeZone);
}

function formatClockRange(i18n, interval, timeZone) {
  const { start, end } = getLocalInterval(interval, timeZone);
  if (!spansSeveralDays(interval)) return `${i18n.formatClock(start)}–${i18n.formatClock(end)}`;
  // "09:00–16:00" would suggest those hours on each of the days.
  const formatBound = (wallClock) =>
    `${i18n.formatDate(wallClock, { isShort: true, omittedYear: wallClock.getUTCFullYear() })}, ${i18n.formatClock(wallClock)}`;
  return `${formatBound(start)} – ${formatBound(end)}`;
}

/** Formats "09:00–15:30 · Room 2.14". The zone is named when the device's clock differs from the venue's. */
export function formatTimeAndRoom(i18n, courseSession) {
  const { startsAt, timeZone, room } = courseSession;
  return [
    !getLocalInterval(courseSession, timeZone).isAllDay &&
      appendForeignZone(i18n, formatClockRange(i18n, courseSession, timeZone), startsAt, timeZone),
    room && formatRoom(i18n, room),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats an online `courseSession` by the device's clock, or returns null when that adds nothing. */
export function formatDeviceTime(i18n, courseSession, nowMs) {
  const { startsAt, timeZone, isOnline } = courseSession;
  const { start, isAllDay } = getLocalInterval(courseSession, timeZone);
  if (!isOnline || isAllDay || isDeviceClockEqual(startsAt, timeZone)) return null;
  const range = formatClockRange(i18n, courseSession);
  const time =
    spansSeveralDays(courseSession) || getDayIndex(start) === getDayIndex(getWallClock(startsAt))
      ? range
      : `${formatDay(i18n, startsAt, nowMs, { hasWeekday: true })}, ${range}`;
  return i18n.t('schedule.deviceTime', { time });
}

/** Formats the day of `instant` as formatDay does, except on the device's current date and the next. */
function formatUpcomingDay(i18n, instant, nowMs, options) {
  const dayCount = getDayIndex(getWallClock(instant, options.timeZone)) - getDayIndex(getWallClock(nowMs));
  const dayKey = ['schedule.today', 'schedule.tomorrow'][dayCount];
  return dayKey ? i18n.t(dayKey) : formatDay(i18n, instant, nowMs, options);
}

/** Formats the heading of the next `courseSession`, which has not ended at `nowMs`. */
export function formatCourseSessionStatus(i18n, courseSession, nowMs) {
  const { startsAt, isOnline } = courseSession;
  const { isAllDay } = getLocalInterval(courseSession, courseSession.timeZone);
  if (Date.parse(startsAt) > nowMs) {
    const timeZone = isOnline && !isAllDay ? undefined : courseSession.timeZone;
    const day = formatUpcomingDay(i18n, startsAt, nowMs, { timeZone, hasWeekday: true });
    return i18n.t('schedule.nextSession', { day });
  }
  if (spansSeveralDays(courseSession)) return i18n.t('schedule.inProgress');
  return i18n.t(isAllDay ? 'schedule.today' : 'schedule.happeningNow');
}

/** Formats a past `instant` as "08:15", "Yesterday" or "1 Mar". */
export function formatRecentTime(i18n, instant, nowMs) {
  const dayCount = countDaysUntil(instant, nowMs);
  if (dayCount === 0) return i18n.formatClock(getWallClock(instant));
  return dayCount === -1 ? i18n.t('schedule.yesterday') : formatDay(i18n, instant, nowMs, { isShort: true });
}

/** Formats `instant` as "12 March", with its time unless that is the end of the day in `timeZone`. */
export function formatDeadline(i18n, instant, nowMs, timeZone) {
  const { end, lastMinute, endsWithDay } = getLocalInterval({ startsAt: instant, endsAt: instant }, timeZone);
  const day = i18n.formatDate(lastMinute, { omittedYear: getYear(nowMs) });
  return endsWithDay ? day : `${day}, ${appendForeignZone(i18n, i18n.formatClock(end), instant, timeZone)}`;
}

export function formatDayAndTime(i18n, instant, nowMs) {
  return `${formatDay(i18n, instant, nowMs, { hasWeekday: true })}, ${i18n.formatClock(getWallClock(instant))}`;
}

export function formatNextStart(i18n, { bookable, nextStart, nextStartTimeZone }, nowMs) {
  if (!bookable) return i18n.t('explore.unavailable');
  return nextStart
    ? formatUpcomingDay(i18n, nextStart, nowMs, { timeZone: nextStartTimeZone })
    : i18n.t('explore.noDate');
}

/** Formats the days and the city of a catalogue `run`. */
export function formatRunSummary(i18n, run, nowMs) {
  return `${formatIntervalDays(i18n, run, run.timeZone, nowMs, { isShort: true })} · ${run.city}`;
}

export function formatOverlap(i18n, { courseSession, startsAt, otherRun }, nowMs) {
  const day = formatDay(i18n, startsAt, nowMs, { timeZone: courseSession.timeZone });
  return i18n.t('schedule.overlapOnDay', { course: otherRun.course.title, day });
}
