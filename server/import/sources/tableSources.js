import { SourceError } from '../importErrors.js';
import { normaliseName } from '../normaliseName.js';
import { createCellCountCheck } from './cellCounts.js';
import { buildConstantCells, createCellReader } from './cellReaders.js';
import { createSources, findDeletionError } from './createSources.js';
import { createDateTimeRules } from './dateTimeColumns.js';
import { findHeader } from './findHeader.js';
import { hasContent, unpackRow } from './packedRows.js';
import { listDataRowIndexes, selectRowIndexes } from './selectRows.js';
import { fillMergedRanges } from './workbooks/fillMergedRanges.js';

function assertUsableHeader({ rowIndex, matches, missingHeaders }) {
  if (rowIndex === -1) {
    throw new SourceError(
      `has no header row with the columns ${missingHeaders.join(', ')}, separated by commas, semicolons or tabs`,
    );
  }
  if (missingHeaders.length > 0) {
    const message = `has no column named ${missingHeaders.join(' or ')}. Rename a column or describe it with --mapping`;
    throw new SourceError(message, rowIndex + 1);
  }
  const repeatedMatch = matches.find((match) => match.isRepeated);
  if (repeatedMatch) {
    throw new SourceError(`has two columns for ${repeatedMatch.name}. Remove one`, rowIndex + 1);
  }
}

function describeSource(table, layout, recordType, rowIndexes, typeMapping) {
  const { rows, hyperlinksByRow, isUnterminated = false } = table;
  const { header, headerRow, deletedIndex, findCellCountError } = layout;
  const matches = header.matches.filter((match) => match.recordType === recordType && match.column);
  const cellReaders = matches.map((match) => [match.name, createCellReader(match, typeMapping)]);
  const constantCells = Object.entries(buildConstantCells(recordType, typeMapping));
  const { markOvernightEnds, findEmptyTimeError } = createDateTimeRules(matches);
  const cutCellIndex = isUnterminated ? unpackRow(rows.at(-1)).length - 1 : -1;

  const getRow = (rowIndex) => unpackRow(rows.at(rowIndexes[rowIndex]));

  function getCells(rowIndex) {
    const row = getRow(rowIndex);
    const hyperlinks = hyperlinksByRow?.get(rowIndexes[rowIndex]);
    const cells = {};
    for (const [columnName, readCell] of cellReaders) cells[columnName] = readCell(row, hyperlinks);
    for (const [columnName, cell] of constantCells) cells[columnName] = cell;
    markOvernightEnds(cells);
    return cells;
  }

  return {
    recordType,
    name: table.name,
    rowCount: rowIndexes.length,
    hasHeader: true,
    lastCellColumns: matches.filter(({ indexes }) => indexes.includes(cutCellIndex)).map(({ name }) => name),
    getCells,
    getRowNumber: (rowIndex) => rowIndexes[rowIndex] + 1,
    isUnterminatedRow: (rowIndex) => isUnterminated && rowIndexes[rowIndex] === rows.length - 1,
    getHeader(columnName) {
      const match = matches.find(({ name }) => name === columnName);
      return match?.indexes.map((index) => headerRow[index].trim()).join(' + ') ?? columnName;
    },
    findRowError(rowIndex) {
      return (
        findCellCountError(rowIndexes[rowIndex]) ??
        findDeletionError(recordType, deletedIndex !== undefined && getRow(rowIndex)[deletedIndex]) ??
        findEmptyTimeError(
          () => getRow(rowIndex),
          () => getCells(rowIndex),
        )
      );
    },
  };
}

/** Creates a source for each record type that reads `table` (see readTables.js). */
export function createTableSources(table, { mapping, dateOrder, openFile }) {
  const header = findHeader(table.rows, table.recordTypes, mapping);
  assertUsableHeader(header);
  fillMergedRanges(table, header);
  const headerRow = unpackRow(table.rows.at(header.rowIndex));
  const usedIndexes = new Set(header.matches.flatMap((match) => match.indexes));
  const ignoredIndexes = [...headerRow.keys()].filter(
    (index) => hasContent(headerRow[index]) && !usedIndexes.has(index),
  );
  const deletedIndex = ignoredIndexes.find((index) => normaliseName(headerRow[index]) === 'deleted');

  const dataRowIndexes = listDataRowIndexes(table.rows, header);
  const findCellCountError = createCellCountCheck(table, header, dataRowIndexes);
  const layout = { header, headerRow, deletedIndex, findCellCountError };
  const descriptions = selectRowIndexes(table, layout, dataRowIndexes).map(({ recordType, rowIndexes }) => ({
    ...describeSource(table, layout, recordType, rowIndexes, mapping?.[recordType.name]),
    dateOrder,
    openFile,
  }));
  descriptions[0].ignoredColumns = ignoredIndexes.map((index) => headerRow[index]);
  return createSources(descriptions);
}
