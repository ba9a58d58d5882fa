import { DAY_MS, MAX_OVERNIGHT_MS, MINUTE_MS } from '../../../utils/domain/durations.js';
import { NEXT_DAY_SUFFIX, splitDateText } from '../cells/dateSpellings.js';
import { hasContent } from './packedRows.js';

const INTERVALS = [
  ['startsAt', 'endsAt'],
  ['opensAt', 'closesAt'],
];

// Databases export a date column with a time of midnight, and a time column with the first day of their calendar.
const MIDNIGHT_PATTERN = /(?<=\d)[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;
const EPOCH_DATE_PATTERN = /^(?:(?:1899|1900)-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-](?:1899|1900))[T ]/;
const COMPACT_TIME_PATTERN = /^(\d\d)(\d\d)$/;

/** Returns the cells of a date column and a time column in a form that can be joined. */
export function normaliseDateAndTime([dateCell, timeCell, ...otherCells]) {
  const date = dateCell.replace(MIDNIGHT_PATTERN, '');
  // After an incomplete date, four digits are its year.
  const isCompactTime = COMPACT_TIME_PATTERN.test(timeCell) && lacksTime(date);
  const time = isCompactTime
    ? timeCell.replace(COMPACT_TIME_PATTERN, '$1:$2')
    : timeCell.replace(EPOCH_DATE_PATTERN, '');
  return [date, time, ...otherCells];
}

function lacksTime(cell) {
  const parts = cell && splitDateText(cell);
  return Boolean(parts) && parts.minuteOfDay === undefined;
}

function endsNextDay(startCell, endCell) {
  const [start, end] = [startCell, endCell].map((cell) => cell && splitDateText(cell));
  if (!start || !end || start.dateText !== end.dateText) return false;
  return (end.minuteOfDay - start.minuteOfDay) * MINUTE_MS + DAY_MS <= MAX_OVERNIGHT_MS;
}

/** Creates the rules for those header `matches` that join a date column and a time column into one instant. */
export function createDateTimeRules(matches) {
  const joinedMatches = matches.filter(({ column, indexes }) => column.type.isInstant && indexes.length > 1);
  const joinedIntervals = INTERVALS.filter(([, endName]) =>
    joinedMatches.some(({ name }) => name === endName),
  );

  return {
    /** Edits `cells` so that an interval such as 21:00 to 01:00 ends on the next day. */
    markOvernightEnds(cells) {
      for (const [startName, endName] of joinedIntervals) {
        if (endsNextDay(cells[startName], cells[endName])) cells[endName] += NEXT_DAY_SUFFIX;
      }
    },

    /** Returns the error for an empty time in a row, unless both ends of its interval are whole days. */
    findEmptyTimeError(getRow, getCells) {
      const row = joinedMatches.length > 0 && getRow();
      for (const { name, indexes } of joinedMatches) {
        if (indexes.every((index) => hasContent(row[index] ?? ''))) continue;
        const cells = getCells();
        const interval = INTERVALS.find((names) => names.includes(name));
        if (!lacksTime(cells[name]) || interval?.every((endName) => lacksTime(cells[endName]))) continue;
        const alternative = interval ? ', or leave out both times for whole days' : '';
        return { column: name, message: `has no time. Fill it in${alternative}` };
      }
      return undefined;
    },
  };
}
