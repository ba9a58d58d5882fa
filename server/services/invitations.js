import { enqueueJobs } from '../queries/jobs.js';
import { claimDueInvitations } from '../queries/participants.js';

// One import can enqueue thousands of invitations, so every other job runs before them.
const BULK_INVITATION_PRIORITY = 10;

/** Enqueues the first invitation of every participant who is due one, and returns them as `{ id, email }`. */
export async function enqueueDueInvitations(transaction) {
  const invitees = await claimDueInvitations(transaction);
  const payloads = invitees.map(({ id }) => ({ participantId: id }));
  await enqueueJobs(transaction, 'sendInvitation', payloads, { priority: BULK_INVITATION_PRIORITY });
  return invitees;
}
