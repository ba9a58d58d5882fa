import { createValidationError, requireRecord } from '../errors.js';
import { BULK_INVITATION_KINDS, EMAIL_KINDS } from '../outbox/emailKinds.js';
import { enqueueEmails } from '../outbox/enqueue.js';
import { findExclusionReason } from '../outbox/recipients.js';
import { listRunRecipients } from '../queries/emailRecipients.js';
import { claimDueInvitations, markManuallyInvited } from '../queries/invitations.js';
import { cancelPendingEmails } from '../queries/outbox.js';
import { findRunByExternalId } from '../queries/reports.js';
import { runExclusiveTransaction } from './exclusiveTransactions.js';

/**
 * Enqueues the first invitation of every participant who is due one, and returns them as `{ id, email }`.
 * `readdressedIds` count as having no password, because `transaction` deletes it when it commits.
 */
export async function enqueueDueInvitations(transaction, config, readdressedIds) {
  const invitees = await claimDueInvitations(transaction, {
    isPilotOnly: config.invitationMode === 'manual',
    readdressedIds,
  });
  await enqueueEmails(transaction, 'automaticInvitation', invitees);
  return invitees;
}

/** Enqueues invitations at the bulk rate, in place of those that `invitees` still have pending. */
async function enqueueBulkInvitations(transaction, invitees, parameters) {
  const participantIds = invitees.map(({ id }) => id);
  await cancelPendingEmails(transaction, BULK_INVITATION_KINDS, participantIds);
  await markManuallyInvited(transaction, participantIds);
  await enqueueEmails(transaction, 'manualInvitation', invitees, parameters);
}

function assertInvitable({ email, accessStatus }) {
  if (email && accessStatus === 'active') return;
  const message = email
    ? `${email} is revoked. Reinstate the participant first.`
    : 'The participant has no e-mail address of their own. Import one first.';
  throw createValidationError([{ field: '', message }]);
}

/** Invites each of `accounts`, whether or not they have had an invitation. A single one bypasses the rate. */
export async function inviteAccounts({ database, storage }, accounts) {
  accounts.forEach(assertInvitable);
  if (accounts.length > 1) {
    await runExclusiveTransaction(storage, (transaction) => enqueueBulkInvitations(transaction, accounts));
    return;
  }
  await database.runTransaction(async (transaction) => {
    await markManuallyInvited(transaction, [accounts[0].id]);
    await enqueueEmails(transaction, 'requestedInvitation', accounts);
  });
}

/**
 * Invites those booked on the provider's `externalRunId` who have no password. Returns `invitationCount` and,
 * as `{ id, fullName, reason }` with a key of EXCLUSION_DESCRIPTIONS, the `skipped` ones who cannot be invited.
 */
export async function inviteRun({ config, database, storage }, externalRunId) {
  const run = requireRecord(
    await findRunByExternalId(database, externalRunId),
    `No run has the id ${externalRunId}.`,
  );
  return runExclusiveTransaction(storage, async (transaction) => {
    const candidates = (await listRunRecipients(transaction, run.id))
      .filter(({ hasPassword }) => !hasPassword)
      .map((recipient) => ({
        ...recipient,
        reason: findExclusionReason(config, recipient, EMAIL_KINDS.requestedInvitation),
      }));
    const invitees = candidates.filter(({ reason }) => !reason);
    await enqueueBulkInvitations(transaction, invitees, { runId: run.id });
    return {
      invitationCount: invitees.length,
      skipped: candidates
        .filter(({ reason }) => reason)
        .map(({ externalId, fullName, reason }) => ({ id: externalId, fullName, reason })),
    };
  });
}
