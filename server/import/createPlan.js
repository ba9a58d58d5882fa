import { buildRowKey, readRow } from './groupRows.js';

/** Creates the collector of what an import will do to the records of `recordType`. See groupRows for `hasRow`. */
export function createPlan(recordType, hasRow, context) {
  const { errorLog, options } = context;
  const { keyColumns } = recordType;
  const rejectedIds = new Set();
  context.rejectedIdsByType.set(recordType, rejectedIds);

  // The keys of rejected records, with an empty string for each key cell that could not be read.
  const partialKeys = new Set();
  const buildPartialKey = (cells, blankColumns) =>
    buildRowKey(recordType, { ...cells, ...Object.fromEntries(blankColumns.map((name) => [name, ''])) });

  // The id of a skipped participant is reliable; a row that names a skipped run may be a moved booking.
  const isKeyError = ({ column, isDependant }) =>
    keyColumns.includes(column) && !(isDependant && column === keyColumns[0]);

  const plan = {
    changes: [],
    deferredChanges: [],
    counts: { createdCount: 0, updatedCount: 0, unchangedCount: 0 },
    hasRow,
    /** The values that rejected records have in the first key column. */
    rejectedIds,
    /** The last line of a file, when it has no line end and is invalid. */
    invalidUnterminatedRow: undefined,

    /** Leaves out `rows` because of `errors`, each `{ row, column, message }` and the flags of parseRow. */
    skipRows(rows, errors) {
      for (const row of rows) errorLog.addSkippedRow(row);
      for (const error of errors.filter(({ isUnreported }) => !isUnreported)) {
        // When the whole import is rejected, the dependants of an invalid row only repeat its error.
        if (options.skipInvalid || !error.isDependant) errorLog.addRowError(error);
        if (error.isDependant) continue;
        plan.invalidUnterminatedRow ??= [error.row, error.otherRow].find((row) =>
          row?.source.isUnterminatedRow(row.rowIndex),
        );
      }
    },

    /** Like skipRows, where `rows` are all the rows of one record. */
    rejectRecord(rows, errors) {
      const { cells } = readRow(rows[0].source, rows[0].rowIndex, context);
      const unreadableColumns = errors.filter(isKeyError).map(({ column }) => column);
      rejectedIds.add(cells[keyColumns[0]]);
      if (unreadableColumns.length > 0) partialKeys.add(buildPartialKey(cells, unreadableColumns));
      plan.skipRows(rows, errors);
    },

    /** Rejects `change`, and reports `error` (`{ column, message }`) at the first row that fills its column. */
    rejectChange(change, error) {
      const { rows } = change;
      const row = rows.find(({ source, rowIndex }) => source.getCells(rowIndex)[error.column]) ?? rows[0];
      change.isRejected = true;
      plan.rejectRecord(rows, [{ row, ...error }]);
    },

    /** Returns whether a rejected row with an unreadable key could be the one that has `keyCells`. */
    matchesRejectedRow: (keyCells) =>
      partialKeys.size > 0 &&
      [...keyColumns.map((name) => [name]), keyColumns].some((blankColumns) =>
        partialKeys.has(buildPartialKey(keyCells, blankColumns)),
      ),
  };
  return plan;
}
