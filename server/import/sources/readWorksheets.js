import readExcelFile from 'read-excel-file/node';
import { SourceError } from '../importErrors.js';
import { hasContent, packRow } from './packedRows.js';

// Excel shows 15 significant digits; the remaining ones are floating-point error.
const EXCEL_PRECISION = 15;

function formatCell(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  if (!(value instanceof Date)) return String(value ?? '');
  // A date cell is a fraction of a day without a zone, which the library presents as UTC.
  const wallClock = new Date(Math.round(value.getTime() / 1000) * 1000);
  return wallClock.toISOString().replace(/(T00:00:00)?\.000Z$/, '');
}

/** Returns the worksheets of the xlsx file in `bytes` that have content, as `{ sheetName, rows }`. */
export async function readWorksheets(bytes) {
  try {
    const sheets = await readExcelFile(bytes);
    return sheets
      .map(({ sheet, data }) => ({ sheetName: sheet, rows: data.map((row) => packRow(row.map(formatCell))) }))
      .filter(({ rows }) => rows.some(hasContent));
  } catch (error) {
    throw new SourceError(
      `is not a readable xlsx workbook (${error.message}). Save it again, without a password`,
    );
  }
}
