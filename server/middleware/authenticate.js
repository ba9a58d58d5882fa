import { authenticateApiKey } from '../services/apiKeys.js';
import { authenticateAccessToken } from '../services/authSessions.js';

/** The credential check of each `access` level that a route can declare. */
const AUTHENTICATORS = {
  public: () => undefined,
  participant: authenticateAccessToken,
  apiKey: authenticateApiKey,
};

/** Creates middleware that checks the bearer token for `access` and stores its owner in `request.auth`. */
export function createAuthenticator(database, access) {
  const authenticateToken = AUTHENTICATORS[access];
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.auth = await authenticateToken(database, token);
    next();
  };
}
