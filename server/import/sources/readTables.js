import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { SourceError } from '../importErrors.js';
import { readCsvTable } from './readCsvTable.js';
import { assignWorkbookTypes, selectRecordTypes } from './selectRecordTypes.js';
import { readWorksheets } from './workbooks/readWorksheets.js';

const MAX_CSV_MEGABYTES = 200;
const MAX_XLSX_MEGABYTES = 20;

const isWorkbook = (filePath) => /\.xlsx$/i.test(filePath);
export const getMaxMegabytes = (filePath) => (isWorkbook(filePath) ? MAX_XLSX_MEGABYTES : MAX_CSV_MEGABYTES);

async function readBytes(filePath) {
  const maxMegabytes = getMaxMegabytes(filePath);
  if ((await stat(filePath)).size > maxMegabytes * 2 ** 20) {
    throw new SourceError(`is larger than ${maxMegabytes} MB. Split it into several files`);
  }
  return readFile(filePath);
}

/**
 * Returns the tables in `filePath`. Each has its `name`, the `recordTypes` that read it and, unless there are
 * none, its packed `rows`, whose index + 1 is the row number that a spreadsheet shows. A CSV table adds
 * `cellCounts` and `isUnterminated`; a worksheet adds `mergedRanges` and `hyperlinksByRow`.
 */
export async function readTables(filePath, options) {
  const { base, name: baseName, ext } = path.parse(filePath);
  if (/^\.(xls|ods|numbers)$/i.test(ext)) {
    throw new SourceError('has an unsupported format. Save it as xlsx or CSV');
  }
  const recordTypes = selectRecordTypes(baseName, options);

  if (isWorkbook(filePath)) {
    const worksheets = await readWorksheets(await readBytes(filePath));
    if (worksheets.length === 0) throw new SourceError('has no worksheet with any content');
    const tables = worksheets.map(({ sheetName, ...content }) => ({
      name: `${base}, worksheet ${sheetName}`,
      recordTypes: options.type ? [] : selectRecordTypes(sheetName, options),
      ...content,
    }));
    assignWorkbookTypes(tables, recordTypes, options.mapping);
    return tables;
  }
  if (recordTypes.length === 0) return [{ name: base, recordTypes }];
  const content = await readCsvTable(await readBytes(filePath), recordTypes, options);
  return [{ name: base, recordTypes, ...content }];
}
