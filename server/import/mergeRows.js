import { isDeepStrictEqual } from 'node:util';
import { abbreviateValue } from './createErrorLog.js';
import { parseRow } from './parseRow.js';

function describeConflict({ name }, row, otherRow) {
  const { source, rowIndex, cells } = otherRow;
  const location = `row ${source.getRowNumber(rowIndex)}${source.name === row.source.name ? '' : ` of ${source.name}`}`;
  const keyHeaders = source.recordType.keyColumns.map((keyColumn) => source.getHeader(keyColumn));
  const otherValue = JSON.stringify(abbreviateValue(cells[name]));
  const message = `conflicts with ${otherValue} in ${location}, which has the same ${keyHeaders.join(' and ')}`;
  return { row, otherRow, column: name, message };
}

/** Merges the values of `parsedRows`, where an empty cell yields to a filled one, and adds conflicts to `errors`. */
function mergeValues({ columns }, parsedRows, errors) {
  if (parsedRows.length === 1) return parsedRows[0].values;
  const record = {};
  for (const column of columns) {
    const { field } = column;
    let firstFilledRow;
    for (const { row, values } of parsedRows) {
      const value = values[field];
      if (value === undefined || (value === null && firstFilledRow)) continue;
      if (!firstFilledRow) {
        record[field] = value;
        if (value !== null) firstFilledRow = row;
      } else if (!isDeepStrictEqual(record[field], value)) {
        const chosenValue = column.chooseSpelling?.(record[field], value);
        if (chosenValue) record[field] = chosenValue;
        else errors.push(describeConflict(column, row, firstFilledRow));
      }
    }
  }
  return record;
}

/** Returns the error of a required `column` that `rows` leave empty or, for a new record, do not have. */
function findMissingValueError(column, rows, stored) {
  const { name, isOptional, allowsEmpty, isKey, ignoresSupersededRows } = column;
  if (rows.some(({ cells }) => cells[name])) return undefined;
  const emptyRow = rows.find(
    ({ cells, isSuperseded }) => cells[name] === '' && !(isSuperseded && ignoresSupersededRows),
  );
  if (emptyRow) return !isOptional && !allowsEmpty && { row: emptyRow, column: name, message: 'is required' };

  const [row] = rows;
  const hasKey = row.source.recordType.keyColumns.every((keyColumn) => row.cells[keyColumn]);
  if (stored || !(hasKey || isKey) || !(column.isRequiredIn?.(row) ?? !isOptional)) return undefined;
  const message = row.source.hasHeader
    ? `is required for a new record, and the file has no column named ${name}. Rename a column or describe it with --mapping`
    : 'is required';
  return { row, column: name, message };
}

const isWellFormed = ({ errors }) => errors.every(({ column }) => column);

/** Parses `rows`, and skips the invalid ones where the others describe the record. Adds what rejects it to `errors`. */
function parseRows(recordType, { rows, timeZone }, errors, plan, context) {
  const parsedRows = rows.map((row) => parseRow(row, timeZone, context));
  const invalidRows = parsedRows.filter((parsed) => parsed.errors.length > 0);
  if (invalidRows.length === 0) return parsedRows;
  if (recordType.requiresEveryRow || invalidRows.length === parsedRows.length) {
    for (const parsed of invalidRows) errors.push(...parsed.errors);
    return parsedRows;
  }

  // The readable cells of an invalid row still conflict, since it may describe another person under the same id.
  mergeValues(recordType, parsedRows.filter(isWellFormed), errors);
  for (const parsed of invalidRows) plan.skipRows([parsed.row], parsed.errors);
  return parsedRows.filter((parsed) => parsed.errors.length === 0);
}

/**
 * Parses the `rows` that share a key and merges them into one record, which lacks the fields that they leave open.
 * Returns undefined when the record is rejected.
 */
export function mergeRows(recordType, { rows, stored, timeZone }, plan, context) {
  const errors = [];
  let parsedRows = parseRows(recordType, { rows, timeZone }, errors, plan, context);
  const isValid = errors.length === 0;
  if (isValid && parsedRows.length > 1) parsedRows = recordType.selectRows?.(parsedRows) ?? parsedRows;
  const record = isValid && mergeValues(recordType, parsedRows, errors);

  const isDeletion = parsedRows.some(({ values }) => values.deleted);
  const mergedRows = parsedRows.map(({ row }) => row);
  for (const column of recordType.columns) {
    const error = (column.isKey || !isDeletion) && findMissingValueError(column, mergedRows, stored);
    if (error) errors.push({ ...error, isUnreported: !parsedRows.some(isWellFormed) });
  }
  if (errors.length === 0) return record;
  plan.rejectRecord(rows, errors);
  return undefined;
}
