import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { ApiError, OperatorError } from './errors.js';
import { createAuthenticators } from './middleware/authenticate.js';
import { createErrorHandler } from './middleware/handleErrors.js';
import { createRequestLogger } from './middleware/logRequests.js';
import { parseJsonBody } from './middleware/parseJsonBody.js';
import { validateRequest } from './middleware/validateRequest.js';
import { listRoutes } from './routes/listRoutes.js';
import { createStaffRouter } from './routes/staff/createStaffRouter.js';
import { PAGE_SCRIPT_SOURCE } from './templates/pageLayout.js';
import { STAFF_SCRIPT_SOURCE } from './templates/staff/layout.js';

// Responses hold personal data, which a phone's HTTP cache would keep after sign-out.
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute(request, response, next) {
  // A browser arrives here when an e-mail client has truncated a link.
  response.locals.isPage = request.accepts(['json', 'html']) === 'html';
  next(new ApiError('not_found'));
}

/** Takes the dependencies of the provider's workload and of the participants', whose database checks all tokens. */
export function createApp(dependencies, participantDependencies) {
  const { config, database } = participantDependencies;
  const app = express();
  app.set('etag', false);
  try {
    app.set('trust proxy', config.trustProxy);
  } catch (error) {
    throw new OperatorError(`TRUST_PROXY must list addresses or give a hop count (${error.message})`);
  }

  app.use(createRequestLogger(dependencies));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { scriptSrc: [PAGE_SCRIPT_SOURCE, STAFF_SCRIPT_SOURCE], upgradeInsecureRequests: null },
      },
    }),
  );
  if (config.corsOrigins.length > 0) {
    app.use(cors({ origin: config.corsOrigins, maxAge: 7200, exposedHeaders: ['ETag'] }));
  }
  app.use(disableCaching);

  const authenticators = createAuthenticators(database);
  for (const route of listRoutes(dependencies, participantDependencies)) {
    app[route.method](
      route.path,
      authenticators[route.access],
      route.middleware ?? (route.body ? [parseJsonBody] : []),
      (request, response) =>
        route.handle({ request, auth: request.auth, ...validateRequest(route, request) }, response),
    );
  }

  app.use(createStaffRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies));
  return app;
}
