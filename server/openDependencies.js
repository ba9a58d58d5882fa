import { createDatabase } from './database.js';
import { migrateDatabase } from './migrate.js';
import { openStorage } from './storage.js';

/** Applies pending migrations and returns what the server and the command line both depend on. */
export async function openDependencies({ config, logger }) {
  await migrateDatabase(config.databaseUrl, logger);
  const database = createDatabase(config, logger);
  const storage = await openStorage({ directory: config.storageDirectory, database, logger });
  return { config, logger, database, storage };
}
