import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { describeFileSystemError, ImportRejectedError, SourceError } from '../importErrors.js';
import { documents } from '../recordTypes/documents.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { openDocumentFile } from './openDocumentFile.js';
import { readTables } from './readTables.js';
import { createTableSource } from './tableSource.js';

// Excludes hidden files and the lock files that Excel creates beside an open workbook.
const IMPORTABLE_FILE_PATTERN = /^(?!\.|~\$).*\.(csv|tsv|xlsx)$/i;
const UNKNOWN_TYPE_MESSAGE = `is not named after a record type (${RECORD_TYPES.map(({ name }) => name).join(', ')}). Rename it or pass --type`;

async function listFilePaths(inputPath) {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  const fileNames = (await readdir(inputPath)).filter((fileName) => IMPORTABLE_FILE_PATTERN.test(fileName));
  if (fileNames.length === 0) throw new SourceError('contains no CSV or xlsx file');
  return fileNames.sort().map((fileName) => path.join(inputPath, fileName));
}

/** Runs `operation` and adds its failure, as an error of `file`, to `result.errors`. */
async function collectError(result, file, operation) {
  try {
    await operation();
  } catch (error) {
    const message = error instanceof SourceError ? error.message : describeFileSystemError(error);
    result.errors.push({ file, row: error.rowNumber, message });
  }
}

const createResult = (filePath) => ({
  filePath: path.resolve(filePath),
  sources: [],
  ignoredFiles: [],
  errors: [],
});

async function readSourceFile(filePath, isExplicit, options) {
  const result = createResult(filePath);
  const openFile = (relativePath) => openDocumentFile(path.dirname(filePath), relativePath);
  await collectError(result, path.basename(filePath), async () => {
    const tables = await readTables(filePath, options);
    if (isExplicit && !tables.some((table) => table.recordType)) throw new SourceError(UNKNOWN_TYPE_MESSAGE);
    for (const table of tables) {
      const mapping = options.mapping?.[table.recordType?.name];
      const addSource = () =>
        result.sources.push(createTableSource({ ...table, mapping, dateOrder: options.dateOrder, openFile }));
      if (table.recordType) await collectError(result, table.name, addSource);
      else result.ignoredFiles.push(table.name);
    }
  });
  return result;
}

function listDocumentPaths({ filePath, sources }) {
  return sources
    .filter((source) => source.recordType === documents)
    .flatMap((source) =>
      Array.from({ length: source.rowCount }, (_, rowIndex) => source.getCells(rowIndex).file ?? ''),
    )
    .filter(Boolean)
    .map((relativePath) => path.resolve(path.dirname(filePath), relativePath));
}

/**
 * Reads the files and directories in `inputPaths` into `{ sources, ignoredFiles }`. `options` has `type`,
 * `encoding`, `dateOrder` and `mapping`. A file that cannot be read rejects the import.
 */
export async function readFileSources(inputPaths, options = {}) {
  const results = [];
  for (const inputPath of inputPaths) {
    results.push(createResult(inputPath));
    await collectError(results.at(-1), inputPath, async () => {
      for (const filePath of await listFilePaths(inputPath)) {
        results.push(await readSourceFile(filePath, filePath === inputPath, options));
      }
    });
  }

  // A spreadsheet that is a document's file is course material, whatever its worksheets are called.
  const documentPaths = new Set(
    results.flatMap((result) =>
      listDocumentPaths(result).filter((documentPath) => documentPath !== result.filePath),
    ),
  );
  const dataResults = results.filter(({ filePath }) => !documentPaths.has(filePath));
  const [sources, ignoredFiles, errors] = ['sources', 'ignoredFiles', 'errors'].map((name) =>
    dataResults.flatMap((result) => result[name]),
  );

  if (sources.length === 0) {
    errors.push(...ignoredFiles.map((file) => ({ file, message: UNKNOWN_TYPE_MESSAGE })));
  }
  if (errors.length > 0) throw new ImportRejectedError(errors);
  return { sources, ignoredFiles };
}
