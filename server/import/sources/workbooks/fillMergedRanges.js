import { hasContent, packRow, unpackRow } from '../packedRows.js';

/** Edits the `rows` of a worksheet, so that each cell below `header` has the value of its merged range. */
export function fillMergedRanges({ rows, mergedRanges = [], hyperlinksByRow }, header) {
  const listIndexes = (matches) => [...new Set(matches.flatMap((match) => match.indexes))];
  const usedIndexes = listIndexes(header.matches);
  const emptyRowIndexes = new Set();

  for (const { firstRowIndex, lastRowIndex, firstColumnIndex, lastColumnIndex } of mergedRanges) {
    const indexes = usedIndexes.filter((index) => index >= firstColumnIndex && index <= lastColumnIndex);
    // A range across the whole table is a heading, which must not become a record.
    const isHeading = indexes.length > 1 && indexes.length === usedIndexes.length;
    if (firstRowIndex <= header.rowIndex || indexes.length === 0 || isHeading) continue;

    const value = unpackRow(rows[firstRowIndex] ?? '')[firstColumnIndex];
    const target = hyperlinksByRow.get(firstRowIndex)?.[firstColumnIndex];
    for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex && rowIndex < rows.length; rowIndex += 1) {
      if (!hasContent(rows[rowIndex])) emptyRowIndexes.add(rowIndex);
      const row = unpackRow(rows[rowIndex]);
      for (const index of indexes) {
        row[index] = value;
        if (target) hyperlinksByRow.set(rowIndex, { ...hyperlinksByRow.get(rowIndex), [index]: target });
      }
      rows[rowIndex] = packRow(row);
    }
  }

  // An empty row that a range crosses is a record only when the ranges give it a whole key.
  const keyIndexes = listIndexes(
    header.matches.filter(({ recordType, column }) => recordType.keyColumns.includes(column?.name)),
  );
  for (const rowIndex of emptyRowIndexes) {
    const row = unpackRow(rows[rowIndex]);
    if (keyIndexes.some((index) => !row[index])) rows[rowIndex] = '';
  }
}
