const MAX_REPORTED_VALUE_LENGTH = 120;

export function buildRowKey({ keyColumns }, cells) {
  return keyColumns.map((name) => cells[name]).join('\0');
}

function abbreviateValue(value = '') {
  const text = String(value);
  return text.length > MAX_REPORTED_VALUE_LENGTH ? `${text.slice(0, MAX_REPORTED_VALUE_LENGTH)}…` : text;
}

/** Creates the collector of what an import will do to the records of `recordType`. */
export function createPlan(recordType, context) {
  const rejectedIds = new Set();
  context.rejectedIdsByType.set(recordType, rejectedIds);

  const { keyColumns } = recordType;
  // The keys of rejected rows, with an empty string for each key cell that could not be read.
  const partialKeys = new Set();
  const buildPartialKey = (cells, blankColumns) =>
    buildRowKey(recordType, { ...cells, ...Object.fromEntries(blankColumns.map((name) => [name, ''])) });

  // The id of a skipped participant is reliable; a row that names a skipped run may be a moved booking.
  const isKeyError = ({ column, isDuplicate, isDependant }) =>
    keyColumns.includes(column) && !isDuplicate && !(isDependant && column === keyColumns[0]);

  const plan = {
    changes: [],
    errors: [],
    counts: { createdCount: 0, updatedCount: 0, unchangedCount: 0 },
    /** The values that rejected rows have in the first key column. */
    rejectedIds,

    rejectRow({ source, rowIndex }, errors) {
      const cells = source.getCells(rowIndex);
      rejectedIds.add(cells[keyColumns[0]]);
      partialKeys.add(
        buildPartialKey(
          cells,
          errors.filter(isKeyError).map(({ column }) => column),
        ),
      );
      context.report.skippedRowCount += 1;
      // When the whole import is rejected, the dependants of an invalid row only repeat its error.
      const reportedErrors = errors.filter(({ isDependant }) => context.options.skipInvalid || !isDependant);
      for (const { column, message } of reportedErrors) {
        plan.errors.push({
          file: source.name,
          row: source.getRowNumber(rowIndex),
          column: column && source.getHeader(column),
          value: column && abbreviateValue(cells[column]),
          message,
        });
      }
    },

    /** Returns whether a rejected row with an unreadable key could be the one that has `keyCells`. */
    matchesRejectedRow: (keyCells) =>
      [...keyColumns.map((name) => [name]), keyColumns].some((blankColumns) =>
        partialKeys.has(buildPartialKey(keyCells, blankColumns)),
      ),

    rejectChange(change, error) {
      change.action = 'reject';
      plan.rejectRow(change, [error]);
    },
  };
  return plan;
}
