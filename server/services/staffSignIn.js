import { enqueueEmails } from '../outbox/enqueue.js';
import { deleteStaffToken, insertStaffToken, isStaffMember } from '../queries/staffMembers.js';
import { createLinkRequestLimits } from './linkRequestLimits.js';
import { generateToken, hashToken } from './tokens.js';

export const COOKIE_LIFETIME_SECONDS = 12 * 3600;

export const createStaffLinkLimits = (database) =>
  createLinkRequestLimits(database, { name: 'staff_link', maxNetworkRequestCount: 60 });

/** Enqueues a sign-in link, or throws `rate_limited`. Neither outcome reveals whether `email` is a staff member. */
export async function requestStaffLink(database, { email, ipAddress }) {
  await createStaffLinkLimits(database).recordRequest({ email, ipAddress });
  if (await isStaffMember(database, email)) await enqueueEmails(database, 'staffSignIn', [{ email }]);
}

/** Uses up `linkToken` and returns the token for the cookie, or null when the link is invalid, used or expired. */
export function redeemStaffLink(database, linkToken) {
  return database.runTransaction(async (transaction) => {
    const owner = await deleteStaffToken(transaction, 'link', hashToken(linkToken));
    if (!owner) return null;
    const cookieToken = generateToken();
    await insertStaffToken(transaction, {
      email: owner.email,
      kind: 'cookie',
      tokenHash: hashToken(cookieToken),
      lifetimeSeconds: COOKIE_LIFETIME_SECONDS,
    });
    await createStaffLinkLimits(transaction).clearRequests(owner.email);
    return cookieToken;
  });
}
