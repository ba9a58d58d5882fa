/** Held by imports and by everything else that writes the provider's records, so that none of them deadlock. */
export const IMPORT_LOCK_NAME = 'import';

/** Waits for the advisory lock `lockName` and holds it until the connection closes. */
export async function acquireConnectionLock(client, lockName) {
  await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
}

/** Waits for the advisory lock `lockName` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockName) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}

/** Like acquireTransactionLock, but returns false instead of waiting. */
export async function tryTransactionLock(transaction, lockName) {
  const statement = 'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isAcquired"';
  return (await transaction.queryRow(statement, [lockName])).isAcquired;
}

/** Like acquireTransactionLock, but other transactions can hold the shared lock at the same time. */
export async function acquireSharedTransactionLock(transaction, lockName) {
  await transaction.query('SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [lockName]);
}

/** Like acquireSharedTransactionLock, but returns false instead of waiting. */
export async function trySharedTransactionLock(transaction, lockName) {
  const statement = 'SELECT pg_try_advisory_xact_lock_shared(hashtextextended($1, 0)) AS "isAcquired"';
  return (await transaction.queryRow(statement, [lockName])).isAcquired;
}

/** Lets `transaction` hold its locks for any length of time without sending a statement. */
export async function disableIdleTimeout(transaction) {
  await transaction.query('SET LOCAL idle_in_transaction_session_timeout = 0');
}
