import { setTimeout as sleep } from 'node:timers/promises';
import { isRejection } from '../errors.js';
import { readMapping } from '../import/readMapping.js';
import { updateUploadProgress, updateUploadResult } from '../queries/stagedUploads.js';
import { recordImport } from './importHistory.js';

const HEARTBEAT_INTERVAL_MS = 1000;
// An import that ends within this time needs no progress page.
const RESULT_WAIT_MS = 3000;

const readStaffMapping = ({ importMappingPath }) => importMappingPath && readMapping(importMappingPath);

async function runAttempt(dependencies, upload, progressCounts) {
  const { config, importThread, logger } = dependencies;
  const options = { ...upload.options, dryRun: upload.state === 'checking' };
  try {
    const report = await recordImport(dependencies, { origin: 'staff', options }, async () => {
      const mapping = options.format === 'standard' ? undefined : await readStaffMapping(config);
      return importThread.runTask('importUpload', { upload, mapping, progressCounts });
    });
    // An applied import has stored its own result, which updateUploadResult never replaces.
    return { state: options.dryRun ? 'checked' : 'changed', report, outcomeHash: report.outcomeHash };
  } catch (error) {
    if (isRejection(error)) {
      const errors = error.details ?? [{ message: error.message }];
      return { state: 'rejected', report: { errors, errorCount: error.fields?.errorCount ?? errors.length } };
    }
    logger.error({ error }, 'staged import failed');
    return { state: 'interrupted' };
  }
}

/**
 * Runs the claimed `upload` in the import thread, and keeps its progress and result in the database for every
 * server process. Resolves when it has ended or after RESULT_WAIT_MS, whichever is first.
 */
export async function startStagedImport(dependencies, upload) {
  const { database, logger } = dependencies;
  const logFailure = (error) => logger.warn({ error }, 'state of staged import not stored');
  const progressCounts = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  let isRunning = true;

  async function sendHeartbeats() {
    while (isRunning) {
      await updateUploadProgress(database, upload, ...progressCounts).catch(logFailure);
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  const completion = runAttempt(dependencies, upload, progressCounts)
    .then((result) => updateUploadResult(database, upload, result))
    .catch(logFailure)
    .finally(() => (isRunning = false));
  await Promise.race([completion, sendHeartbeats(), sleep(RESULT_WAIT_MS, undefined, { ref: false })]);
}
