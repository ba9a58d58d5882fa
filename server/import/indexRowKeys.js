import { buildRowKey } from './createPlan.js';

/** Reads the key of every row in `sources`, valid or not, to answer which are present and which repeat. */
export function indexRowKeys(recordType, sources, { skipInvalid }) {
  const firstRowsByKey = new Map();
  const repeatedRowsByKey = new Map();
  for (const source of sources) {
    for (let rowIndex = 0; rowIndex < source.rowCount; rowIndex += 1) {
      const key = buildRowKey(recordType, source.getCells(rowIndex));
      (firstRowsByKey.has(key) ? repeatedRowsByKey : firstRowsByKey).set(key, { source, rowIndex });
    }
  }

  function findDuplicateError({ source, rowIndex, cells }) {
    if (repeatedRowsByKey.size === 0) return undefined;
    const key = buildRowKey(recordType, cells);
    if (!repeatedRowsByKey.has(key) || recordType.keyColumns.some((name) => !cells[name])) return undefined;

    const firstRow = firstRowsByKey.get(key);
    const isFirstRow = firstRow.source === source && firstRow.rowIndex === rowIndex;
    // With skipInvalid the first row is skipped too: nothing says which of the rows is right.
    if (isFirstRow && !skipInvalid) return undefined;
    const otherRow = isFirstRow ? repeatedRowsByKey.get(key) : firstRow;
    const otherFile = otherRow.source === source ? '' : ` of ${otherRow.source.name}`;
    const otherRowNumber = otherRow.source.getRowNumber(otherRow.rowIndex);
    return {
      column: recordType.keyColumns.at(-1),
      message: `is a duplicate: row ${otherRowNumber}${otherFile} has the same ${recordType.keyColumns.join(' and ')}`,
    };
  }

  return { hasRow: (cells) => firstRowsByKey.has(buildRowKey(recordType, cells)), findDuplicateError };
}
