import { authenticateApiKey } from '../services/apiKeys.js';
import { createAccessTokenAuthenticator } from '../services/authSessions.js';

function createMiddleware(authenticateToken) {
  return async (request, response, next) => {
    request.auth = await authenticateToken(request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
    next();
  };
}

/** Returns, per `access` level of a route, middleware that checks the bearer token and sets `request.auth`. */
export function createAuthenticators(database) {
  return {
    public: [],
    participant: createMiddleware(createAccessTokenAuthenticator(database)),
    apiKey: createMiddleware((key) => authenticateApiKey(database, key)),
  };
}
