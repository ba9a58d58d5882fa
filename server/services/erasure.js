import { hash } from 'node:crypto';
import { deleteParticipant, listErasedIdHashes } from '../queries/erasure.js';
import { deleteParticipantJobs } from '../queries/jobs.js';
import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../queries/locks.js';
import { clearResetRequestCount } from './passwordReset.js';

export function eraseParticipant(storage, { id, email }) {
  return storage.runTransaction(async (transaction, files) => {
    await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
    for (const storageKey of await deleteParticipant(transaction, id)) await files.releaseFile(storageKey);
    await deleteParticipantJobs(transaction, id);
    await clearResetRequestCount(transaction, email);
  });
}

/** Returns a function that tells whether a provider's participant id has been erased. */
export async function loadErasureCheck(database) {
  const erasedHashes = new Set(await listErasedIdHashes(database));
  return (externalId) =>
    erasedHashes.size > 0 && typeof externalId === 'string' && erasedHashes.has(hash('sha256', externalId));
}
