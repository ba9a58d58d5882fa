import { parentPort, workerData } from 'node:worker_threads';
import { read } from '@e965/xlsx';
import { hasContent, packRow } from '../packedRows.js';
import { createCellFormatter, findHyperlinkTarget } from './worksheetCells.js';

// A stray cell in the last column, XFD, would otherwise make its row 16,384 cells long.
const MAX_COLUMN_COUNT = 1024;

const READ_OPTIONS = { dense: true, cellNF: true, cellText: false, cellHTML: false, sheetStubs: true };

function convertWorksheet(worksheet, formatCell) {
  const hyperlinksByRow = new Map();
  const rows = Array.from(worksheet['!data'] ?? [], (row = [], rowIndex) => {
    const cells = [];
    row.slice(0, MAX_COLUMN_COUNT).forEach((cell, columnIndex) => {
      const text = formatCell(cell);
      if (text) cells[columnIndex] = text;
      const target = findHyperlinkTarget(cell);
      if (target) hyperlinksByRow.set(rowIndex, { ...hyperlinksByRow.get(rowIndex), [columnIndex]: target });
    });
    // Releases the parsed cells, which take several times the memory of the packed row.
    row.length = 0;
    return packRow(cells);
  });
  const mergedRanges = (worksheet['!merges'] ?? []).map(({ s: first, e: last }) => ({
    firstRowIndex: first.r,
    lastRowIndex: last.r,
    firstColumnIndex: first.c,
    lastColumnIndex: last.c,
  }));
  return { rows, mergedRanges, hyperlinksByRow };
}

function parseWorkbook(bytes) {
  const workbook = read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    ...READ_OPTIONS,
    type: 'buffer',
  });
  const formatCell = createCellFormatter(workbook);
  return workbook.SheetNames.map((sheetName) => {
    // SheetJS leaves out a worksheet that it cannot parse.
    if (!workbook.Sheets[sheetName]) throw new Error(`the worksheet ${sheetName} is damaged`);
    return { sheetName, ...convertWorksheet(workbook.Sheets[sheetName], formatCell) };
  }).filter(({ rows }) => rows.some(hasContent));
}

parentPort.postMessage(parseWorkbook(workerData));
