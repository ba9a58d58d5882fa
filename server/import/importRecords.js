import pLimit from 'p-limit';
import { countHiddenCertificates } from '../queries/documents.js';
import { getTransactionTime } from '../queries/importRecords.js';
import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../queries/locks.js';
import { countOutOfRangeCourseSessions, listRunSchedules } from '../queries/schedules.js';
import { refreshCatalogue } from '../services/catalogue.js';
import { loadErasureCheck } from '../services/erasure.js';
import { ImportRejectedError } from './importErrors.js';
import { importRecordType } from './importRecordType.js';
import { notifyParticipants } from './notices/notifyParticipants.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { createReferenceCache } from './referenceCache.js';

// Imports wait here before they wait for the database lock, so that they do not occupy the connection pool.
const runExclusively = pLimit(1);

/** Thrown to roll back the transaction of a dry run. */
class DryRunCompleted extends Error {}

async function applyImport(sources, context) {
  const { transaction, report, options } = context;
  const hasAnyType = (...typeNames) => sources.some((source) => typeNames.includes(source.recordType.name));
  // What change notices need to know about the state before the import. Record types add to it as they write.
  context.previousState = {
    runs: hasAnyType('venues', 'runs', 'sessions') ? await listRunSchedules(transaction) : [],
    deletedEnrolments: [],
    restoredEnrolments: [],
  };

  for (const recordType of RECORD_TYPES) {
    const typeSources = sources.filter((source) => source.recordType === recordType);
    if (typeSources.length === 0) continue;
    const { counts, errors } = await importRecordType(recordType, typeSources, context);
    report[recordType.name] = counts;
    report.errors = report.errors.concat(errors);
  }
  if (report.errors.length > 0 && !options.skipInvalid) throw new ImportRejectedError(report.errors);

  await refreshCatalogue(transaction, context.config.providerTimeZone);
  if (hasAnyType('documents', 'enrolments')) {
    report.hiddenCertificateCount = await countHiddenCertificates(transaction);
  }
  if (hasAnyType('runs', 'sessions')) {
    report.outOfRangeSessionCount = await countOutOfRangeCourseSessions(transaction);
  }
  Object.assign(report, await notifyParticipants(context.changeSet, context));
}

/**
 * Imports `sources` (see sources/createSource.js) in one transaction and returns the report. `options` has
 * `dryRun`, `notify`, `snapshot`, `force`, `skipInvalid` and `onProgress(processedRowCount, totalRowCount)`.
 */
export async function importRecords({ config, storage }, sources, options = {}) {
  const totalRowCount = sources.reduce((rowCount, source) => rowCount + source.rowCount, 0);
  let processedRowCount = 0;
  const report = {
    errors: [],
    skippedRowCount: 0,
    erasedRowCount: 0,
    retainedRecordCount: 0,
    ignoredColumns: sources
      .filter((source) => source.ignoredColumns.length > 0)
      .map((source) => ({ file: source.name, columns: source.ignoredColumns })),
  };

  async function runImport(transaction, files) {
    await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
    await applyImport(sources, {
      config,
      options,
      report,
      transaction,
      files,
      now: await getTransactionTime(transaction),
      isErased: await loadErasureCheck(transaction),
      references: createReferenceCache(transaction),
      changeSet: Object.fromEntries(RECORD_TYPES.map(({ name }) => [name, []])),
      rejectedIdsByType: new Map(),
      advanceProgress(rowCount) {
        processedRowCount += rowCount;
        options.onProgress?.(processedRowCount, totalRowCount);
      },
    });
    if (options.dryRun) throw new DryRunCompleted();
  }

  try {
    await runExclusively(() => storage.runTransaction(runImport));
  } catch (error) {
    if (!(error instanceof DryRunCompleted)) throw error;
  }
  return report;
}
