import { INVITATION_KINDS } from '../outbox/emailKinds.js';
import { releaseUnsentInvitations } from '../queries/invitations.js';
import { deleteOldEmails } from '../queries/outbox.js';
import { deleteObsoleteUndeliverableAddresses } from '../queries/outboxStatus.js';
import { deleteExpiredPasswordTokens } from '../queries/passwordTokens.js';
import { deleteExpiredRateLimits } from '../queries/rateLimits.js';
import { deleteExpiredUnsubscribeTokens } from '../queries/unsubscribeTokens.js';

export function createAccountJobs({ database }) {
  async function pruneOutbox() {
    await releaseUnsentInvitations(database, INVITATION_KINDS);
    await deleteOldEmails(database);
    await deleteObsoleteUndeliverableAddresses(database);
    await deleteExpiredUnsubscribeTokens(database);
  }

  return {
    periodicTasks: {
      deleteExpiredPasswordTokens: () => deleteExpiredPasswordTokens(database),
      deleteExpiredRateLimits: () => deleteExpiredRateLimits(database),
      pruneOutbox,
    },
  };
}
