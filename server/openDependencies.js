import { createDatabase } from './database.js';
import { migrateDatabase } from './migrate.js';

/** Applies pending migrations and returns what the server and the command line both depend on. */
export async function openDependencies({ config, logger }) {
  await migrateDatabase(config.databaseUrl, logger);
  return { config, logger, database: createDatabase(config.databaseUrl, logger) };
}
