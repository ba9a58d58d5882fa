import { unlockAbandonedJobs } from '../queries/jobs.js';
import { deleteOldFailedJobs, deleteOldImportAttempts, deleteOldSentPushes } from '../queries/pruning.js';
import { recordInterruptedImports } from '../services/importHistory.js';

export function createMaintenanceJobs(dependencies) {
  const { database, storage } = dependencies;

  // An authSession is never pruned: a phone stays signed in for however long it is not used.
  async function pruneTables() {
    await deleteOldImportAttempts(database);
    await deleteOldSentPushes(database);
    await deleteOldFailedJobs(database);
  }

  return {
    periodicTasks: {
      unlockAbandonedJobs: () => unlockAbandonedJobs(database),
      reconcileOrphanedJournals: storage.reconcileOrphanedJournals,
      recordInterruptedImports: () => recordInterruptedImports(dependencies),
      pruneTables,
    },
  };
}
