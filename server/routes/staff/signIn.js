import { z } from 'zod';
import { isValidEmail } from '../../../utils/domain/credentials.js';
import {
  buildCookieOptions,
  readCookie,
  RETURN_COOKIE_NAME,
  SESSION_COOKIE_NAME,
} from '../../middleware/staffSession.js';
import { deleteStaffToken, findStaffTokenOwner } from '../../queries/staffMembers.js';
import { COOKIE_LIFETIME_SECONDS, redeemStaffLink, requestStaffLink } from '../../services/staffSignIn.js';
import { hashToken } from '../../services/tokens.js';
import {
  renderLinkPage,
  renderLinkRequestedPage,
  renderSignInPage,
} from '../../templates/staff/signInPages.js';
import { emailSchema, tokenSchema } from '../schemas.js';

const linkSchema = z.object({ token: tokenSchema.catch('') });

export function createSignInRoutes({ config, database }) {
  const readCookieHash = (request) => hashToken(readCookie(request, SESSION_COOKIE_NAME) ?? '');

  // Someone who opens or submits their link a second time is already signed in.
  async function rejectLink(request, response) {
    if (await findStaffTokenOwner(database, 'cookie', readCookieHash(request))) {
      response.redirect(303, '/staff');
    } else response.status(400).send(renderSignInPage(config, { reason: 'expiredLink' }));
  }

  return [
    {
      method: 'get',
      path: '/staff/sign-in',
      isPublic: true,
      handle: ({ request }, response) =>
        response.send(
          renderSignInPage(config, { reason: request.query.expired ? 'expiredCookie' : 'signedOut' }),
        ),
    },
    {
      method: 'post',
      path: '/staff/sign-in',
      isPublic: true,
      body: z.object({ email: emailSchema.catch('') }),
      async handle({ body: { email }, request }, response) {
        if (!isValidEmail(email)) {
          return response
            .status(400)
            .send(renderSignInPage(config, { reason: 'signedOut', rejectedEmail: email }));
        }
        await requestStaffLink(database, { email, ipAddress: request.ip });
        response.send(renderLinkRequestedPage(config));
      },
    },
    {
      // Mail scanners open links, so only the button on this page uses up the token.
      method: 'get',
      path: '/staff/link',
      isPublic: true,
      query: linkSchema,
      async handle({ query: { token }, request }, response) {
        const owner = await findStaffTokenOwner(database, 'link', hashToken(token));
        if (!owner) return rejectLink(request, response);
        response.send(renderLinkPage(config, { token, email: owner.email }));
      },
    },
    {
      method: 'post',
      path: '/staff/link',
      isPublic: true,
      body: linkSchema,
      async handle({ body: { token }, request }, response) {
        const cookieToken = await redeemStaffLink(database, token);
        if (!cookieToken) return rejectLink(request, response);
        const returnPath = readCookie(request, RETURN_COOKIE_NAME);
        response.cookie(
          SESSION_COOKIE_NAME,
          cookieToken,
          buildCookieOptions(config, COOKIE_LIFETIME_SECONDS * 1000),
        );
        if (returnPath) response.clearCookie(RETURN_COOKIE_NAME, buildCookieOptions(config));
        response.redirect(303, returnPath?.startsWith('/staff/') ? returnPath : '/staff');
      },
    },
    {
      method: 'post',
      path: '/staff/sign-out',
      async handle({ request }, response) {
        await deleteStaffToken(database, 'cookie', readCookieHash(request));
        response.clearCookie(SESSION_COOKIE_NAME, buildCookieOptions(config)).redirect(303, '/staff/sign-in');
      },
    },
  ];
}
