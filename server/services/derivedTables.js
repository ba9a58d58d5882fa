import { IMPORT_LOCK_NAME, tryTransactionLock } from '../queries/locks.js';
import { storeMissingRuns } from '../queries/storedRuns.js';
import { refreshCatalogue } from './catalogue.js';

/** Rebuilds the outdated catalogue listings and stored runs, unless an import holds the lock. */
export function refreshDerivedTables({ config, database }) {
  return database.runTransaction(async (transaction) => {
    if (!(await tryTransactionLock(transaction, IMPORT_LOCK_NAME))) return;
    await refreshCatalogue(transaction, config.providerTimeZone);
    await storeMissingRuns(transaction);
  });
}
