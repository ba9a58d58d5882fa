import { ApiError } from '../errors.js';
import { enqueueJobs } from '../queries/jobs.js';
import { findAccountByEmail, replaceCredentials } from '../queries/participants.js';
import { deletePasswordToken, findPasswordTokenOwner } from '../queries/passwordTokens.js';
import { hashPassword } from './passwordHashing.js';
import { createRateLimit, getNetworkKey } from './rateLimits.js';
import { hashToken } from './tokens.js';

const ADDRESS_REQUEST_LIMIT = { name: 'reset_address', maxCount: 5, windowSeconds: 3600 };
const NETWORK_REQUEST_LIMIT = { name: 'reset_network', maxCount: 500, windowSeconds: 3600 };

export function clearResetRequestCount(database, email) {
  return createRateLimit(database, ADDRESS_REQUEST_LIMIT).clearEvents(email);
}

export function createPasswordResetService({ database }) {
  const addressLimit = createRateLimit(database, ADDRESS_REQUEST_LIMIT);
  const networkLimit = createRateLimit(database, NETWORK_REQUEST_LIMIT);

  /** Enqueues a reset e-mail. The outcome does not reveal whether `email` has an account. */
  async function requestReset({ email, ipAddress }) {
    const networkKey = getNetworkKey(ipAddress);
    await networkLimit.assertBelowLimit(networkKey);
    const [account, isWithinLimit] = await Promise.all([
      findAccountByEmail(database, email),
      addressLimit.recordEvent(email),
      networkLimit.recordEvent(networkKey),
    ]);
    if (account && isWithinLimit) {
      await enqueueJobs(database, 'sendPasswordReset', [{ participantId: account.id }], { priority: -10 });
    }
  }

  function findTokenOwner(token) {
    return findPasswordTokenOwner(database, hashToken(token));
  }

  async function resetPassword({ token, password }) {
    const owner = await findTokenOwner(token);
    if (!owner) throw new ApiError('invalid_reset_token');
    const passwordHash = await hashPassword(password);
    await database.runTransaction(async (transaction) => {
      const isFirstUse = await deletePasswordToken(transaction, hashToken(token));
      if (!isFirstUse) throw new ApiError('invalid_reset_token');
      await replaceCredentials(transaction, [owner.id], passwordHash);
    });
  }

  return { requestReset, findTokenOwner, resetPassword };
}
