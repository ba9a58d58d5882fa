import { hash } from 'node:crypto';
import { DAY_MS } from '../../utils/domain/durations.js';
import { findRecipient } from '../queries/emailRecipients.js';
import { finishEmail, rescheduleEmail } from '../queries/outboxAttempts.js';
import { insertUndeliverableAddress } from '../queries/outboxStatus.js';
import { generateToken, hashToken } from '../services/tokens.js';
import { EMAIL_KINDS } from './emailKinds.js';
import { findExclusionReason } from './recipients.js';

const RETRY_PERIOD_MS = 14 * DAY_MS;

/** Returns the recipient of `email` as stored now, or null when they must not get it. */
async function findEligibleRecipient({ config, database }, email, emailKind) {
  if (!email.participantId) return { email: email.address };
  const recipient = await findRecipient(database, email.participantId);
  if (!recipient || findExclusionReason(config, recipient, emailKind)) return null;
  return emailKind.isAddressBound && recipient.email !== email.address ? null : recipient;
}

/** An e-mail about a course that had not ended when it was due lasts until it ends; any other, RETRY_PERIOD_MS. */
function hasExpired({ dueAt, claimedAt }, { courseEndsAt }) {
  const courseEndMs = Date.parse(courseEndsAt);
  return claimedAt > (courseEndMs > dueAt ? courseEndMs : dueAt.getTime() + RETRY_PERIOD_MS);
}

// The same at every attempt, so that a mailbox can discard a duplicate.
function buildMessageId({ publicUrl }, { id, dueAt }) {
  const digest = hash('sha256', `${publicUrl} ${id} ${dueAt.toISOString()}`).slice(0, 32);
  return `<${digest}@${new URL(publicUrl).hostname}>`;
}

/**
 * Sends the claimed `email` if it is still due. Resolves with the `status` and `reason` of `mailer.sendEmail`, or
 * with the status `cancelled`, `expired` or `postponed` when the SMTP server was not contacted.
 */
export async function attemptEmail(dependencies, mailer, email) {
  const { config, database } = dependencies;
  const emailKind = EMAIL_KINDS[email.kind];
  const { createDraft, tokenStore } = emailKind;
  const recipient = await findEligibleRecipient(dependencies, email, emailKind);
  const draft = recipient && (await createDraft(dependencies, { ...email, recipient }));
  if (!draft) return { status: 'cancelled' };
  if (hasExpired(email, draft)) return { status: 'expired' };

  const token = generateToken();
  const tokenHash = hashToken(token);
  const content = { ...draft.renderContent(token), messageId: buildMessageId(config, email) };
  if (tokenStore && !(await tokenStore.insertToken(database, { recipient, tokenHash }))) {
    return { status: 'postponed' };
  }
  const { status, reason, mayHaveArrived } = await mailer.sendEmail(recipient, content);
  return { status, reason, address: recipient.email, unsentTokenHash: mayHaveArrived ? null : tokenHash };
}

/** Stores a result of attemptEmail. It is safe to call again after a failure. */
export async function recordAttempt(database, email, { status, reason, address, unsentTokenHash }) {
  if (unsentTokenHash) await EMAIL_KINDS[email.kind].tokenStore?.deleteToken(database, unsentTokenHash);
  if (['deferred', 'unavailable', 'postponed'].includes(status)) {
    return rescheduleEmail(database, email, { isDeferred: status === 'deferred', reason });
  }
  if (status === 'rejected') {
    await insertUndeliverableAddress(database, { emailId: email.id, address, reason });
  }
  const isCounted = ['sent', 'rejected'].includes(status);
  return finishEmail(database, email, { state: status, isCounted, reason, address });
}
