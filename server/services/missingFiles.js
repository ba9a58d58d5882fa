import { readdir } from 'node:fs/promises';
import { MAX_NAMED_RECORD_COUNT } from '../import/createSummary.js';
import { listFileReferences } from '../queries/storedFiles.js';

/**
 * Returns the `count` and the first `records` (`{ type, id }`) of the documents and photos whose file is not in
 * STORAGE_DIRECTORY, as after restoring an incomplete backup.
 */
export async function findMissingFiles({ database, storage }) {
  const references = await listFileReferences(database);
  const storedKeys = new Set(await readdir(storage.fileDirectory));
  const absentKeys = references.map(({ storageKey }) => storageKey).filter((key) => !storedKeys.has(key));
  // The second query leaves out a file that has been replaced since the first.
  const missingReferences = await listFileReferences(database, absentKeys);
  return {
    count: missingReferences.length,
    records: missingReferences.slice(0, MAX_NAMED_RECORD_COUNT).map(({ type, id }) => ({ type, id })),
  };
}

export async function logMissingFiles(dependencies) {
  const { logger } = dependencies;
  try {
    const { count } = await findMissingFiles(dependencies);
    if (count > 0) {
      logger.error({ count }, 'files are missing from STORAGE_DIRECTORY; the status command lists them');
    }
  } catch (error) {
    logger.warn({ error }, 'STORAGE_DIRECTORY not checked');
  }
}
