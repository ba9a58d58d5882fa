import pg from 'pg';
import { ApiError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
// Applies outside transactions only: imports and exports have statements that take longer.
export const QUERY_TIMEOUT_MS = 8000;

// Starting parallel workers or the JIT compiler takes longer than any of the participant queries.
const CONNECTION_SETTINGS = '-c timezone=UTC -c max_parallel_workers_per_gather=0 -c jit=off';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export function buildConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: CONNECTION_SETTINGS,
  };
}

/** Rethrows `error`, as `service_unavailable` unless PostgreSQL rejected the statement itself. */
function rethrowDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !TRANSIENT_SQLSTATE_PATTERN.test(error.code);
  if (isStatementError) throw error;
  throw new ApiError('service_unavailable', { message: 'the database is unavailable', cause: error });
}

function createExecutor(sendQuery) {
  const query = (statement, values) => sendQuery(statement, values).catch(rethrowDatabaseError);
  return {
    query,
    queryRows: async (statement, values) => (await query(statement, values)).rows,
    queryRow: async (statement, values) => (await query(statement, values)).rows[0],
  };
}

export function createPool(databaseUrl, logger, poolOptions) {
  const pool = new pg.Pool({ ...buildConnectionOptions(databaseUrl), ...poolOptions });
  const logConnectionError = (error) => logger.warn({ error }, 'database connection lost');
  // Without these listeners a lost connection, idle or checked out, is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/**
 * Opens the database. The result and the `transaction` that `runTransaction` passes to its callback
 * have the same query methods, so every function in queries/ accepts either. A `statement` is SQL text, or
 * `{ name, text }` for a prepared statement.
 */
export function createDatabase({ databaseUrl, assumesAttendance }, logger) {
  const pool = createPool(databaseUrl, logger, {
    options: `${CONNECTION_SETTINGS} -c courseday.assume_attendance=${assumesAttendance}`,
  });

  // A server that has stopped answering closes no connection, so without a timeout a request would wait for TCP.
  const addTimeout = (statement) => ({
    ...(typeof statement === 'string' ? { text: statement } : statement),
    query_timeout: QUERY_TIMEOUT_MS,
  });

  async function runTransaction(callback) {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const transaction = createExecutor((statement, values) => client.query(statement, values));
    let connectionError;
    try {
      await transaction.query(addTimeout('BEGIN'));
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await client.query(addTimeout('ROLLBACK')).catch((rollbackError) => (connectionError = rollbackError));
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  return {
    ...createExecutor((statement, values) => pool.query(addTimeout(statement), values)),
    runTransaction,
    close: () => pool.end(),
  };
}
