import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { describeFileSystemError, ImportRejectedError, SourceError } from '../importErrors.js';
import { normaliseName } from '../normaliseName.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { findHeader } from './findHeader.js';
import { openDocumentFile } from './openDocumentFile.js';
import { readCsvRows } from './readCsvRows.js';
import { readWorksheets } from './readWorksheets.js';
import { createTableSource } from './tableSource.js';

const MAX_CSV_MEGABYTES = 200;
const MAX_XLSX_MEGABYTES = 20;

// Excludes hidden files and the lock files that Excel creates beside an open workbook.
const IMPORTABLE_FILE_PATTERN = /^(?!\.|~\$).*\.(csv|tsv|xlsx)$/i;
const UNKNOWN_TYPE_MESSAGE = `is not named after a record type (${RECORD_TYPES.map(({ name }) => name).join(', ')}). Rename it or pass --type`;

// Digits are dropped so that "Participants (2)" and "participants-2031-03-27" match.
const normaliseTableName = (name) =>
  normaliseName(name).replace(/\d/g, '').replace('enrollment', 'enrolment');

function findRecordType(tableName, options) {
  const normalisedName = normaliseTableName(options.type ?? tableName);
  const findByName = (getName) =>
    RECORD_TYPES.find(({ name }) => getName(name) && normaliseTableName(getName(name)) === normalisedName);
  const mappedType = options.type ? undefined : findByName((name) => options.mapping?.[name]?.file);
  return mappedType ?? findByName((name) => name);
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
async function readTables(filePath, options) {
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

async function listFilePaths(inputPath) {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  const fileNames = (await readdir(inputPath)).filter((fileName) => IMPORTABLE_FILE_PATTERN.test(fileName));
  if (fileNames.length === 0) throw new SourceError('contains no CSV or xlsx file');
  return fileNames.sort().map((fileName) => path.join(inputPath, fileName));
}

function describeFileError(error) {
  if (error instanceof SourceError) return { row: error.rowNumber, message: error.message };
  return { message: describeFileSystemError(error) };
}

/**
 * Reads the files and directories in `inputPaths` into `{ sources, ignoredFiles }`. `options` has `type`,
 * `encoding`, `dateOrder` and `mapping`. A file that cannot be read rejects the import.
 */
export async function readFileSources(inputPaths, options = {}) {
  const sources = [];
  const ignoredFiles = [];
  const errors = [];

  async function collectErrors(file, operation) {
    try {
      await operation();
    } catch (error) {
      errors.push({ file, ...describeFileError(error) });
    }
  }

  async function addFile(filePath, isExplicit) {
    const tables = await readTables(filePath, options);
    if (isExplicit && !tables.some((table) => table.recordType)) throw new SourceError(UNKNOWN_TYPE_MESSAGE);
    const openFile = (relativePath) => openDocumentFile(path.dirname(filePath), relativePath);
    for (const table of tables) {
      const mapping = options.mapping?.[table.recordType?.name];
      const description = { ...table, mapping, dateOrder: options.dateOrder, openFile };
      if (table.recordType) {
        await collectErrors(table.name, () => sources.push(createTableSource(description)));
      } else ignoredFiles.push(table.name);
    }
  }

  for (const inputPath of inputPaths) {
    await collectErrors(inputPath, async () => {
      for (const filePath of await listFilePaths(inputPath)) {
        await collectErrors(path.basename(filePath), () => addFile(filePath, filePath === inputPath));
      }
    });
  }

  if (sources.length === 0) {
    errors.push(...ignoredFiles.map((file) => ({ file, message: UNKNOWN_TYPE_MESSAGE })));
  }
  if (errors.length > 0) throw new ImportRejectedError(errors);
  return { sources, ignoredFiles };
}
