import { Presets, SingleBar } from 'cli-progress';
import { InvalidArgumentError, Option } from 'commander';
import { importPaths } from '../import/importPaths.js';
import { readMapping } from '../import/readMapping.js';
import { RECORD_TYPES } from '../import/recordTypes/recordTypes.js';
import { measureLimitFraction } from '../import/sources/fileSources.js';
import { recordImport } from '../services/importHistory.js';
import { formatImportError, formatImportReport } from './formatImportReport.js';

const SKIPPED_ROWS_EXIT_CODE = 2;
const PROGRESS_INTERVAL_MS = 200;
// The import thread bounds memory, but takes longer to start than small files take to import.
const MAX_MAIN_THREAD_FRACTION = 1 / 8;

function parseEncoding(label) {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Use a name such as windows-1252 or utf-16le.');
  }
}

const printErrors = (errors) => errors.forEach((error) => console.error(formatImportError(error)));

async function importInThread({ config }, paths, { onProgress, ...options }) {
  const { createImportThread } = await import('../import/importThread.js');
  const importThread = createImportThread({ ...config, logLevel: 'error' });
  const progressCounts = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  const timer = setInterval(
    () => progressCounts[0] > 0 && onProgress(...progressCounts),
    PROGRESS_INTERVAL_MS,
  );
  try {
    return await importThread.runTask('importFiles', { paths, options, progressCounts });
  } finally {
    clearInterval(timer);
    await importThread.stop();
  }
}

async function importWithProgress(dependencies, paths, options) {
  const mapping = options.mapping && (await readMapping(options.mapping));
  const isLarge = (await measureLimitFraction(paths)) > MAX_MAIN_THREAD_FRACTION;
  // The bar draws on standard error, and only when that is a terminal.
  const progressBar = new SingleBar(
    { format: '{bar} {percentage}% of {total} rows', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  const onProgress = (rowCount, totalRowCount) =>
    progressBar.isActive ? progressBar.update(rowCount) : progressBar.start(totalRowCount, rowCount);
  try {
    return await (isLarge ? importInThread : importPaths)(dependencies, paths, {
      ...options,
      mapping,
      onProgress,
    });
  } finally {
    progressBar.stop();
  }
}

async function runImport(dependencies, paths, options) {
  try {
    const report = await recordImport(dependencies, { origin: 'command', options }, () =>
      importWithProgress(dependencies, paths, options),
    );
    printErrors(report.errors);
    console.log(formatImportReport({ ...report, isDryRun: options.dryRun }));
    if (report.skippedRowCount > 0) process.exitCode = SKIPPED_ROWS_EXIT_CODE;
  } catch (error) {
    if (error.code === 'validation_failed') printErrors(error.details);
    throw error;
  }
}

export function addImportCommand(program, createAction) {
  program
    .command('import')
    .description('add and update records from CSV or xlsx files, in one transaction')
    .argument('<path...>', 'files, or directories of files, named after their record type')
    .option('--dry-run', 'report what would change and be sent, and store nothing')
    .option('--no-notify', 'send no notice or push; invitations wait for the next import')
    .option('--snapshot', 'in runs that have not ended, cancel absent enrolments and delete absent sessions')
    .option('--force', 'apply a snapshot that looks truncated')
    .option('--force-addresses', 'apply changed e-mail addresses that look like an accident')
    .option('--force-labels', 'correct the spelling of questions that have been answered')
    .option('--skip-invalid', 'apply the valid rows, list the others and exit with status 2')
    .option('--mapping <file>', 'JSON that translates your file names, columns and values')
    .addOption(
      new Option('--type <type>', 'record type of the files').choices(RECORD_TYPES.map(({ name }) => name)),
    )
    .option('--encoding <name>', 'encoding of CSV files that are not UTF-8', parseEncoding)
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2031').choices(['dmy', 'mdy']),
    )
    .action(createAction(runImport));
}
