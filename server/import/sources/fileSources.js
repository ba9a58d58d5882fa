import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { describeFileSystemError, ImportRejectedError, SourceError } from '../importErrors.js';
import { documents } from '../recordTypes/documents.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { createDocumentOpener, foldFileName } from './documentFiles.js';
import { createJsonSources } from './jsonSources.js';
import { getMaxMegabytes, readTables } from './readTables.js';
import { createTableSources } from './tableSources.js';

// Excludes hidden files and the lock files that Excel creates beside an open workbook.
const IMPORTABLE_FILE_PATTERN = /^(?!\.|~\$).*\.(csv|tsv|xlsx)$/i;
const UNKNOWN_TYPE_MESSAGE = `is not named after a record type (${RECORD_TYPES.map(({ name }) => name).join(', ')}). Rename it, name it in --mapping or pass --type`;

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
  foldedPath: foldFileName(path.resolve(filePath)),
  sources: [],
  ignoredFiles: [],
  errors: [],
});

const isIgnored = (table) => table.recordTypes.length === 0;

async function readSourceFile(filePath, isExplicit, options) {
  const result = createResult(filePath);
  const openFile = createDocumentOpener(path.dirname(filePath));
  await collectError(result, path.basename(filePath), async () => {
    const tables = await readTables(filePath, options);
    if (isExplicit && tables.every(isIgnored)) throw new SourceError(UNKNOWN_TYPE_MESSAGE);
    for (const table of tables) {
      const addSources = () => result.sources.push(...createTableSources(table, { ...options, openFile }));
      if (isIgnored(table)) result.ignoredFiles.push(table.name);
      else await collectError(result, table.name, addSources);
    }
  });
  return result;
}

function listDocumentPaths({ foldedPath, sources }) {
  return sources
    .filter((source) => source.recordType === documents)
    .flatMap((source) =>
      Array.from({ length: source.rowCount }, (_, rowIndex) => source.getCells(rowIndex).file ?? ''),
    )
    .filter(Boolean)
    .map((fileCell) => foldFileName(path.resolve(path.dirname(foldedPath), fileCell.replaceAll('\\', '/'))));
}

/** Creates one row for each record type that no file in `sources` feeds and whose key is in its constants. */
function createConstantSources(sources, { mapping = {}, dateOrder }) {
  const entries = RECORD_TYPES.filter(
    (recordType) => !sources.some((source) => source.recordType === recordType),
  )
    .map(({ name, keyColumns }) => ({ name, keyColumns, columns: {}, constants: {}, ...mapping[name] }))
    .filter(({ keyColumns, constants }) => keyColumns.every((columnName) => columnName in constants))
    .filter(({ columns }) => Object.keys(columns).length === 0)
    .map(({ name, constants }) => [name, [constants]]);
  return createJsonSources(Object.fromEntries(entries), { name: 'the constants of the mapping', dateOrder });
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
      listDocumentPaths(result).filter((documentPath) => documentPath !== result.foldedPath),
    ),
  );
  const dataResults = results.filter(({ foldedPath }) => !documentPaths.has(foldedPath));
  const [sources, ignoredFiles, errors] = ['sources', 'ignoredFiles', 'errors'].map((name) =>
    dataResults.flatMap((result) => result[name]),
  );

  if (sources.length === 0) {
    errors.push(...ignoredFiles.map((file) => ({ file, message: UNKNOWN_TYPE_MESSAGE })));
  }
  if (errors.length > 0) throw new ImportRejectedError(errors);
  return { sources: [...sources, ...createConstantSources(sources, options)], ignoredFiles };
}

/** Returns the summed sizes of the files in `inputPaths`, each as a fraction of the limit of its format. */
export async function measureLimitFraction(inputPaths) {
  let fraction = 0;
  for (const inputPath of inputPaths) {
    // readFileSources reports a path that cannot be read.
    await collectError(createResult(inputPath), inputPath, async () => {
      for (const filePath of await listFilePaths(inputPath)) {
        fraction += (await stat(filePath)).size / (getMaxMegabytes(filePath) * 2 ** 20);
      }
    });
  }
  return fraction;
}
