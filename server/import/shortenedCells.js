import { DateTime } from 'luxon';
import { parseCell } from './parseRow.js';

const OFFSET_PATTERN = /\d[:.]\d\d(?:\.\d+)?( ?(?:Z|UTC|GMT)? ?([+-]\d\d(?::?\d\d)?)?)$/i;
const TIME_FORMATS = ['', "'T'HH:mm:ss.SSS", ' HH:mm:ss.SSS', ' H:mm', ' h:mm a', ' hh:mm:ss a'];

/** Returns the ways in which a spelling of `instant` can end, given another cell of the column as `exampleCell`. */
function listInstantEndings(instant, timeZone, exampleCell) {
  // An offset is tried only where the file writes one. Otherwise a move by one hour would look like a lost "Z".
  const [, offsetText, offset = ''] = exampleCell.match(OFFSET_PATTERN) ?? [];
  const offsetZone = `UTC${offset.replace(/(\d\d)(\d\d)/, '$1:$2')}`;
  const zones = offsetText ? [timeZone, offsetZone] : [timeZone];

  const spellings = zones.flatMap((zone) => {
    const dateTime = DateTime.fromJSDate(instant, { zone, locale: 'en-US' });
    return TIME_FORMATS.flatMap((timeFormat) => [`dd${timeFormat}`, `yyyy${timeFormat}`]).map(
      (format) => dateTime.toFormat(format) + (zone === timeZone ? '' : offsetText),
    );
  });
  return [
    ...new Set(spellings.flatMap((spelling) => [...spelling].map((_, index) => spelling.slice(index)))),
  ];
}

/** The spelling of a stored instant is unknown, so this tests whether some continuation of the cell gives it. */
function isShortenedInstant(column, { source, rowIndex, cells }, storedInstant, timeZone) {
  const cell = cells[column.name];
  const isStoredInstant = (text) =>
    Number(parseCell(column, text, source, timeZone).value) === Number(storedInstant);
  if (isStoredInstant(cell)) return false;

  const exampleCell = rowIndex > 0 ? source.getCells(rowIndex - 1)[column.name] : '';
  const endings = listInstantEndings(storedInstant, timeZone, exampleCell);
  // Where a date and a time column are joined, the cell that ends the line may be the date.
  const cutIndexes = [cell.length, cell.search(/ \d{1,2}[:.]\d\d/)].filter((index) => index > 0);
  return cutIndexes.some((index) =>
    endings.some((ending) => isStoredInstant(cell.slice(0, index) + ending + cell.slice(index))),
  );
}

function convertToText(value) {
  const text = Array.isArray(value) ? value.join('|') : String((value?.html ? value.text : value) ?? '');
  return text.replace(/<[^<>]*>/g, '').trim();
}

// A cut can leave the start of a tag or an entity, which is then parsed as text.
const PARTIAL_MARKUP_PATTERN = /(?:(?:<|&lt;)\/?[a-z]{0,10}|&(?:amp;)?#?\w{0,10})$/i;

/** Returns whether the cell of `column` in `row` is a spelling of `storedValue` that has lost its end. */
export function isShortenedCell(column, row, storedValue, timeZone) {
  const cell = row.cells[column.name];
  const storedText = convertToText(storedValue);
  if (!storedText) return false;
  // Exports leave a column with a default empty, whatever is stored.
  if (cell === '') return (column.defaultValue ?? null) === null;
  if (column.type.isInstant) return isShortenedInstant(column, row, storedValue, timeZone);

  const { value, message } = parseCell(column, cell, row.source, timeZone);
  const text = convertToText(value);
  return (
    !message && text !== storedText && storedText.startsWith(text.replace(PARTIAL_MARKUP_PATTERN, '').trim())
  );
}
