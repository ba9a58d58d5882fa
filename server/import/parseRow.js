import { parseInstant } from './cells/parseInstant.js';
import { CellError } from './importErrors.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#{3,})$/;

/** Parses the non-empty `cell` of `source` into `{ value }`, or `{ message }` when it is invalid. */
export function parseCell({ type }, cell, { getDateOrder, locale }, timeZone) {
  if (SPREADSHEET_ERROR_PATTERN.test(cell)) {
    return { message: 'is a spreadsheet error. Correct the cell and save the file again' };
  }
  const { data, error } = type.schema.safeParse(cell);
  if (error) return { message: error.issues[0].message };
  if (!type.isInstant) return { value: data };
  try {
    return { value: parseInstant(data, { timeZone, getDateOrder, locale, isEndOfDay: type.isEndOfDay }) };
  } catch (instantError) {
    if (!(instantError instanceof CellError)) throw instantError;
    return { message: instantError.message };
  }
}

function parseReference(column, cell, source, { references, rejectedIdsByType }) {
  const { name: typeName } = column.references;
  const reference = references.findReference(column.references, 'externalId', cell);
  const message = !reference && parseCell(column, cell, source).message;
  if (message) return { message };
  if (rejectedIdsByType.get(column.references)?.has(cell)) {
    return { message: `refers to a row of ${typeName} that was skipped`, isDependant: true };
  }
  return reference
    ? { value: reference.id }
    : { message: `is not in ${typeName}, neither in this import nor in an earlier one` };
}

/**
 * Parses `row` into `{ row, values, errors }`. `values` is keyed by stored field, holds internal ids in place of
 * the provider's, is null for a cell that clears its field, and lacks the fields that the row leaves open. An
 * error `isDependant` when it only follows from a skipped row, and `isUnreported` when the whole row is malformed.
 */
export function parseRow(row, timeZone, context) {
  const { source, rowIndex, cells, isSuperseded } = row;
  const { columns, keyColumns } = source.recordType;
  const values = {};
  let errors = [];

  for (const column of columns) {
    const cell = cells[column.name];
    if (cell === undefined || (isSuperseded && column.ignoresSupersededRows)) continue;
    if (cell === '') {
      if (column.defaultValue === undefined) values[column.field] = null;
      continue;
    }
    const { value, message, isDependant } = column.references
      ? parseReference(column, cell, source, context)
      : parseCell(column, cell, source, timeZone);
    if (message) errors.push({ row, column: column.name, message, isDependant });
    else values[column.field] = value;
  }

  // Deleting a record takes only its key.
  if (values.deleted) errors = errors.filter(({ column }) => keyColumns.includes(column));
  const rowError = source.findRowError(rowIndex);
  if (rowError) {
    // The cells of a row that is malformed as a whole may have shifted, so their own errors would mislead.
    errors = [{ row, ...rowError }, ...errors.map((error) => ({ ...error, isUnreported: !rowError.column }))];
  }
  return { row, values: values.deleted ? { deleted: true } : values, errors };
}
