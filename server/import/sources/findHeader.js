import { normaliseName } from '../normaliseName.js';
import { unpackRow } from './packedRows.js';

export const MAX_HEADER_ROW_NUMBER = 50;

function matchColumns(row, recordType, mapping) {
  const headerNames = row.map(normaliseName);
  return recordType.columns.map((column) => {
    const mappedHeaders = mapping?.columns?.[column.name];
    const expectedHeaders = [mappedHeaders ?? column.name].flat();
    const indexes = expectedHeaders.map((header) => headerNames.indexOf(normaliseName(header)));
    return {
      name: column.name,
      indexes,
      isRequired: !column.isOptional || mappedHeaders !== undefined,
      missingHeaders: expectedHeaders.filter((_, headerIndex) => indexes[headerIndex] === -1),
      isRepeated: indexes.some(
        (index) => index !== -1 && headerNames.lastIndexOf(headerNames[index]) !== index,
      ),
    };
  });
}

/**
 * Finds the row near the top of `rows` that names the most columns of `recordType`. Returns its `rowIndex`
 * (-1 for none), the `columns` found with their cell `indexes`, and the required `missingHeaders`.
 */
export function findHeader(rows, recordType, mapping) {
  const describeRow = (row, rowIndex) => {
    const matches = matchColumns(row, recordType, mapping);
    return {
      rowIndex,
      columns: matches.filter((match) => match.missingHeaders.length === 0),
      missingHeaders: matches.flatMap((match) => (match.isRequired ? match.missingHeaders : [])),
    };
  };
  return rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map(unpackRow)
    .map(describeRow)
    .reduce(
      (best, header) => (header.columns.length > best.columns.length ? header : best),
      describeRow([], -1),
    );
}
