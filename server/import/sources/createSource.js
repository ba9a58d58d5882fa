import { inferDateOrder } from '../cells/dateSpellings.js';
import { CellError } from '../importErrors.js';

function* readDateCells({ recordType, rowCount, getCells }) {
  const dateColumns = recordType.columns.filter((column) => column.type.isInstant);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const cells = getCells(rowIndex);
    for (const { name } of dateColumns) if (cells[name]) yield String(cells[name]);
  }
}

/**
 * Completes a source: the rows of one record type from one file, worksheet or JSON array.
 *
 * - `recordType`, `name`, `rowCount`, `ignoredColumns`.
 * - `getCells(rowIndex)`: the normalised cells by column name; a missing column is undefined.
 * - `getRowNumber(rowIndex)`, `getHeader(columnName)`: the row and the column as the provider sees them.
 * - `findRowError(rowIndex)`: `{ message }` when the row as a whole is malformed.
 * - `openFile(fileCell)`: `{ sizeBytes, readChunks }` for the file of a document.
 * - `dateOrder`: 'dmy' or 'mdy'; inferred from the rows when undefined.
 */
export function createSource(description) {
  let inference;
  return {
    getRowNumber: (rowIndex) => rowIndex + 1,
    getHeader: (columnName) => columnName,
    findRowError: () => undefined,
    openFile() {
      throw new CellError('cannot be read from JSON. Upload it with PUT /admin/documents/:id');
    },
    getDateOrder() {
      inference ??= { dateOrder: description.dateOrder ?? inferDateOrder(readDateCells(description)) };
      return inference.dateOrder;
    },
    ...description,
  };
}
