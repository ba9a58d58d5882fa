import { listParticipantAliases } from '../queries/importParticipants.js';
import { getTransactionTime } from '../queries/importRecords.js';
import { publishChangeSet } from '../realtime/publishChangeSet.js';
import { refreshCatalogue } from '../services/catalogue.js';
import { loadErasureCheck } from '../services/erasure.js';
import { runExclusiveTransaction } from '../services/exclusiveTransactions.js';
import { createErrorLog } from './createErrorLog.js';
import { createSummary } from './createSummary.js';
import { cancelEnrolmentsOfCancelledRuns } from './derived/cancelledEnrolments.js';
import { generateCourseEvaluations } from './derived/courseEvaluations.js';
import { generateCourseSessions } from './derived/generatedCourseSessions.js';
import { importRecordType } from './importRecordType.js';
import { notifyParticipants } from './notices/notifyParticipants.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { createReferenceCache } from './referenceCache.js';
import { buildReport, summariseRecordType } from './summariseImport.js';

/** Thrown to roll back the transaction of a dry run. */
class DryRunCompleted extends Error {
  constructor(report) {
    super();
    this.report = report;
  }
}

const mapByTypeName = (getValue) =>
  Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType.name, getValue(recordType)]));

/** Creates the state of one attempt at an import, which every stage and hook receives. */
async function createContext({ config, storage }, sources, options, transaction, files) {
  const totalRowCount = sources.reduce((rowCount, source) => rowCount + source.rowCount, 0);
  let processedRowCount = 0;
  const aliases = await listParticipantAliases(transaction);
  return {
    config,
    storage,
    options,
    transaction,
    files,
    sourcesByType: mapByTypeName((recordType) =>
      sources
        .filter((source) => source.recordType === recordType)
        .map((source) => ({ ...source, locale: config.defaultLocale })),
    ),
    now: await getTransactionTime(transaction),
    isErased: await loadErasureCheck(transaction),
    participantAliases: new Map(aliases.map(({ aliasId, ...alias }) => [aliasId, alias])),
    repeatedAddresses: new Map(),
    references: createReferenceCache(transaction),
    rejectedIdsByType: new Map(),
    changeSet: mapByTypeName(() => []),
    errorLog: createErrorLog(),
    summary: createSummary(),
    advanceProgress(rowCount) {
      processedRowCount += rowCount;
      options.onProgress?.(processedRowCount, totalRowCount);
    },
  };
}

async function applyImport(context) {
  const { config, options, transaction, sourcesByType, changeSet, errorLog } = context;
  for (const recordType of RECORD_TYPES.filter(({ name }) => sourcesByType[name].length > 0)) {
    const counts = await importRecordType(recordType, sourcesByType[recordType.name], context);
    await summariseRecordType(recordType, counts, context);
  }
  if (errorLog.hasErrors() && !options.skipInvalid) throw errorLog.createRejection();

  await cancelEnrolmentsOfCancelledRuns(context);
  await generateCourseSessions(context);
  await generateCourseEvaluations(context);
  await refreshCatalogue(transaction, config.providerTimeZone);
  const notifications = await notifyParticipants(changeSet, context);
  await publishChangeSet(transaction, changeSet);
  const report = await buildReport(notifications, context);
  options.reviewOutcome?.({ changeSet, notifications, report, now: context.now });
  return report;
}

/**
 * Imports `sources` (see sources/createSources.js) in one transaction and returns the report. `options` has
 * `dryRun`, `notify`, `snapshot`, `force`, `forceAddresses`, `forceLabels`, `skipInvalid`, a `signal` that drops the
 * import while it is queued, `onProgress(processedRowCount, totalRowCount)`, and `reviewOutcome(outcome)`, which can
 * throw to roll the import back. `isStaffAction` marks a message, publication or withdrawal by staff, which releases no
 * due invitation and takes precedence over later exports (see recordTypes/withdrawals.js).
 */
export async function importRecords(dependencies, sources, options = {}) {
  async function runImport(transaction, files) {
    const report = await applyImport(await createContext(dependencies, sources, options, transaction, files));
    if (options.dryRun) throw new DryRunCompleted(report);
    return report;
  }

  try {
    return await runExclusiveTransaction(dependencies.storage, runImport, { signal: options.signal });
  } catch (error) {
    if (error instanceof DryRunCompleted) return error.report;
    throw error;
  }
}
