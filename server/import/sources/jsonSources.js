import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { convertToCell } from './cellReaders.js';
import { createSources, findDeletionError } from './createSources.js';

const isScalar = (value) => value === null || typeof value !== 'object';
const isCellValue = (value) => isScalar(value) || (Array.isArray(value) && value.every(isScalar));
const isRoundedInteger = (value) => Number.isInteger(value) && !Number.isSafeInteger(value);

function readCell(row, column) {
  const value = row[column.name];
  if (value === undefined || !isCellValue(value)) return undefined;
  return Array.isArray(value)
    ? value.map((item) => convertToCell(column, item))
    : convertToCell(column, value);
}

function describeSource(recordType, rows) {
  const columnNames = recordType.columns.map((column) => column.name);
  const keys = new Set(rows.flatMap(Object.keys));
  const ignoredColumns = [...keys].filter((name) => !columnNames.includes(name));
  return {
    recordType,
    name: recordType.name,
    rowCount: rows.length,
    ignoredColumns,
    mayMisspellColumn: (columnName) => ignoredColumns.length > 0 && !keys.has(columnName),
    getCells: (rowIndex) =>
      Object.fromEntries(
        recordType.columns
          .filter(({ name }) => name in rows[rowIndex])
          .map((column) => [column.name, readCell(rows[rowIndex], column)]),
      ),
    findRowError(rowIndex) {
      const column = columnNames.find((name) => !isCellValue(rows[rowIndex][name]));
      if (column) return { column, message: 'must not be a JSON object' };
      const roundedColumn = columnNames.find((name) => isRoundedInteger(rows[rowIndex][name]));
      if (roundedColumn) {
        return {
          column: roundedColumn,
          message: 'is a number too large to be read exactly. Send it as a string',
        };
      }
      return columnNames.includes('deleted')
        ? undefined
        : findDeletionError(recordType, rows[rowIndex].deleted);
    },
  };
}

/** Converts `rowsByType` (`{ participants: […], … }`) to sources, each extended by `extraDescription`. */
export function createJsonSources(rowsByType, extraDescription) {
  return RECORD_TYPES.filter(({ name }) => rowsByType[name]).flatMap((recordType) =>
    createSources([{ ...describeSource(recordType, rowsByType[recordType.name]), ...extraDescription }]),
  );
}
