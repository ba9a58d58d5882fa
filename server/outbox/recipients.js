import { findRecipient, listRunRecipients } from '../queries/emailRecipients.js';
import { EMAIL_KINDS } from './emailKinds.js';

/** What staff read for each result of findExclusionReason. */
export const EXCLUSION_DESCRIPTIONS = {
  revoked: 'access is revoked',
  noAddress: 'no e-mail address of their own',
  duplicate: 'listed in this run under another id',
  undeliverable: 'the e-mail address is undeliverable',
  notInvited: 'not invited yet',
  unsubscribed: 'has switched off messages by e-mail',
};

/** Returns why `recipient` gets no e-mail of the given entry of EMAIL_KINDS, or null. */
export function findExclusionReason(config, recipient, { isRequested, isOptional }) {
  if (recipient.isRevoked) return 'revoked';
  if (!recipient.email) return 'noAddress';
  if (recipient.isDuplicate) return 'duplicate';
  if (isRequested) return null;
  if (recipient.isUndeliverable) return 'undeliverable';
  if (config.invitationMode === 'manual' && !recipient.isInPilot) return 'notInvited';
  return isOptional && !recipient.emailMessages ? 'unsubscribed' : null;
}

/**
 * Tells how a message sent now to `runId`, or else to `participantId`, would reach each recipient. Returns
 * `{ id, externalId, fullName, email, channel, reason }`. `channel` is `app` with a signed-in device, else
 * `email` or `none`; for `none`, `reason` is a key of EXCLUSION_DESCRIPTIONS.
 */
export async function listMessageChannels({ config, database }, { runId, participantId }) {
  const recipients = runId
    ? await listRunRecipients(database, runId)
    : [await findRecipient(database, participantId)].filter(Boolean);
  return recipients.map((recipient) => {
    const { id, externalId, fullName, email, hasDevice, isRevoked } = recipient;
    const identity = { id, externalId, fullName, email };
    if (hasDevice && !isRevoked) return { ...identity, channel: 'app', reason: null };
    const reason = findExclusionReason(config, recipient, EMAIL_KINDS.message);
    return { ...identity, channel: reason ? 'none' : 'email', reason };
  });
}
