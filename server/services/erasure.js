import { hash } from 'node:crypto';
import { deleteParticipant, listErasedIdHashes } from '../queries/erasure.js';
import { clearImportErrors } from '../queries/importHistory.js';
import { deleteParticipantEmails } from '../queries/outbox.js';
import { runExclusiveTransaction } from './exclusiveTransactions.js';
import { clearResetRequestCount } from './passwordReset.js';
import { eraseStaffRecords } from './staffMembers.js';

export function eraseParticipant(storage, { id, email }, { signal } = {}) {
  async function deleteRecords(transaction, files) {
    for (const storageKey of await deleteParticipant(transaction, id)) await files.releaseFile(storageKey);
    await deleteParticipantEmails(transaction, { id, email });
    await clearImportErrors(transaction);
    await eraseStaffRecords(transaction, files, email);
    if (email) await clearResetRequestCount(transaction, email);
  }
  return runExclusiveTransaction(storage, deleteRecords, { signal });
}

/** Returns a function that tells whether a provider's participant id has been erased. */
export async function loadErasureCheck(database) {
  const erasedHashes = new Set(await listErasedIdHashes(database));
  const hasHash = (spelling) => erasedHashes.has(hash('sha256', spelling));
  // Version 1.0.0 kept the apostrophe that marks an id as text.
  return (externalId) =>
    erasedHashes.size > 0 &&
    typeof externalId === 'string' &&
    (hasHash(externalId) || hasHash(`'${externalId}`));
}
