import { createPool } from '../database.js';

/** Creates the pool of graphile-worker, which mishandles a connection that has stopped answering in two ways. */
export function createQueuePool(dependencies, maxConnectionCount) {
  const pool = createPool(dependencies, {
    application_name: 'courseday job queue',
    max: maxConnectionCount,
    statement_timeout: 5000,
    // It returns the connection to the pool, and would use it again for ever.
    maxLifetimeSeconds: 10,
  });

  // A runner that stops during LISTEN releases the connection twice, which would be an unhandled rejection.
  const connect = pool.connect.bind(pool);
  const wrapCallback = (callback) => (error, client, release) =>
    callback(error, client, () => {
      release?.();
      release = undefined;
    });
  pool.connect = (callback) => connect(callback && wrapCallback(callback));
  return pool;
}
