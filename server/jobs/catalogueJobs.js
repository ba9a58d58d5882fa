import { refreshCatalogueUnlessLocked } from '../services/catalogue.js';

export function createCatalogueJobs(dependencies) {
  return { periodicTasks: { refreshNextStarts: () => refreshCatalogueUnlessLocked(dependencies) } };
}
