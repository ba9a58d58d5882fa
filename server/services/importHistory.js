import { randomUUID } from 'node:crypto';
import { ApiError, isRejection } from '../errors.js';
import { RECORD_TYPES } from '../import/recordTypes/recordTypes.js';
import {
  completeImportAttempt,
  completeInterruptedAttempts,
  insertImportAttempt,
} from '../queries/importHistory.js';
import { acquireTransactionLock } from '../queries/locks.js';
import { createWorkQueue } from '../workQueue.js';
import { alertProvider } from './importAlerts.js';

const MAX_STORED_ERROR_COUNT = 20;

const runQueued = createWorkQueue({ name: 'import', concurrency: 1, maxPendingCount: 100 });

function summariseErrors({ errors, errorCount = errors.length }) {
  return { errorCount, errors: errors.slice(0, MAX_STORED_ERROR_COUNT) };
}

function summariseReport(report) {
  const typeNames = RECORD_TYPES.map(({ name }) => name).filter((name) => report[name]);
  return {
    outcome: report.skippedRowCount > 0 ? 'skipped_rows' : 'applied',
    counts: Object.fromEntries(typeNames.map((name) => [name, report[name]])),
    skippedRowCount: report.skippedRowCount,
    isDryRun: report.isDryRun,
    ...summariseErrors(report),
  };
}

function summariseFailure(error) {
  const { details, errorCount } = error instanceof ApiError ? error.toJSON() : {};
  const errors = details?.[0]?.file ? details : [{ message: error.message }];
  return { outcome: isRejection(error) ? 'rejected' : 'failed', ...summariseErrors({ errors, errorCount }) };
}

/**
 * Runs `runImport`, which reads the input and returns the report of importRecords, and records its outcome.
 * `origin` names the interface, such as 'command' or 'http'. The import is dropped if `signal` aborts while it is queued.
 */
export function recordImport({ config, database, logger }, { origin, options, signal }, runImport) {
  const id = randomUUID();
  let pendingReport;

  async function runAttempt(lockTransaction) {
    await acquireTransactionLock(lockTransaction, id);
    const flags = { isSnapshot: Boolean(options.snapshot), isDryRun: Boolean(options.dryRun) };
    await insertImportAttempt(database, { id, origin, ...flags });
    pendingReport = Promise.resolve().then(runImport);
    const result = await pendingReport.then(summariseReport, summariseFailure);
    await database.runTransaction(async (transaction) =>
      alertProvider(transaction, config, await completeImportAttempt(transaction, id, result)),
    );
  }

  return runQueued(async () => {
    await database.runTransaction(runAttempt).catch((error) => {
      if (!pendingReport) throw error;
      // The caller needs the outcome of the import, which may have committed.
      logger.error({ error }, 'import outcome not recorded');
    });
    return pendingReport;
  }, signal);
}

/** Records the imports whose process was killed or lost its connection. */
export function recordInterruptedImports({ config, database }) {
  return database.runTransaction(async (transaction) => {
    for (const attempt of await completeInterruptedAttempts(transaction)) {
      await alertProvider(transaction, config, attempt);
    }
  });
}
