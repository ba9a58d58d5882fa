import { normaliseCell } from '../cells/normaliseCell.js';
import { SourceError } from '../importErrors.js';
import { normaliseName } from '../normaliseName.js';
import { createSource } from './createSource.js';
import { findHeader } from './findHeader.js';
import { hasContent, unpackRow } from './packedRows.js';

export const MAX_ROW_COUNT = 1_000_000;
export const ROW_LIMIT_MESSAGE = `has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows. Split it into several files`;

function assertCompleteHeader({ rowIndex, columns, missingHeaders }) {
  if (rowIndex === -1) {
    throw new SourceError(
      `has no header row with the columns ${missingHeaders.join(', ')}, separated by commas, semicolons or tabs`,
    );
  }
  if (missingHeaders.length > 0) {
    const message = `has no column named ${missingHeaders.join(' or ')}. Rename a column or describe it with --mapping`;
    throw new SourceError(message, rowIndex + 1);
  }
  const repeatedColumn = columns.find((column) => column.isRepeated);
  if (repeatedColumn) {
    throw new SourceError(`has two columns for ${repeatedColumn.name}. Remove one`, rowIndex + 1);
  }
}

// A value of only punctuation, such as "-", must not be mistaken for an empty cell.
const buildValueKey = (value) => normaliseName(value) || value.trim();

function createCellReader({ name, indexes }, mapping) {
  const mappedValues = new Map(
    Object.entries(mapping?.values?.[name] ?? {}).map(([value, meaning]) => [
      buildValueKey(value),
      String(meaning),
    ]),
  );
  return (row) => {
    const cell =
      indexes.length === 1
        ? normaliseCell(row[indexes[0]] ?? '')
        : indexes
            .map((index) => normaliseCell(row[index] ?? ''))
            .filter(Boolean)
            .join(' ');
    return mappedValues.size > 0 ? (mappedValues.get(buildValueKey(cell)) ?? cell) : cell;
  };
}

/** Creates the source for `rows`, the packed rows of a CSV file or a worksheet from its first row on. */
export function createTableSource({ rows, recordType, mapping, ...description }) {
  const header = findHeader(rows, recordType, mapping);
  assertCompleteHeader(header);
  const headerRow = unpackRow(rows[header.rowIndex]);
  const headerWidth = headerRow.findLastIndex(hasContent) + 1;
  const usedIndexes = header.columns.flatMap((column) => column.indexes);
  const cellReaders = header.columns.map((column) => [column.name, createCellReader(column, mapping)]);

  // Reports repeat the header on each page.
  const isDataRow = (row) => hasContent(row) && row !== rows[header.rowIndex];
  const dataRowIndexes = [...rows.keys()].filter(
    (index) => index > header.rowIndex && isDataRow(rows[index]),
  );
  if (dataRowIndexes.length > MAX_ROW_COUNT) throw new SourceError(ROW_LIMIT_MESSAGE);

  return createSource({
    ...description,
    recordType,
    rowCount: dataRowIndexes.length,
    ignoredColumns: headerRow.filter((cell, index) => hasContent(cell) && !usedIndexes.includes(index)),
    getRowNumber: (rowIndex) => dataRowIndexes[rowIndex] + 1,
    getHeader(columnName) {
      const column = header.columns.find(({ name }) => name === columnName);
      return column?.indexes.map((index) => headerRow[index].trim()).join(' + ') ?? columnName;
    },
    getCells(rowIndex) {
      const row = unpackRow(rows[dataRowIndexes[rowIndex]]);
      const cells = {};
      for (const [columnName, readCell] of cellReaders) {
        cells[columnName] = readCell(row);
      }
      return cells;
    },
    findRowError(rowIndex) {
      const row = unpackRow(rows[dataRowIndexes[rowIndex]]);
      if (row.length <= headerRow.length || !row.slice(headerWidth).some(hasContent)) return undefined;
      return {
        message: `has ${row.length} cells but the header has ${headerRow.length}. Put text that contains the separator in double quotes`,
      };
    },
  });
}
