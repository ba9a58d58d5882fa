import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, OperatorError } from './errors.js';
import {
  acquireTransactionLock,
  disableIdleTimeout,
  trySharedTransactionLock,
  tryTransactionLock,
} from './queries/locks.js';
import { listUnreferencedStorageKeys } from './queries/storedFiles.js';

const DELETION_LOCK_NAME = 'file deletion';

export function rethrowStorageError(error) {
  if (!error.syscall) throw error;
  throw new ApiError('service_unavailable', {
    message: `STORAGE_DIRECTORY cannot be written (${error.code})`,
    cause: error,
  });
}

/**
 * Opens the file storage in `directory`. Files are immutable and named by a random storage key.
 *
 * A transaction lists each key that it adds or stops using in a journal directory, before it acts. When the
 * transaction has ended, in whatever way, the listed files that no row references are deleted. A journal
 * whose process was killed is reconciled by `reconcileOrphanedJournals`. Unlisted files are never deleted.
 */
export async function openStorage({ directory, database, logger }) {
  const fileDirectory = path.join(directory, 'files');
  const journalDirectory = path.join(directory, 'journals');
  try {
    await mkdir(fileDirectory, { recursive: true });
    await mkdir(journalDirectory, { recursive: true });
  } catch (error) {
    throw new OperatorError(`STORAGE_DIRECTORY (${directory}) cannot be created (${error.code}).`);
  }

  function reconcileJournal(journalId) {
    const journalPath = path.join(journalDirectory, journalId);
    return database.runTransaction(async (transaction) => {
      // The transaction that writes a journal holds this lock until its outcome is final.
      if (!(await tryTransactionLock(transaction, journalId))) return;
      if (!(await trySharedTransactionLock(transaction, DELETION_LOCK_NAME))) return;
      // Another process may have reconciled the journal already.
      await mkdir(journalPath, { recursive: true });
      for (const storageKey of await listUnreferencedStorageKeys(transaction, await readdir(journalPath))) {
        await rm(path.join(fileDirectory, storageKey), { force: true });
      }
      await rm(journalPath, { recursive: true });
    });
  }

  /** Like `database.runTransaction`, and also passes `{ addFile, releaseFile }` to `callback`. */
  async function runTransaction(callback) {
    // database.runTransaction can make a second attempt, which needs a journal and a lock of its own.
    const journalIds = [];
    try {
      return await database.runTransaction((transaction) => {
        let journalId;
        async function recordKey(storageKey) {
          if (!journalId) {
            journalId = randomUUID();
            journalIds.push(journalId);
            await acquireTransactionLock(transaction, journalId);
            await mkdir(path.join(journalDirectory, journalId)).catch(rethrowStorageError);
          }
          await writeFile(path.join(journalDirectory, journalId, storageKey), '').catch(rethrowStorageError);
        }

        /** Stores `content`, a Buffer or a readable stream, and returns its storage key. */
        async function addFile(content) {
          const storageKey = randomUUID();
          await recordKey(storageKey);
          await writeFile(path.join(fileDirectory, storageKey), content, { flush: true }).catch(
            rethrowStorageError,
          );
          return storageKey;
        }

        return callback(transaction, { addFile, releaseFile: recordKey });
      });
    } finally {
      for (const journalId of journalIds) {
        await reconcileJournal(journalId).catch((error) => logger.warn({ error }, 'journal not reconciled'));
      }
    }
  }

  async function reconcileOrphanedJournals() {
    for (const journalId of await readdir(journalDirectory)) await reconcileJournal(journalId);
  }

  /** Runs `operation` while no process deletes a file. Their journals are reconciled afterwards. */
  function runWithoutDeletions(operation) {
    return database.runTransaction(async (transaction) => {
      await disableIdleTimeout(transaction);
      await acquireTransactionLock(transaction, DELETION_LOCK_NAME);
      return operation();
    });
  }

  return { fileDirectory, runTransaction, runWithoutDeletions, reconcileOrphanedJournals };
}
