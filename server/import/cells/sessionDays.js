import { Info } from 'luxon';

const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en' }).map((name) => name.toLowerCase());
const SHORT_WEEKDAY_NAMES = Info.weekdays('short', { locale: 'en' });
const RANGES_BY_KEYWORD = new Map([
  ['daily', 'mon-sun'],
  ['weekdays', 'mon-fri'],
]);

const findWeekdayIndex = (text) =>
  WEEKDAY_NAMES.findIndex((name) => text.length >= 3 && `${name}s`.startsWith(text));

/** Expands `range`, such as "mon" or "sat-mon", to weekday numbers. An invalid one gives `[undefined]`. */
function expandRange(range) {
  const [firstIndex, lastIndex = firstIndex, ...surplusIndexes] = range.split('-').map(findWeekdayIndex);
  if (firstIndex === -1 || lastIndex === -1 || surplusIndexes.length > 0) return [undefined];
  const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => ((firstIndex + offset) % 7) + 1);
}

/** Returns the weekdays in `sessionDays`, from 1 for Monday to 7, or an empty array when it is invalid. */
export function listWeekdayNumbers(sessionDays) {
  const text = sessionDays.toLowerCase();
  const weekdayNumbers = (RANGES_BY_KEYWORD.get(text) ?? text)
    .replace(/ ?[-–] ?/g, '-')
    .split(/[|,;/&\s]+/)
    .filter(Boolean)
    .flatMap(expandRange);
  return weekdayNumbers.includes(undefined) ? [] : [...new Set(weekdayNumbers)].sort();
}

/** Returns a valid `sessionDays` as `daily`, `weekdays` or a list such as `Mon|Wed`. */
export function canonicaliseSessionDays(sessionDays) {
  if (RANGES_BY_KEYWORD.has(sessionDays.toLowerCase())) return sessionDays.toLowerCase();
  return listWeekdayNumbers(sessionDays)
    .map((weekdayNumber) => SHORT_WEEKDAY_NAMES[weekdayNumber - 1])
    .join('|');
}
