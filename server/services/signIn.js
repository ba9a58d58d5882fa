import { ApiError } from '../errors.js';
import { findParticipant } from '../queries/participants.js';
import { findSignInAccount, recordSignIn } from '../queries/signIns.js';
import { startAuthSession } from './authSessions.js';
import { verifyPassword } from './passwordHashing.js';
import { createSignInLimits, WINDOW_SECONDS } from './signInLimits.js';

export function createSignInService({ database }) {
  const getAttemptLimits = createSignInLimits(database);

  async function verifyCredentials({ email, password, ipAddress }, signal) {
    const account = await findSignInAccount(database, email, WINDOW_SECONDS);
    const limits = getAttemptLimits({ email, ipAddress, passwordHash: account?.passwordHash });
    // Someone who has just chosen a password gets in, whatever else comes from their network.
    const assertBelowLimits = () =>
      Promise.all([
        limits.assertAccountBelowLimit(),
        account?.hasNewPassword || limits.assertNetworkBelowLimits(),
      ]);

    await assertBelowLimits();
    const isPasswordCorrect = await verifyPassword(account?.passwordHash, password, signal);
    // Concurrent guesses all pass the first check, so the limits are checked again before answering.
    const [failureCount] = await assertBelowLimits();
    if (!isPasswordCorrect) {
      await limits.recordFailure();
      // The exemption must not reveal to a blocked network that the account exists.
      if (account?.hasNewPassword) await limits.assertNetworkBelowLimits();
      throw new ApiError('invalid_credentials');
    }
    await limits.clearFailures(failureCount);
    return account;
  }

  /** Starts an authSession, unless `signal` has aborted by then. */
  async function signIn(credentials, signal) {
    const account = await verifyCredentials(credentials, signal);
    if (account.accessStatus === 'revoked') throw new ApiError('access_revoked');

    return database.runTransaction(async (transaction) => {
      const isPasswordCurrent = await recordSignIn(transaction, account.id, account.passwordHash);
      if (!isPasswordCurrent) throw new ApiError('invalid_credentials');
      const participant = await findParticipant(transaction, account.id);
      signal.throwIfAborted();
      return { ...(await startAuthSession(transaction, account.id)), participant };
    });
  }

  return { signIn };
}
