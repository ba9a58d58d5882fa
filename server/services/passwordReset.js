import { ApiError } from '../errors.js';
import { enqueueEmails } from '../outbox/enqueue.js';
import { lockAccounts } from '../queries/accounts.js';
import { findAccountByEmail, replaceCredentials } from '../queries/participants.js';
import {
  deletePasswordToken,
  findPasswordTokenOwner,
  insertPasswordToken,
} from '../queries/passwordTokens.js';
import { createLinkRequestLimits } from './linkRequestLimits.js';
import { hashPassword, verifyPassword } from './passwordHashing.js';
import { hashToken } from './tokens.js';

const REQUEST_LIMITS = { name: 'reset', maxNetworkRequestCount: 1000 };
const USED_TOKEN_LIFETIME_SECONDS = 10 * 60;

export function clearResetRequestCount(database, email) {
  return createLinkRequestLimits(database, REQUEST_LIMITS).clearRequests(email);
}

export function createPasswordResetService({ database }) {
  const requestLimits = createLinkRequestLimits(database, REQUEST_LIMITS);

  /** Enqueues a reset e-mail, or throws `rate_limited`. Neither outcome reveals whether `email` has an account. */
  async function requestReset({ email, ipAddress }) {
    await requestLimits.recordRequest({ email, ipAddress });
    const account = await findAccountByEmail(database, email);
    if (account?.accessStatus === 'active') await enqueueEmails(database, 'passwordReset', [account]);
  }

  function findTokenOwner(token) {
    return findPasswordTokenOwner(database, hashToken(token));
  }

  /** Sets the password of the owner of `token` and returns their `{ email, locale }`. */
  async function resetPassword({ token, password, signal }) {
    const tokenHash = hashToken(token);
    const owner = await findPasswordTokenOwner(database, tokenHash);
    if (!owner) throw new ApiError('invalid_reset_token');
    const passwordHash = await hashPassword(password, signal);
    await database.runTransaction(async (transaction) => {
      await lockAccounts(transaction, [owner.id]);
      // Another request may have used the token, or an import changed the address, during the hashing.
      if (!(await findPasswordTokenOwner(transaction, tokenHash))) throw new ApiError('invalid_reset_token');
      await replaceCredentials(transaction, [owner.id], passwordHash);
      await insertPasswordToken(transaction, {
        recipient: owner,
        tokenHash,
        lifetimeSeconds: USED_TOKEN_LIFETIME_SECONDS,
        isUsed: true,
      });
    });
    return { email: owner.email, locale: owner.locale };
  }

  /** Returns the result of resetPassword if `token` has just set `password`, or else null. */
  async function findCompletedReset({ token, password, signal }) {
    const tokenHash = hashToken(token);
    const owner = await findPasswordTokenOwner(database, tokenHash, { isUsed: true });
    if (!owner) return null;
    // A mismatch deletes the token and a match reads it again, so that it cannot serve to guess the password.
    if (!(await verifyPassword(owner.passwordHash, password, signal))) {
      await deletePasswordToken(database, tokenHash, { isUsed: true });
    }
    return (await findPasswordTokenOwner(database, tokenHash, { isUsed: true }))
      ? { email: owner.email, locale: owner.locale }
      : null;
  }

  return { requestReset, findTokenOwner, resetPassword, findCompletedReset };
}
