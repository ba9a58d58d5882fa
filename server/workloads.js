import { createDatabase, createPool } from './database.js';
import { openStorage } from './storage.js';

const MINUTE_MS = 60_000;

// The app waits 10 seconds for a response.
const REQUEST_TIMEOUTS = {
  statement_timeout: 5000,
  lock_timeout: 50,
  idle_in_transaction_session_timeout: 10_000,
};

/** The pools of each workload. No workload can use up the connections of another. */
const WORKLOAD_POOLS = {
  // Requests that wait for a lock, such as an import's, move to lockWaitPool and leave the other two free.
  participants: {
    statementPool: { ...REQUEST_TIMEOUTS, application_name: 'courseday requests', max: 8 },
    transactionPool: { ...REQUEST_TIMEOUTS, application_name: 'courseday transactions', max: 4 },
    lockWaitPool: {
      ...REQUEST_TIMEOUTS,
      application_name: 'courseday lock waits',
      max: 2,
      lock_timeout: 4000,
    },
  },
  // /admin and the command line. A statement may wait for a whole import, and an import reads files between statements.
  provider: {
    statementPool: {
      application_name: 'courseday provider',
      max: 6,
      // An import sends a statement while the previous one runs.
      pipeline: true,
      statement_timeout: 10 * MINUTE_MS,
      idle_in_transaction_session_timeout: 60 * MINUTE_MS,
    },
  },
  jobs: {
    statementPool: {
      application_name: 'courseday jobs',
      max: 4,
      statement_timeout: MINUTE_MS,
      lock_timeout: 5000,
      idle_in_transaction_session_timeout: 4 * MINUTE_MS,
    },
  },
  outbox: { statementPool: { application_name: 'courseday outbox', max: 3, statement_timeout: 5000 } },
};

/** Returns `dependencies` with the `database` and `storage` of `workloadName`, a key of WORKLOAD_POOLS. */
export async function openWorkload(dependencies, workloadName) {
  const { config, logger } = dependencies;
  const poolEntries = Object.entries(WORKLOAD_POOLS[workloadName]).map(([poolName, poolOptions]) => [
    poolName,
    createPool(dependencies, poolOptions),
  ]);
  const database = createDatabase(Object.fromEntries(poolEntries));
  const storage = await openStorage({ directory: config.storageDirectory, database, logger });
  return { ...dependencies, database, storage };
}
