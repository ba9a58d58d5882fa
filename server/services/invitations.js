import { createValidationError } from '../errors.js';
import { enqueueJobs } from '../queries/jobs.js';
import { claimDueInvitations, setInvitedAt } from '../queries/participants.js';

// One import can enqueue thousands of invitations, so every other job runs before them.
const BULK_INVITATION_PRIORITY = 10;

/** Enqueues the first invitation of every participant who is due one, and returns them as `{ id, email }`. */
export async function enqueueDueInvitations(transaction) {
  const invitees = await claimDueInvitations(transaction);
  const payloads = invitees.map(({ id }) => ({ participantId: id }));
  await enqueueJobs(transaction, 'sendInvitation', payloads, { priority: BULK_INVITATION_PRIORITY });
  return invitees;
}

/** Enqueues an invitation for each of `accounts`, whether or not they have had one. */
export function inviteParticipants(database, accounts) {
  const revokedAccount = accounts.find((account) => account.accessStatus === 'revoked');
  if (revokedAccount) {
    throw createValidationError([
      { field: '', message: `${revokedAccount.email} is revoked. Reinstate the participant first.` },
    ]);
  }
  const participantIds = accounts.map((account) => account.id);
  return database.runTransaction(async (transaction) => {
    await setInvitedAt(transaction, participantIds, new Date());
    await enqueueJobs(
      transaction,
      'sendInvitation',
      participantIds.map((participantId) => ({ participantId })),
    );
  });
}
