import { getDeviceTimeZone } from './deviceTimeZone.js';
import { DAY_MS, MINUTE_MS } from './durations.js';

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };
    formattersByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { ...fields, hour12: false, timeZone }),
    );
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns a Date whose UTC fields are what a clock shows at `instant`, to the minute, in `timeZone` or, when
 * that is undefined, in the device's zone.
 */
export function getWallClock(instant, timeZone = getDeviceTimeZone()) {
  const date = new Date(instant);
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(date).match(/\d+/g).map(Number);
  // Some engines write midnight as hour 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Returns the Date at which a clock in `timeZone`, by default the device's, shows the UTC fields of `wallClock`. */
export function getInstant(wallClock, timeZone) {
  const getOffsetMs = (instantMs) =>
    getWallClock(instantMs, timeZone) - Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  // The first estimate can lie on the other side of a change of offset.
  const estimatedMs = wallClock - getOffsetMs(wallClock.getTime());
  return new Date(wallClock - getOffsetMs(estimatedMs));
}

export function getDayIndex(wallClock) {
  return Math.floor(wallClock.getTime() / DAY_MS);
}

/**
 * Returns the wall clocks of an interval in `timeZone`. `lastMinute` lies in its last day, also when it ends
 * at midnight; `isAllDay` is set when it spans whole days.
 */
export function getLocalInterval({ startsAt, endsAt }, timeZone) {
  const start = getWallClock(startsAt, timeZone);
  const end = getWallClock(endsAt, timeZone);
  const lastMinute = getWallClock(Date.parse(endsAt) - 1, timeZone);
  const endsWithDay = [0, DAY_MS - MINUTE_MS].includes(end.getTime() % DAY_MS);
  return { start, end, lastMinute, endsWithDay, isAllDay: start.getTime() % DAY_MS === 0 && endsWithDay };
}
