import { normaliseCell } from '../cells/normaliseCell.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { createSource } from './createSource.js';

const isScalar = (value) => value === null || typeof value !== 'object';
const isCellValue = (value) => isScalar(value) || (Array.isArray(value) && value.every(isScalar));

function convertToCell(value) {
  if (value === undefined || !isCellValue(value)) return undefined;
  return Array.isArray(value) ? value.map(convertToCell) : normaliseCell(String(value ?? ''));
}

function createJsonSource(recordType, rows, extraDescription) {
  const columnNames = recordType.columns.map((column) => column.name);
  return createSource({
    recordType,
    name: recordType.name,
    rowCount: rows.length,
    ignoredColumns: [...new Set(rows.flatMap(Object.keys))].filter((name) => !columnNames.includes(name)),
    getCells: (rowIndex) =>
      Object.fromEntries(columnNames.map((name) => [name, convertToCell(rows[rowIndex][name])])),
    findRowError(rowIndex) {
      const column = columnNames.find((name) => !isCellValue(rows[rowIndex][name]));
      return column && { column, message: 'must not be a JSON object' };
    },
    ...extraDescription,
  });
}

/** Converts `rowsByType` (`{ participants: […], … }`) to sources, each extended by `extraDescription`. */
export function createJsonSources(rowsByType, extraDescription) {
  return RECORD_TYPES.filter(({ name }) => rowsByType[name]).map((recordType) =>
    createJsonSource(recordType, rowsByType[recordType.name], extraDescription),
  );
}
