import { refreshDerivedTables } from '../services/derivedTables.js';

export function createCatalogueJobs(dependencies) {
  return { periodicTasks: { refreshDerivedTables: () => refreshDerivedTables(dependencies) } };
}
