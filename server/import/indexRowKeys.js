import { buildRowKey } from './createPlan.js';

/** Reads the key of every row in `sources`, valid or not, to answer which are present and which repeat. */
export function indexRowKeys(recordType, sources, { skipInvalid }) {
  function forEachKey(visitKey) {
    for (const source of sources) {
      for (let rowIndex = 0; rowIndex < source.rowCount; rowIndex += 1) {
        visitKey(buildRowKey(recordType, source.getCells(rowIndex)), source, rowIndex);
      }
    }
  }

  // Row positions are kept for repeated keys only, which takes a second pass but far less memory.
  const keys = new Set();
  const rowsByRepeatedKey = new Map();
  forEachKey((key) => (keys.has(key) ? rowsByRepeatedKey.set(key, []) : keys.add(key)));
  if (rowsByRepeatedKey.size > 0) {
    forEachKey((key, source, rowIndex) => rowsByRepeatedKey.get(key)?.push({ source, rowIndex }));
  }

  function findDuplicateError({ source, rowIndex, cells }) {
    if (rowsByRepeatedKey.size === 0) return undefined;
    const [firstRow, secondRow] = rowsByRepeatedKey.get(buildRowKey(recordType, cells)) ?? [];
    if (!firstRow || recordType.keyColumns.some((name) => !cells[name])) return undefined;
    const isFirstRow = firstRow.source === source && firstRow.rowIndex === rowIndex;
    // With skipInvalid the first row is skipped too: nothing says which of the rows is right.
    if (isFirstRow && !skipInvalid) return undefined;
    const otherRow = isFirstRow ? secondRow : firstRow;
    const otherFile = otherRow.source === source ? '' : ` of ${otherRow.source.name}`;
    const otherRowNumber = otherRow.source.getRowNumber(otherRow.rowIndex);
    return {
      column: recordType.keyColumns.at(-1),
      isDuplicate: true,
      message: `is a duplicate: row ${otherRowNumber}${otherFile} has the same ${recordType.keyColumns.join(' and ')}`,
    };
  }

  return { hasRow: (cells) => keys.has(buildRowKey(recordType, cells)), findDuplicateError };
}
