import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { SourceError } from '../importErrors.js';
import { normaliseName } from '../normaliseName.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { findHeader } from './findHeader.js';
import { readCsvRows } from './readCsvRows.js';
import { readWorksheets } from './readWorksheets.js';

const MAX_CSV_MEGABYTES = 200;
const MAX_XLSX_MEGABYTES = 20;

const normaliseTableName = (name) =>
  normaliseName(name.replace(/\.(csv|tsv|xlsx)$/i, '')).replace('enrollment', 'enrolment');
// Lets "Participants (2)" and "participants-2031-03-27" match.
const normaliseWithoutDigits = (name) => normaliseTableName(name).replace(/\d/g, '');

/** Returns the one record type that `tableName` names, by its own name or its mapping's `file`. */
function findRecordType(tableName, { type, mapping }) {
  if (type) return RECORD_TYPES.find(({ name }) => name === type);
  for (const getExpectedName of [(name) => mapping?.[name]?.file, (name) => name]) {
    for (const normalise of [normaliseTableName, normaliseWithoutDigits]) {
      const matches = RECORD_TYPES.filter(
        ({ name }) => getExpectedName(name) && normalise(getExpectedName(name)) === normalise(tableName),
      );
      if (matches.length === 1) return matches[0];
    }
  }
  return undefined;
}

async function readBytes(filePath, maxMegabytes) {
  if ((await stat(filePath)).size > maxMegabytes * 2 ** 20) {
    throw new SourceError(`is larger than ${maxMegabytes} MB. Split it into several files`);
  }
  return readFile(filePath);
}

/** Gives a workbook's `recordType` to its untyped worksheets that have its columns, or else to the first. */
function assignFileRecordType(tables, recordType, { mapping }) {
  for (const table of tables) {
    const { missingHeaders } = findHeader(table.rows, recordType, mapping?.[recordType.name]);
    if (missingHeaders.length === 0) table.recordType ??= recordType;
  }
  if (!tables.some((table) => table.recordType)) tables[0].recordType = recordType;
  return tables;
}

/** Returns the tables in `filePath` as `{ name, recordType, rows }`; an unknown `recordType` is undefined. */
export async function readTables(filePath, options) {
  const { base, name: baseName, ext } = path.parse(filePath);
  if (/^\.(xls|ods|numbers)$/i.test(ext)) {
    throw new SourceError('has an unsupported format. Save it as xlsx or CSV');
  }
  const fileRecordType = findRecordType(baseName, options);

  if (ext.toLowerCase() === '.xlsx') {
    const worksheets = await readWorksheets(await readBytes(filePath, MAX_XLSX_MEGABYTES));
    if (worksheets.length === 0) throw new SourceError('has no worksheet with any content');
    const tables = worksheets.map(({ sheetName, rows }) => ({
      name: `${base}, worksheet ${sheetName}`,
      recordType: options.type ? undefined : findRecordType(sheetName, options),
      rows,
    }));
    return fileRecordType ? assignFileRecordType(tables, fileRecordType, options) : tables;
  }
  if (!fileRecordType) return [{ name: base }];
  const csvOptions = {
    recordType: fileRecordType,
    mapping: options.mapping?.[fileRecordType.name],
    encoding: options.encoding,
  };
  return [
    {
      name: base,
      recordType: fileRecordType,
      rows: readCsvRows(await readBytes(filePath, MAX_CSV_MEGABYTES), csvOptions),
    },
  ];
}
