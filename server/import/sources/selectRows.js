import { SourceError } from '../importErrors.js';
import { createSkipCheck } from './cellReaders.js';
import { hasContent, MAX_ROW_COUNT, packRow, ROW_LIMIT_MESSAGE, unpackRow } from './packedRows.js';

const RECORD_LIMIT_MESSAGE = `describes more than ${MAX_ROW_COUNT.toLocaleString('en')} records. Import it in several parts`;

/** Returns the indexes of the `rows` below `header` that hold a record. */
export function listDataRowIndexes(rows, header) {
  const headerRow = rows.at(header.rowIndex);
  const rowIndexes = [];
  for (let rowIndex = header.rowIndex + 1; rowIndex < rows.length; rowIndex += 1) {
    const row = rows.at(rowIndex);
    // Reports repeat the header on each page.
    if (hasContent(row) && row !== headerRow) rowIndexes.push(rowIndex);
  }
  if (rowIndexes.length > MAX_ROW_COUNT) throw new SourceError(ROW_LIMIT_MESSAGE);
  return rowIndexes;
}

/** Creates the function that tells whether a `row` adds nothing, under the header `matches`, to earlier ones. */
function createRedundancyCheck({ rows, hyperlinksByRow, isUnterminated }, matches) {
  const indexes = [...new Set(matches.flatMap((match) => (match.column ? match.indexes : [])))];
  const hasKeyCells = matches.some(({ recordType, column }) => recordType.keyColumns.includes(column?.name));
  const signatures = new Set();
  return (row, rowIndex) => {
    let signature = packRow(indexes.map((index) => row[index]));
    if (hasKeyCells && !hasContent(signature)) return true;
    if (isUnterminated && rowIndex === rows.length - 1) return false;
    const hyperlinks = hyperlinksByRow?.get(rowIndex);
    if (hyperlinks) signature = packRow([signature, ...indexes.map((index) => hyperlinks[index])]);
    return signatures.size === signatures.add(signature).size;
  };
}

/**
 * Returns `{ recordType, rowIndexes }` for each record type of `table`: the `dataRowIndexes` that its `skipRows`
 * leave. A table with several types repeats a run in each of its bookings, so a type there also leaves out the
 * rows in which its own cells are empty or equal to an earlier row's.
 */
export function selectRowIndexes(table, { header, findCellCountError }, dataRowIndexes) {
  const { rows, recordTypes } = table;
  const isShared = recordTypes.length > 1;
  if (!isShared && !header.matches.some((match) => match.skippedValues)) {
    return [{ recordType: recordTypes[0], rowIndexes: dataRowIndexes }];
  }

  const selections = recordTypes.map((recordType) => {
    const matches = header.matches.filter((match) => match.recordType === recordType);
    const isRedundant = isShared ? createRedundancyCheck(table, matches) : () => false;
    return { recordType, rowIndexes: [], isSkipped: createSkipCheck(matches), isRedundant };
  });
  let recordCount = 0;
  for (const rowIndex of dataRowIndexes) {
    const row = unpackRow(rows.at(rowIndex));
    const isMalformed = Boolean(findCellCountError(rowIndex));
    // An empty cell does not leave out a row whose cells may have shifted. A single cell is a report's footer.
    const mayHaveShifted = isMalformed && row.length > 1;
    for (const { rowIndexes, isSkipped, isRedundant } of selections) {
      if (isSkipped(row, mayHaveShifted) || (!isMalformed && isRedundant(row, rowIndex))) continue;
      rowIndexes.push(rowIndex);
      recordCount += 1;
    }
    if (recordCount > MAX_ROW_COUNT) throw new SourceError(RECORD_LIMIT_MESSAGE);
  }
  return selections.map(({ recordType, rowIndexes }) => ({ recordType, rowIndexes }));
}
