import { createValidationError, requireRecord } from '../errors.js';
import { deleteAuthSessions } from '../queries/authSessions.js';
import { publishSyncRequired } from '../queries/events.js';
import { mergeParticipantRows } from '../queries/merges.js';
import { transferParticipantEmails } from '../queries/outbox.js';
import { findAccountByExternalId } from '../queries/participants.js';
import { runExclusiveTransaction } from './exclusiveTransactions.js';

/**
 * Joins the participants with the provider's ids `id` and `otherId`. The name, address and credentials are those of
 * `otherId`, since the address of `id` may be a stranger's. Repeating a merge changes nothing.
 */
export async function mergeParticipants(storage, id, otherId) {
  if (id === otherId) {
    throw createValidationError([{ field: 'otherId', message: `must differ from id (${id})` }]);
  }

  await runExclusiveTransaction(storage, async (transaction, files) => {
    const requireParticipantId = async (externalId) =>
      requireRecord(
        await findAccountByExternalId(transaction, externalId),
        `No participant has the id ${externalId}.`,
      ).id;
    const supersededId = await requireParticipantId(id);
    const participantId = await requireParticipantId(otherId);
    if (supersededId === participantId) return;

    await deleteAuthSessions(transaction, [supersededId]);
    await transferParticipantEmails(transaction, { supersededId, survivingId: participantId });
    const { unusedAvatarKey } = await mergeParticipantRows(transaction, supersededId, participantId);
    if (unusedAvatarKey) await files.releaseFile(unusedAvatarKey);
    await publishSyncRequired(transaction, { participantIds: [participantId] });
  });
}
