import { ImportRejectedError, MAX_ERROR_COUNT } from './importErrors.js';

const MAX_REPORTED_VALUE_LENGTH = 120;

export function abbreviateValue(value = '') {
  const text = String(value);
  return text.length > MAX_REPORTED_VALUE_LENGTH ? `${text.slice(0, MAX_REPORTED_VALUE_LENGTH)}…` : text;
}

/** Converts the error of a `row` to the form that is reported, with the provider's row number and header. */
export function locateRowError({ row: { source, rowIndex }, column, message }) {
  return {
    file: source.name,
    row: source.getRowNumber(rowIndex),
    column: column && source.getHeader(column),
    value: column && abbreviateValue(source.getCells(rowIndex)[column]),
    message,
  };
}

/** Creates the collector of an import's row errors, which keeps the first MAX_ERROR_COUNT and counts all. */
export function createErrorLog() {
  const errorsBySource = new Map();
  // A table that feeds several record types yields the same error, and the same skipped row, for each of them.
  const errorKeys = new Set();
  const skippedRowNumbersByFile = new Map();
  let errorCount = 0;
  let skippedRowCount = 0;

  const listErrors = () =>
    [...errorsBySource.values()].flatMap((errors) => errors.sort((left, right) => left.row - right.row));

  return {
    addRowError(rowError) {
      if (errorCount < MAX_ERROR_COUNT) {
        const { source } = rowError.row;
        const error = locateRowError(rowError);
        const errorKey = JSON.stringify(error);
        if (errorKeys.has(errorKey)) return;
        errorKeys.add(errorKey);
        if (!errorsBySource.has(source)) errorsBySource.set(source, []);
        errorsBySource.get(source).push(error);
      }
      errorCount += 1;
    },

    addSkippedRow({ source, rowIndex }) {
      if (!skippedRowNumbersByFile.has(source.name)) skippedRowNumbersByFile.set(source.name, new Set());
      const rowNumbers = skippedRowNumbersByFile.get(source.name);
      const rowNumber = source.getRowNumber(rowIndex);
      if (!rowNumbers.has(rowNumber)) skippedRowCount += 1;
      rowNumbers.add(rowNumber);
    },

    hasErrors: () => errorCount > 0,
    getReport: () => ({ errors: listErrors(), errorCount, skippedRowCount }),

    /** Creates the error that rejects the import for its row errors and `fatalErrors`, which are always listed. */
    createRejection(...fatalErrors) {
      const rowErrors = listErrors().slice(0, MAX_ERROR_COUNT - fatalErrors.length);
      return new ImportRejectedError([...rowErrors, ...fatalErrors], errorCount + fatalErrors.length);
    },
  };
}
