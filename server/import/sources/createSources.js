import { FLAG } from '../cells/columnTypes.js';
import { inferDateOrders } from '../cells/dateSpellings.js';
import { CellError } from '../importErrors.js';

function* readDateCells(sources) {
  for (const { recordType, rowCount, getCells } of sources) {
    const dateColumns = recordType.columns.filter(({ type }) => type.isInstant);
    for (let rowIndex = 0; rowIndex < rowCount && dateColumns.length > 0; rowIndex += 1) {
      const cells = getCells(rowIndex);
      for (const { name } of dateColumns) if (cells[name]) yield String(cells[name]);
    }
  }
}

/** Returns the row error for a `deletedCell` that asks to delete a record of a type without that column. */
export function findDeletionError(recordType, deletedCell) {
  if (!deletedCell || !FLAG.schema.safeParse(String(deletedCell).trim()).data) return undefined;
  return { message: `has deleted set, but an import cannot delete ${recordType.name}. Remove the row` };
}

/**
 * Completes the `descriptions` of the sources in one file, worksheet or JSON array. A source has the rows of
 * one record type:
 *
 * - `recordType`, `name`, `rowCount`, `ignoredColumns`; `hasHeader`, which is false for JSON.
 * - `mayMisspellColumn(columnName)`, for JSON: whether no row has that key, and some row has an unknown one.
 * - `getCells(rowIndex)`: the normalised cells by column name; a missing column is undefined.
 * - `getRowNumber(rowIndex)`, `getHeader(columnName)`: the row and the column as the provider sees them.
 * - `findRowError(rowIndex)`: `{ message }`, and sometimes `column`, when the row is malformed.
 * - `isUnterminatedRow(rowIndex)`: whether it is the last line of a CSV file and has no line end.
 *   `lastCellColumns` names the columns that read its last cell, which a cut may have shortened.
 * - `openFile(fileCell)`: `{ sizeBytes, readChunks }` for the file of a document.
 * - `getDateOrder(separator)`: the description's `dateOrder` ('dmy' or 'mdy'), or else the one that the dates
 *   with that `separator` in any of the sources allow.
 */
export function createSources(descriptions) {
  let dateOrdersBySeparator;
  function getInferredDateOrder(separator) {
    dateOrdersBySeparator ??= inferDateOrders(readDateCells(descriptions));
    return dateOrdersBySeparator.get(separator);
  }

  return descriptions.map((description) => ({
    ignoredColumns: [],
    hasHeader: false,
    lastCellColumns: [],
    getRowNumber: (rowIndex) => rowIndex + 1,
    getHeader: (columnName) => columnName,
    findRowError: () => undefined,
    isUnterminatedRow: () => false,
    openFile() {
      throw new CellError('cannot be read from JSON. Upload it with PUT /admin/documents/:id');
    },
    getDateOrder: (separator) => description.dateOrder ?? getInferredDateOrder(separator),
    ...description,
  }));
}
