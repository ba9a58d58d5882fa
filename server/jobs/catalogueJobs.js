import { recomputeNextStarts } from '../queries/courses.js';
import { IMPORT_LOCK_NAME, tryTransactionLock } from '../queries/locks.js';

export function createCatalogueJobs({ config, database }) {
  function refreshNextStarts() {
    return database.runTransaction(async (transaction) => {
      // During an import this is left to the next minute's job.
      if (await tryTransactionLock(transaction, IMPORT_LOCK_NAME)) {
        await recomputeNextStarts(transaction, config.providerTimeZone);
      }
    });
  }

  return { periodicTasks: { refreshNextStarts } };
}
