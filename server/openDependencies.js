import { migrateDatabase } from './migrate.js';
import { openWorkload } from './workloads.js';

/** Applies pending migrations and returns what the provider's routes and the command line both depend on. */
export async function openDependencies({ config, logger }) {
  await migrateDatabase(config.databaseUrl, logger);
  return openWorkload({ config, logger }, 'provider');
}
