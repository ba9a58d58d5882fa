import { normaliseName } from '../normaliseName.js';
import { unpackRow } from './packedRows.js';

export const MAX_HEADER_ROW_NUMBER = 50;
const REMOVAL_COLUMNS = ['cancelled', 'deleted'];

const foldHeader = (header) => header.trim().toLowerCase();

/** Lists the columns named `header`. A mapping's punctuation tells apart headers such as "Course #" and "Course". */
function listHeaderIndexes({ row, headerNames }, header, isMapped) {
  const name = normaliseName(header);
  const indexes = [...headerNames.keys()].filter((index) => headerNames[index] === name);
  const exactIndexes = indexes.filter((index) => foldHeader(row[index]) === foldHeader(header));
  return isMapped && exactIndexes.length > 0 ? exactIndexes : indexes;
}

function matchHeaders(candidate, { headers, isMapped }) {
  const indexLists = headers.map((header) => listHeaderIndexes(candidate, header, isMapped));
  return {
    indexes: indexLists.map(([index]) => index),
    missingHeaders: headers.filter((_, headerIndex) => indexLists[headerIndex].length === 0),
    isRepeated: indexLists.some((indexes) => indexes.length > 1),
  };
}

/** Lists the headers that `recordType` can read from a table that it shares with the rest of `recordTypes`. */
function listExpectedColumns(recordType, recordTypes, mapping = {}) {
  const { columns = {}, constants = {}, skipRows = {} } = mapping[recordType.name] ?? {};
  // Unless it is mapped, "Cancelled" in a table of bookings is about the booking and must not cancel its run.
  const isForeign = ({ name }) => REMOVAL_COLUMNS.includes(name) && recordType !== recordTypes.at(-1);
  return [
    ...recordType.columns
      .filter((column) => column.name in columns || !(column.name in constants || isForeign(column)))
      .map((column) => ({
        column,
        name: column.name,
        headers: [columns[column.name] ?? column.name].flat(),
        isMapped: column.name in columns,
        isRequired: column.name in columns || recordType.keyColumns.includes(column.name),
      })),
    ...Object.entries(skipRows).map(([name, skippedValues]) => ({
      skippedValues,
      name,
      headers: [name],
      isMapped: true,
      isRequired: true,
    })),
  ].map((expectedColumn) => ({ ...expectedColumn, recordType }));
}

/**
 * Finds the row near the top of `rows` that names the most columns of `recordTypes`, and returns:
 *
 * - `rowIndex`: -1 for none.
 * - `matches`: the columns found, each with its `recordType`, cell `indexes`, and `column` or `skippedValues`.
 * - `missingHeaders`: the absent headers among the keys and those that `mapping` names.
 * - `isPartial`: whether a column that a new record needs is absent.
 */
export function findHeader(rows, recordTypes, mapping) {
  const expectedColumns = recordTypes.flatMap((type) => listExpectedColumns(type, recordTypes, mapping));

  function describeRow(row, rowIndex) {
    const headerNames = row.map((cell) => (cell.trim() ? normaliseName(cell) : undefined));
    const results = expectedColumns.map((column) => ({
      ...column,
      ...matchHeaders({ row, headerNames }, column),
    }));
    const failures = results.filter(({ missingHeaders }) => missingHeaders.length > 0);
    return {
      rowIndex,
      matches: results.filter((result) => !failures.includes(result)),
      missingHeaders: [
        ...new Set(failures.flatMap((result) => (result.isRequired ? result.missingHeaders : []))),
      ],
      isPartial: failures.some(({ isRequired, column }) => isRequired || !column.isOptional),
    };
  }

  const candidates = Array.from({ length: Math.min(rows.length, MAX_HEADER_ROW_NUMBER) }, (_, rowIndex) =>
    describeRow(unpackRow(rows.at(rowIndex)), rowIndex),
  );
  return candidates.reduce(
    (best, header) => (header.matches.length > best.matches.length ? header : best),
    describeRow([], -1),
  );
}
