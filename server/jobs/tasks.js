import { createAccountJobs } from './accountJobs.js';
import { createCatalogueJobs } from './catalogueJobs.js';
import { createMaintenanceJobs } from './maintenanceJobs.js';
import { createMessageJobs } from './messageJobs.js';
import { createPushJobs } from './pushJobs.js';
import { createStaffJobs } from './staffJobs.js';

const JOB_FACTORIES = [
  createMaintenanceJobs,
  createAccountJobs,
  createCatalogueJobs,
  createMessageJobs,
  createPushJobs,
  createStaffJobs,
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
