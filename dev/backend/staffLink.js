import { EMAIL_KINDS } from '../../server/outbox/emailKinds.js';
import { generateToken, hashToken } from '../../server/services/tokens.js';
import { buildStaffLinkUrl } from '../../server/templates/staff/signInEmail.js';

/** Returns the sign-in link that the staff member `email` would otherwise get by e-mail. */
export async function createStaffLink({ config, database }, email) {
  const token = generateToken();
  await EMAIL_KINDS.staffSignIn.tokenStore.insertToken(database, {
    recipient: { email },
    tokenHash: hashToken(token),
  });
  return buildStaffLinkUrl(config, token);
}
