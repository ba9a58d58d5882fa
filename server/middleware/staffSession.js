import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { parse as parseCookies } from 'cookie';
import { ApiError } from '../errors.js';
import { findStaffTokenOwner } from '../queries/staffMembers.js';
import { hashToken } from '../services/tokens.js';

export const SESSION_COOKIE_NAME = 'staff_session';
export const RETURN_COOKIE_NAME = 'staff_return_path';

const RETURN_COOKIE_LIFETIME_MS = 30 * 60_000;

export const readCookie = (request, name) => parseCookies(request.headers.cookie ?? '')[name];

export function buildCookieOptions({ publicUrl }, maxAge) {
  return { path: '/staff', httpOnly: true, sameSite: 'lax', secure: /^https:/i.test(publicUrl), maxAge };
}

function isSameOrigin({ headers: { origin, host, 'sec-fetch-site': fetchSite } }, { publicUrl }) {
  if (fetchSite && !['same-origin', 'none'].includes(fetchSite)) return false;
  if (!origin || (origin === 'null' && fetchSite)) return true;
  return [new URL(publicUrl).origin, `https://${host}`, `http://${host}`].includes(origin);
}

/** Creates middleware that refuses a POST from another origin. It is all that protects the sign-in forms. */
export function createOriginCheck(config) {
  return (request, response, next) => {
    // Under no-referrer, a form's Origin is null. This policy still keeps a link's token out of Referer.
    response.set('Referrer-Policy', 'strict-origin');
    next(
      request.method !== 'POST' || isSameOrigin(request, config)
        ? undefined
        : new ApiError('csrf_check_failed'),
    );
  };
}

/** Creates middleware that sets `response.locals.viewer` from the cookie, or else redirects to the sign-in form. */
export function createStaffAuthenticator({ config, database }) {
  return async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE_NAME);
    const owner = token && (await findStaffTokenOwner(database, 'cookie', hashToken(token)));
    if (!owner) {
      if (request.method === 'GET') {
        response.cookie(
          RETURN_COOKIE_NAME,
          request.originalUrl,
          buildCookieOptions(config, RETURN_COOKIE_LIFETIME_MS),
        );
      }
      return response.redirect(303, `/staff/sign-in${request.method === 'POST' ? '?expired=1' : ''}`);
    }
    response.locals.viewer = {
      config,
      email: owner.email,
      csrfToken: createHmac('sha256', token).update('csrf').digest('base64url'),
      // Tells a second submission of this page's form from the same entries made on a later page.
      pageId: randomUUID(),
    };
    next();
  };
}

export function checkCsrfToken({ body }, response, next) {
  const isValid =
    typeof body?.csrfToken === 'string' &&
    timingSafeEqual(hashToken(body.csrfToken), hashToken(response.locals.viewer.csrfToken));
  next(isValid ? undefined : new ApiError('csrf_check_failed'));
}
