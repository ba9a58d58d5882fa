import { SourceError } from '../importErrors.js';
import { buildValueKey } from './cellReaders.js';
import { hasContent, unpackRow } from './packedRows.js';

const CUT_FILE_ADVICE =
  'so the file may be cut short. Export it again or, if it is complete, end it with a line break';

const describeCellCount = (cellCount, headerRow) =>
  `has ${cellCount} ${cellCount === 1 ? 'cell' : 'cells'} but the header has ${headerRow.length}`;

/** Returns whether `cell` could be the remainder of a cut that validation would not notice. */
function isUnsafeEnding({ recordType, column, skippedValues }, cell) {
  const key = buildValueKey(cell);
  // An empty participantId is valid, and would share a personal document with a whole run.
  if (column) return key === '' && column.allowsEmpty && column.name === recordType.participantColumn;
  const skippedKeys = skippedValues.map(buildValueKey);
  if (key === '') return skippedKeys.includes(key);
  return !skippedKeys.includes(key) && skippedKeys.some((skippedKey) => skippedKey.startsWith(key));
}

/** Throws when the last row of a CSV table, which has no line end, lacks cells. */
function assertCompleteLastRow({ rows, cellCounts }, header, terminatedRowIndexes) {
  const headerRow = unpackRow(rows.at(header.rowIndex));
  const lastRow = unpackRow(rows.at(-1));
  const isShortest =
    terminatedRowIndexes.length > 0 &&
    terminatedRowIndexes.every((index) => cellCounts[index] > lastRow.length);
  if (isShortest || headerRow.slice(lastRow.length).some(hasContent)) {
    const message = `${describeCellCount(lastRow.length, headerRow)}, and no line end, ${CUT_FILE_ADVICE}`;
    throw new SourceError(message, rows.length);
  }

  const lastIndex = lastRow.length - 1;
  if (
    header.matches.some(
      (match) => match.indexes.includes(lastIndex) && isUnsafeEnding(match, lastRow[lastIndex]),
    )
  ) {
    throw new SourceError(
      `ends in its ${headerRow[lastIndex]} cell, with no line end, ${CUT_FILE_ADVICE}`,
      rows.length,
    );
  }
}

/**
 * Creates the function that returns `{ message }` for a `rowIndex` of `table` with too few or too many cells. Throws
 * a SourceError when the file ends inside a row.
 */
export function createCellCountCheck({ rows, cellCounts, isUnterminated }, header, dataRowIndexes) {
  if (!cellCounts) return () => undefined;
  const terminatedRowIndexes = dataRowIndexes.filter((index) => !isUnterminated || index < rows.length - 1);
  if (isUnterminated) assertCompleteLastRow({ rows, cellCounts }, header, terminatedRowIndexes);

  const headerRow = unpackRow(rows.at(header.rowIndex));
  // Some exports end every row with a separator. In only some rows, a surplus cell means that cells have shifted.
  const hasTrailingSeparators =
    dataRowIndexes.length > 1 &&
    dataRowIndexes.every((index) => unpackRow(rows.at(index))[headerRow.length] === '');
  const maxCellCount = headerRow.length + Number(hasTrailingSeparators);
  const requiredMatches = header.matches.filter(({ isRequired, column }) => isRequired || !column.isOptional);
  const minCellCount = Math.max(0, ...requiredMatches.flatMap((match) => match.indexes)) + 1;

  return (rowIndex) => {
    const cellCount = cellCounts[rowIndex];
    if (cellCount >= minCellCount && cellCount <= maxCellCount) return undefined;
    const advice =
      cellCount < minCellCount
        ? 'Complete or remove the row'
        : 'Put text that contains the separator in double quotes';
    return { message: `${describeCellCount(cellCount, headerRow)}. ${advice}` };
  };
}
