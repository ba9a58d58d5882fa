import { normaliseCell } from '../cells/normaliseCell.js';
import { SourceError } from '../importErrors.js';
import { createSource } from './createSource.js';
import { findHeader } from './findHeader.js';
import { hasContent, unpackRow } from './packedRows.js';

const MAX_ROW_COUNT = 1_000_000;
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

// Punctuation is significant, except between words: "-1" is not "1", but "No-show" is "no show".
const buildValueKey = (value) =>
  normaliseCell(value)
    .toLowerCase()
    .replace(/(?<=\p{L})[\s_-]+(?=\p{L})/gu, '');

function createCellReader({ name, indexes }, mapping) {
  const mappedValues = new Map(
    Object.entries(mapping?.values?.[name] ?? {}).map(([value, mappedValue]) => [
      buildValueKey(value),
      String(mappedValue),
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
  const usedIndexes = header.columns.flatMap((column) => column.indexes);
  const cellReaders = header.columns.map((column) => [column.name, createCellReader(column, mapping)]);

  // Reports repeat the header on each page.
  const isDataRow = (row) => hasContent(row) && row !== rows[header.rowIndex];
  const dataRowIndexes = [...rows.keys()].filter(
    (index) => index > header.rowIndex && isDataRow(rows[index]),
  );
  if (dataRowIndexes.length > MAX_ROW_COUNT) throw new SourceError(ROW_LIMIT_MESSAGE);

  // Some exports end every row with a separator. In only some rows, a surplus cell means that cells have shifted.
  const hasTrailingSeparators =
    dataRowIndexes.length > 1 &&
    dataRowIndexes.every((index) => unpackRow(rows[index])[headerRow.length] === '');
  const maxCellCount = headerRow.length + Number(hasTrailingSeparators);
  const minCellCount =
    Math.max(...header.columns.filter((column) => column.isRequired).flatMap((column) => column.indexes)) + 1;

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
      if (row.length >= minCellCount && row.length <= maxCellCount) return undefined;
      const advice =
        row.length < minCellCount
          ? 'Complete or remove the row'
          : 'Put text that contains the separator in double quotes';
      return {
        message: `has ${row.length} ${row.length === 1 ? 'cell' : 'cells'} but the header has ${headerRow.length}. ${advice}`,
      };
    },
  });
}
