import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { SourceError } from '../importErrors.js';
import { hasContent, packRow } from './packedRows.js';

// Excel shows 15 significant digits; the remaining ones are floating-point error.
const EXCEL_PRECISION = 15;

const MAX_UNPACKED_MEGABYTES = 400;

/**
 * Returns the workbook in `bytes` with its error cells, such as #N/A, turned into text cells. The library
 * reads them as empty, and an empty cell clears a value or shares a document.
 */
function convertErrorCellsToText(bytes) {
  let unpackedSize = 0;
  const entries = unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedSize += originalSize;
      if (unpackedSize > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
        throw new Error(`it unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
      }
      return true;
    },
  });
  for (const entryName of Object.keys(entries).filter((name) => /worksheets\/[^/]+\.xml$/.test(name))) {
    entries[entryName] = strToU8(
      strFromU8(entries[entryName]).replace(/(<(?:\w+:)?c\s[^>]*?\bt=)["']e["']/g, '$1"str"'),
    );
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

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
    const sheets = await readExcelFile(convertErrorCellsToText(bytes));
    return sheets
      .map(({ sheet, data }) => ({ sheetName: sheet, rows: data.map((row) => packRow(row.map(formatCell))) }))
      .filter(({ rows }) => rows.some(hasContent));
  } catch (error) {
    throw new SourceError(
      `is not a readable xlsx workbook (${error.message}). Save it again, without a password`,
    );
  }
}
