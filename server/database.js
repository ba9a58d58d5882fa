import pg from 'pg';
import { ApiError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_SECONDS = 30;
// statement_timeout cancels first. The client's own timeout is for a server that has stopped answering.
const CLIENT_TIMEOUT_MARGIN_MS = 3000;

const CONNECTION_SETTINGS = {
  timezone: 'UTC',
  // Starting parallel workers or the JIT compiler takes longer than any of the participant queries.
  max_parallel_workers_per_gather: 0,
  jit: 'off',
  // Releases the locks of a process whose machine or network has gone.
  tcp_keepalives_idle: KEEP_ALIVE_SECONDS,
  tcp_keepalives_interval: 5,
};

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
// 08P01 is the exception: it reports the wrong number of parameters.
const TRANSIENT_SQLSTATE_PATTERN = /^(08(?!P01)|40|53|57)/;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

const failedClients = new WeakSet();

export function buildConnectionOptions(databaseUrl, extraSettings) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_SECONDS * 1000,
    options: Object.entries({ ...CONNECTION_SETTINGS, ...extraSettings })
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
  };
}

/** Creates a pg.Pool. `poolOptions` are pg's own, and include `statement_timeout`. */
export function createPool({ config, logger }, poolOptions) {
  const pool = new pg.Pool({
    ...buildConnectionOptions(config.databaseUrl, {
      'courseday.assume_attendance': config.assumesAttendance,
    }),
    ...poolOptions,
    query_timeout: poolOptions.statement_timeout + CLIENT_TIMEOUT_MARGIN_MS,
  });
  // Without these listeners a lost connection, idle or checked out, is an uncaught exception.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => failedClients.add(client)));
  return pool;
}

function throwUnavailableError(cause) {
  throw new ApiError('service_unavailable', { message: 'the database is unavailable', cause });
}

/** Rethrows `error`, as `service_unavailable` if a retry can succeed. Any other error is a defect of the statement. */
function rethrowQueryError(client, error) {
  if (failedClients.has(client) || error.severity === 'FATAL' || error.message === 'Query read timeout') {
    failedClients.add(client);
    throwUnavailableError(error);
  }
  if (error.code === LOCK_TIMEOUT_SQLSTATE || TRANSIENT_SQLSTATE_PATTERN.test(error.code)) {
    throw new ApiError('service_unavailable', { message: 'the database is busy', cause: error });
  }
  throw error;
}

function createExecutor(query) {
  return {
    query,
    queryRows: async (statement, values) => (await query(statement, values)).rows,
    queryRow: async (statement, values) => (await query(statement, values)).rows[0],
  };
}

const sendQuery = (client, statement, values) =>
  client.query(statement, values).catch((error) => rethrowQueryError(client, error));

async function runWithClient(pool, operation) {
  const client = await pool.connect().catch(throwUnavailableError);
  try {
    return await operation(client);
  } finally {
    client.release(failedClients.has(client));
  }
}

async function executeTransaction(client, callback) {
  const commitHooks = [];
  const transaction = {
    ...createExecutor((statement, values) => sendQuery(client, statement, values)),
    /** Defers `hook` until `callback` has succeeded, so that the locks it takes are held only briefly. */
    runBeforeCommit: (hook) => commitHooks.push(hook),
  };
  try {
    await transaction.query('BEGIN');
    const result = await callback(transaction);
    for (const hook of commitHooks) await hook();
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    // Closing the connection of a failed client also rolls back.
    if (!failedClients.has(client)) await client.query('ROLLBACK').catch(() => failedClients.add(client));
    throw error;
  }
}

/**
 * Creates a database on the given pools. The result and the `transaction` that `runTransaction` passes to its
 * callback have the same query methods, so every function in queries/ accepts either. A `statement` is SQL text,
 * or `{ name, text }` for a prepared statement. With a `lockWaitPool`, a statement or a whole transaction callback
 * that reaches lock_timeout runs a second time there.
 */
export function createDatabase({ statementPool, transactionPool = statementPool, lockWaitPool }) {
  const pools = [...new Set([statementPool, transactionPool, lockWaitPool])].filter(Boolean);

  const runOperation = (pool, operation) =>
    runWithClient(pool, operation).catch((error) => {
      if (!lockWaitPool || error.cause?.code !== LOCK_TIMEOUT_SQLSTATE) throw error;
      return runWithClient(lockWaitPool, operation);
    });

  return {
    ...createExecutor((statement, values) =>
      runOperation(statementPool, (client) => sendQuery(client, statement, values)),
    ),
    runTransaction: (callback) =>
      runOperation(transactionPool, (client) => executeTransaction(client, callback)),
    pools,
    close: () => Promise.all(pools.map((pool) => pool.end())),
  };
}
