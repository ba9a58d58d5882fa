import pg from 'pg';
import { ApiError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;

// Starting parallel workers or the JIT compiler takes longer than any of the participant queries.
const SESSION_OPTIONS = '-c timezone=UTC -c max_parallel_workers_per_gather=0 -c jit=off';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export function buildConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_OPTIONS,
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

function createExecutor(client) {
  const query = (statement, values) => client.query(statement, values).catch(rethrowDatabaseError);
  return {
    query,
    queryRows: async (statement, values) => (await query(statement, values)).rows,
    queryRow: async (statement, values) => (await query(statement, values)).rows[0],
  };
}

/**
 * Creates the connection pool. The result and the `transaction` that `runTransaction` passes to its callback
 * have the same query methods, so every function in queries/ accepts either. A `statement` is SQL text, or
 * `{ name, text }` for a prepared statement.
 */
export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool(buildConnectionOptions(databaseUrl));
  const logConnectionError = (error) => logger.warn({ error }, 'database connection lost');
  // Without these listeners a lost connection, idle or checked out, is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runTransaction(callback) {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const transaction = createExecutor(client);
    let connectionError;
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((rollbackError) => (connectionError = rollbackError));
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  return { ...createExecutor(pool), runTransaction, close: () => pool.end() };
}
