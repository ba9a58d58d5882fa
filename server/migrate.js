import path from 'node:path';
import { runMigrations as runQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { buildConnectionOptions } from './database.js';
import { OperatorError } from './errors.js';
import { createQueueLogger } from './jobs/queueLogger.js';
import { acquireConnectionLock } from './queries/locks.js';

/** Returns a connected pg.Client, or throws an OperatorError that names the address without its password. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client(buildConnectionOptions(databaseUrl));
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${error.message || error.code}). Start PostgreSQL or set DATABASE_URL.`,
    );
  }
}

/** Applies pending migrations. Processes that start together are serialised by an advisory lock. */
export async function migrateDatabase(databaseUrl, logger) {
  const client = await connectClient(databaseUrl);
  try {
    await acquireConnectionLock(client, 'migration');
    await runQueueMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
    await runSchemaMigrations({
      dbClient: client,
      dir: path.join(import.meta.dirname, 'migrations'),
      migrationsTable: 'schema_migration',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
