import { parseInstant } from './cells/parseInstant.js';
import { CellError } from './importErrors.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#{3,})$/;

function parseCell(column, cell, { timeZone, getDateOrder }) {
  if (SPREADSHEET_ERROR_PATTERN.test(cell)) {
    throw new CellError('is a spreadsheet error. Correct the cell and save the file again');
  }
  const { data, error } = column.type.schema.safeParse(cell);
  if (error) throw new CellError(error.issues[0].message);
  if (!column.type.isInstant) return data;
  return parseInstant(data, { timeZone, getDateOrder, isEndOfDay: column.type.isEndOfDay });
}

function describeReferenceError({ name, references }, isDependant) {
  const message = isDependant
    ? `refers to a row of ${references.name} that was skipped`
    : `is not in ${references.name}, neither in this import nor in an earlier one`;
  return { column: name, message, isDependant };
}

/**
 * Parses `cells` into `{ record, references, errors }`. `record` lacks the fields that keep their stored
 * value, and holds internal ids in place of the provider's; `references` has the referenced records by column.
 */
export function parseRow(source, cells, context) {
  const record = {};
  const references = {};
  const errors = [];
  // Record types list references before instants, so the venue's zone is known when it is needed.
  const dateOptions = { timeZone: context.config.providerTimeZone, getDateOrder: source.getDateOrder };

  for (const column of source.recordType.columns) {
    const cell = cells[column.name];
    if (cell === undefined || cell === '') {
      const isAllowed = column.isOptional || (column.allowsEmpty && cell === '');
      if (!isAllowed) errors.push({ column: column.name, message: 'is required' });
      else if (cell === '' && column.defaultValue === undefined) record[column.field] = null;
      continue;
    }

    try {
      record[column.field] = parseCell(column, cell, dateOptions);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.push({ column: column.name, message: error.message });
      continue;
    }

    if (column.references) {
      const reference = context.references.findReference(column.references, cell);
      const isDependant = context.rejectedIdsByType.get(column.references)?.has(cell);
      if (!reference || isDependant) errors.push(describeReferenceError(column, isDependant));
      references[column.name] = reference;
      record[column.field] = reference?.id;
      dateOptions.timeZone = reference?.timeZone ?? dateOptions.timeZone;
    }
  }

  // Deleting a record takes only its key.
  const { keyColumns } = source.recordType;
  return {
    record,
    references,
    errors: record.deleted ? errors.filter(({ column }) => keyColumns.includes(column)) : errors,
  };
}
