import { ApiError } from '../errors.js';
import { findAccountByEmail, recordSignIn } from '../queries/participants.js';
import { startAuthSession } from './authSessions.js';
import { verifyPassword } from './passwordHashing.js';
import { createRateLimit, getNetworkKey } from './rateLimits.js';

const WINDOW_SECONDS = 15 * 60;
const ACCOUNT_FAILURE_LIMIT = { name: 'sign_in_account', maxCount: 10, windowSeconds: WINDOW_SECONDS };
const NETWORK_FAILURE_LIMIT = { name: 'sign_in_network', maxCount: 500, windowSeconds: WINDOW_SECONDS };

export function createSignInService({ database }) {
  const accountLimit = createRateLimit(database, ACCOUNT_FAILURE_LIMIT);
  const networkLimit = createRateLimit(database, NETWORK_FAILURE_LIMIT);

  async function verifyCredentials({ email, password, ipAddress }) {
    const account = await findAccountByEmail(database, email);
    const networkKey = getNetworkKey(ipAddress);
    // The network is in the key so that failures elsewhere cannot lock the account, and the password hash
    // so that choosing a new password ends a lockout.
    const accountKey = `${networkKey} ${email} ${account?.passwordHash}`;
    const assertBelowLimits = () =>
      Promise.all([accountLimit.assertBelowLimit(accountKey), networkLimit.assertBelowLimit(networkKey)]);

    await assertBelowLimits();
    const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
    // Concurrent guesses all pass the first check, so the limits are checked again before answering.
    await assertBelowLimits();
    if (isPasswordCorrect) return account;

    await Promise.all([accountLimit.recordEvent(accountKey), networkLimit.recordEvent(networkKey)]);
    throw new ApiError('invalid_credentials');
  }

  async function signIn(credentials) {
    const account = await verifyCredentials(credentials);
    if (account.accessStatus === 'revoked') throw new ApiError('access_revoked');

    return database.runTransaction(async (transaction) => {
      const participant = await recordSignIn(transaction, account.id, account.passwordHash);
      if (!participant) throw new ApiError('invalid_credentials');
      return { ...(await startAuthSession(transaction, account.id)), participant };
    });
  }

  return { signIn };
}
