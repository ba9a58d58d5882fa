import { deleteExpiredPasswordTokens, insertPasswordToken } from '../queries/passwordTokens.js';
import { deleteExpiredRateLimits } from '../queries/rateLimits.js';
import { generateToken, hashToken } from '../services/tokens.js';
import { renderInvitationEmail, renderPasswordResetEmail } from '../templates/accountEmails.js';

const INVITATION_LIFETIME_SECONDS = 14 * 24 * 3600;
const RESET_LIFETIME_SECONDS = 3600;

export function createAccountJobs({ config, database, mailer }) {
  // The token is generated when the job runs, so the queue never holds one.
  async function sendPasswordLink(participantId, lifetimeSeconds, renderContent) {
    const token = generateToken();
    const tokenHash = hashToken(token);
    const recipient = await insertPasswordToken(database, { participantId, tokenHash, lifetimeSeconds });
    if (!recipient) return;
    const passwordUrl = `${config.publicUrl}/auth/reset?token=${token}`;
    await mailer.sendEmail(recipient, renderContent(config, { recipient, passwordUrl }));
  }

  return {
    queuedTasks: {
      sendInvitation: ({ participantId }) =>
        sendPasswordLink(participantId, INVITATION_LIFETIME_SECONDS, renderInvitationEmail),
      sendPasswordReset: ({ participantId }) =>
        sendPasswordLink(participantId, RESET_LIFETIME_SECONDS, renderPasswordResetEmail),
    },
    periodicTasks: {
      deleteExpiredPasswordTokens: () => deleteExpiredPasswordTokens(database),
      deleteExpiredRateLimits: () => deleteExpiredRateLimits(database),
    },
  };
}
