import { unlockAbandonedJobs } from '../queries/jobs.js';
import { createAccountJobs } from './accountJobs.js';
import { createCatalogueJobs } from './catalogueJobs.js';
import { createMessageJobs } from './messageJobs.js';
import { createPushJobs } from './pushJobs.js';

function createRecoveryJobs({ database, storage }) {
  return {
    periodicTasks: {
      unlockAbandonedJobs: () => unlockAbandonedJobs(database),
      reconcileOrphanedJournals: storage.reconcileOrphanedJournals,
    },
  };
}

const JOB_FACTORIES = [
  createRecoveryJobs,
  createAccountJobs,
  createCatalogueJobs,
  createMessageJobs,
  createPushJobs,
];

/**
 * Returns every task by name: `queuedTasks` run once per enqueued payload, `periodicTasks` every minute.
 * A task that throws is retried, so each must be safe to run twice.
 */
export function createTasks(dependencies) {
  const jobGroups = JOB_FACTORIES.map((createJobs) => createJobs(dependencies));
  return {
    queuedTasks: Object.assign({}, ...jobGroups.map((group) => group.queuedTasks)),
    periodicTasks: Object.assign({}, ...jobGroups.map((group) => group.periodicTasks)),
  };
}
