import readExcelFile from 'read-excel-file/node';
import { DAY_MS } from '../../../utils/domain/durations.js';
import { SourceError } from '../importErrors.js';
import { hasContent, packRow } from './packedRows.js';
import { prepareWorkbook } from './prepareWorkbook.js';

// Excel shows 15 significant digits; the remaining ones are floating-point error.
const EXCEL_PRECISION = 15;

function formatCell(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  if (!(value instanceof Date)) return String(value ?? '');
  // A date cell is a fraction of a day without a zone, which the library presents as UTC.
  const wallClock = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date, time] = wallClock.toISOString().split(/[T.]/);
  // A time without a date lies on day zero of the workbook's calendar, in 1899 or 1904.
  if (date <= '1904-01-01') return time;
  return value.getTime() % DAY_MS === 0 ? date : `${date}T${time}`;
}

/** Returns the worksheets of the xlsx file in `bytes` that have content, as `{ sheetName, rows }`. */
export async function readWorksheets(bytes) {
  try {
    const sheets = await readExcelFile(prepareWorkbook(bytes));
    return sheets
      .map(({ sheet, data }) => ({ sheetName: sheet, rows: data.map((row) => packRow(row.map(formatCell))) }))
      .filter(({ rows }) => rows.some(hasContent));
  } catch (error) {
    throw new SourceError(
      `is not a readable xlsx workbook (${error.message}). Save it again, without a password`,
    );
  }
}
