import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../../../utils/domain/durations.js';
import { CellError } from '../importErrors.js';
import { parseDateText } from './dateSpellings.js';

// A zone lookup takes longer than the rest of a row, and the rows of a file share few days.
const offsetsByZoneAndDay = new Map();

/** Returns the UTC offsets, in minutes, that `zone` has around `wallClockMs`: two near a clock change. */
function listNearbyOffsets(zone, wallClockMs) {
  const dayIndex = Math.floor(wallClockMs / DAY_MS);
  const cacheKey = `${zone.name} ${dayIndex}`;
  if (!offsetsByZoneAndDay.has(cacheKey)) {
    const offsets = [dayIndex - 1, dayIndex + 2].map((index) => zone.offset(index * DAY_MS));
    offsetsByZoneAndDay.set(cacheKey, [...new Set(offsets)]);
  }
  return offsetsByZoneAndDay.get(cacheKey);
}

/**
 * Converts `text` to a Date. Without an offset it is local to `timeZone`; without a time it is the start of
 * the day, or its last millisecond when `isEndOfDay` is set.
 */
export function parseInstant(text, { timeZone, isEndOfDay, getDateOrder, locale }) {
  const { wallClockMs, hasTime, offsetMinutes } = parseDateText(text, getDateOrder, locale);
  if (offsetMinutes !== undefined) return new Date(wallClockMs - offsetMinutes * MINUTE_MS);

  const zone = IANAZone.create(timeZone);
  const endsDay = !hasTime && isEndOfDay;
  const localMs = endsDay ? wallClockMs + DAY_MS : wallClockMs;
  const offsets = listNearbyOffsets(zone, localMs);
  const instants = offsets
    .filter((offset) => offsets.length === 1 || zone.offset(localMs - offset * MINUTE_MS) === offset)
    .map((offset) => localMs - offset * MINUTE_MS);

  if (!hasTime) {
    // Where the clocks skip midnight, the day starts at the moment of the change.
    const midnightMs = instants[0] ?? localMs - offsets[0] * MINUTE_MS;
    return new Date(endsDay ? midnightMs - 1 : midnightMs);
  }
  if (instants.length !== 1) {
    throw new CellError(
      `${instants.length === 0 ? 'does not exist' : 'occurs twice'} in ${timeZone}, because the clocks change ` +
        'then. Correct the time or add its UTC offset, such as +01:00',
    );
  }
  return new Date(instants[0]);
}

/** Formats `date` for an error message, as the provider would write it in `timeZone`. */
export function formatLocalInstant(date, timeZone) {
  return DateTime.fromJSDate(date, { zone: timeZone, locale: 'en' }).toFormat('yyyy-MM-dd HH:mm');
}
