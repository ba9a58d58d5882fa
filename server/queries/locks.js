/** Waits for the advisory lock `lockName` and holds it until the connection closes. */
export async function acquireSessionLock(client, lockName) {
  await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
}

/** Waits for the advisory lock `lockName` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockName) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}
