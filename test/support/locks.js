import { generateId } from './fixtures.js';
import { waitUntil } from './waitUntil.js';

/** Resolves with the number of connections to the test's database that match the SQL `condition`. */
export async function countConnections({ database }, condition) {
  const { count } = await database.queryRow(
    `SELECT count(*)::int FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
  );
  return count;
}

/**
 * Calls `startWork`, and then `callback(work)` while that work waits, uncommitted, to write to `table`.
 * Resolves with the result of the work.
 */
export async function runWhileWriteIsBlocked({ database }, table, startWork, callback) {
  let work;
  await database.runTransaction(async (transaction) => {
    await transaction.query(`LOCK ${table} IN SHARE MODE`);
    work = startWork();
    await waitUntil(() =>
      database.queryRow(
        `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
         WHERE datname = current_database() AND relation = $1::regclass AND NOT granted
           AND application_name <> 'courseday jobs'`,
        [table],
      ),
    );
    await callback(work);
  });
  return work;
}

/** Calls `callback` while an import that has written `rowsByType`, except its evaluations, is uncommitted. */
export function runDuringImport(server, rowsByType, options, callback) {
  const messages = [{ id: generateId(), audience: 'all', title: 'Title', body: 'Body' }];
  const startImport = () => server.importRows({ ...rowsByType, messages }, options);
  return runWhileWriteIsBlocked(server, 'message', startImport, callback);
}
