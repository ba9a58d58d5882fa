import { DAY_MS } from '../../../utils/domain/durations.js';
import { foldText } from '../../foldText.js';
import { CellError } from '../importErrors.js';
import { findMonthNumber, WEEKDAY_NAMES } from './calendarNames.js';

// The patterns apply to folded text, in which the French "à" is "a".
const WEEKDAY = String.raw`(?:(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|${WEEKDAY_NAMES.join('|')})\.?,? )?`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|\.)?`;
const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const MONTH_NAME = String.raw`(?<monthName>\p{L}{3,20})\.?`;
const CLOCK = String.raw`(?<hour>\d{1,2})(?=[:.h]\d| ?(?:[aph]|uhr))(?:[:.h](?<minute>\d\d)(?:[:.](?<seconds>\d\d(?:\.\d+)?))?)?`;
const CLOCK_SUFFIX = String.raw`(?: ?(?:(?<meridiem>[ap])\.?m\.?|uhr|h))?`;
const CLOCK_PREFIX = String.raw`(?:t|,? (?:(?:at|um|a|a las?|o|godz\.|kl\.?) )?)`;
const OFFSET = String.raw`(?: ?(?<utc>z|utc|gmt))?(?: ?(?<sign>[+-])(?<offsetHour>0\d|1[0-4])(?::?(?<offsetMinute>[0-5]\d))?)?`;
const NEXT_DAY = String.raw`(?<nextDay> \(next day\))?`;
export const NEXT_DAY_SUFFIX = ' (next day)';

const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})`,
  String.raw`(?<first>\d{1,2})(?<separator>[-/.]) ?(?<second>\d{1,2})\k<separator> ?${YEAR}`,
  String.raw`${DAY}(?:[-/ ]| de )?${MONTH_NAME}(?:[-/ ]|, | de )?${YEAR}`,
  String.raw`${MONTH_NAME} ${DAY},? ${YEAR}`,
  String.raw`(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)`,
].map(
  (date) =>
    new RegExp(
      `^${WEEKDAY}(?<date>${date})(?: ?r\\.)?(?:${CLOCK_PREFIX}${CLOCK}${CLOCK_SUFFIX}${OFFSET}${NEXT_DAY})?$`,
      'u',
    ),
);

// ISO 8601, SQL and RFC 2822, where a trailing "-12:00" or "-1200" is an offset and not the end of a range.
const MACHINE_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d(T| \d\d:\d\d:)|:\d\d:\d\d -\d{4}$/i;

function matchDate(text) {
  const normalisedText = (/[^ -~]/.test(text) ? foldText(text) : text.toLowerCase()).replace(/\s+/g, ' ');
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(normalisedText);
    if (match) return match.groups;
  }
  return undefined;
}

/**
 * Returns a Map from a separator to 'dmy' or 'mdy', when the dates in the iterable `texts` that use it allow
 * only that order. Dates with another separator were written by another program or person, and prove nothing.
 */
export function inferDateOrders(texts) {
  const dateOrders = new Map();
  for (const text of texts) {
    const { first, second, separator } = matchDate(text) ?? {};
    if (first > 12 === second > 12) continue;
    const dateOrder = first > 12 ? 'dmy' : 'mdy';
    const isConsistent = !dateOrders.has(separator) || dateOrders.get(separator) === dateOrder;
    dateOrders.set(separator, isConsistent ? dateOrder : undefined);
  }
  return dateOrders;
}

function readMonthName(monthName, locale) {
  const month = findMonthNumber(monthName, locale);
  if (month) return month;
  throw new CellError(`is not a date: "${monthName}" is not a month in English or in DEFAULT_LOCALE`);
}

function readMonthAndDay({ month, monthName, day, first, second, separator }, getDateOrder, locale) {
  if (monthName) return [readMonthName(monthName, locale), day];
  if (month) return [month, day];

  // No locale writes the month first in a date with full stops.
  const isDayFirst = separator === '.' || first > 12 || Number(first) === Number(second);
  const dateOrder = getDateOrder(separator) ?? (isDayFirst ? 'dmy' : second > 12 && 'mdy');
  if (!dateOrder) {
    throw new CellError(
      'could have the day or the month first, and the other dates in the file do not settle it. ' +
        'Pass --date-order dmy or --date-order mdy, or write the date as 2031-03-27',
    );
  }
  return dateOrder === 'dmy' ? [second, first] : [first, second];
}

function readHour({ hour = 0, meridiem }) {
  return meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
}

/** Splits `text` into its `dateText` and, if it has a time, its `minuteOfDay`. Neither is validated. */
export function splitDateText(text) {
  const parts = matchDate(text);
  return (
    parts && {
      dateText: parts.date,
      minuteOfDay: parts.hour && readHour(parts) * 60 + Number(parts.minute ?? 0),
    }
  );
}

function readOffsetMinutes({ utc, sign, offsetHour, offsetMinute = 0 }) {
  if (sign) return Number(`${sign}1`) * (offsetHour * 60 + Number(offsetMinute));
  return utc ? 0 : undefined;
}

/**
 * Parses `text` into `{ wallClockMs, hasTime, offsetMinutes }`, where `wallClockMs` is the written date and
 * time read as UTC. `getDateOrder(separator)` is called only for a numeric date that ends with its year.
 * A month's name is in English or in the optional `locale`.
 */
export function parseDateText(text, getDateOrder, locale) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new CellError("is a spreadsheet's day number, not a date. Format the column as dates");
  }
  const parts = matchDate(text);
  if (!parts) throw new CellError('is not a date. Write it like 2031-03-27 09:00 or 27 March 2031');
  if (parts.sign === '-' && !parts.utc && !MACHINE_TIMESTAMP_PATTERN.test(text)) {
    throw new CellError(
      'looks like a range of times. Give one time, or write an offset like 2031-03-27T09:00-05:00',
    );
  }

  const year = Number(parts.year) + (parts.year.length === 4 ? 0 : parts.year < 70 ? 2000 : 1900);
  if (year < 1900 || year > 9000) throw new CellError('has a year outside 1900 to 9000');
  const [month, day] = readMonthAndDay(parts, getDateOrder, locale).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1) {
    throw new CellError(`is not a date: there is no day ${day} in month ${parts.monthName ?? month}`);
  }

  const { hour, minute = 0, seconds = 0 } = parts;
  if (parts.meridiem && (hour < 1 || hour > 12)) {
    throw new CellError('has an hour outside 1 to 12 before AM or PM');
  }
  const secondOfDay = readHour(parts) * 3600 + minute * 60 + Number(seconds);
  if (minute > 59 || seconds >= 60 || secondOfDay > 24 * 3600) {
    throw new CellError('has an invalid time of day');
  }

  return {
    wallClockMs: date.getTime() + Math.round(secondOfDay * 1000) + (parts.nextDay ? DAY_MS : 0),
    hasTime: hour !== undefined,
    offsetMinutes: readOffsetMinutes(parts),
  };
}
