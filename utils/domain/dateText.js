// Every `wallClock` here is a result of getWallClock.

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

export function formatClock(wallClock) {
  return wallClock.toISOString().slice(11, 16);
}

/** Formats the IANA zone "America/New_York" as "New York time". */
export function formatZoneName(timeZone) {
  return `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}

export function formatShortMonth(wallClock) {
  return MONTH_NAMES[wallClock.getUTCMonth()].slice(0, 3);
}

/** Formats `wallClock` as "9 March 2027". The year is left out when it equals `omittedYear`. */
export function formatDate(wallClock, { omittedYear, hasWeekday = false, isShort = false } = {}) {
  return [
    hasWeekday && WEEKDAY_NAMES[wallClock.getUTCDay()],
    wallClock.getUTCDate(),
    isShort ? formatShortMonth(wallClock) : MONTH_NAMES[wallClock.getUTCMonth()],
    wallClock.getUTCFullYear() !== omittedYear && wallClock.getUTCFullYear(),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Formats the days from `first` to `last` as "9–11 March", with the `options` of formatDate. */
export function formatDateRange(first, last, options = {}) {
  const lastText = formatDate(last, options);
  if (formatDate(first, options) === lastText) return lastText;
  if (first.getUTCFullYear() !== last.getUTCFullYear()) return `${formatDate(first, options)} – ${lastText}`;
  if (first.getUTCMonth() === last.getUTCMonth() && !options.hasWeekday) {
    return `${first.getUTCDate()}–${lastText}`;
  }
  return `${formatDate(first, { ...options, omittedYear: first.getUTCFullYear() })} – ${lastText}`;
}
