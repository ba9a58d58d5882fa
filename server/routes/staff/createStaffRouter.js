import { hash } from 'node:crypto';
import express from 'express';
import { ApiError } from '../../errors.js';
import { createErrorHandler } from '../../middleware/handleErrors.js';
import { createStaffUploadParser } from '../../middleware/parseStaffUpload.js';
import {
  checkCsrfToken,
  createOriginCheck,
  createStaffAuthenticator,
} from '../../middleware/staffSession.js';
import { validateRequest } from '../../middleware/validateRequest.js';
import { findStaffAction } from '../../queries/staffActions.js';
import { runRecordedAction } from '../../services/staffActions.js';
import { renderStaffErrorPage } from '../../templates/staff/errorPage.js';
import { createDocumentRoutes } from './documents.js';
import { createImportRoutes } from './imports.js';
import { createMessageRoutes } from './messages.js';
import { createOverviewRoutes } from './overview.js';
import { createParticipantRoutes } from './participants.js';
import { createReportRoutes } from './reports.js';
import { createRunRoutes } from './runs.js';
import { createSignInRoutes } from './signIn.js';
import { createUploadRoutes } from './uploads.js';

const ROUTE_FACTORIES = [
  createSignInRoutes,
  createOverviewRoutes,
  createRunRoutes,
  createParticipantRoutes,
  createMessageRoutes,
  createDocumentRoutes,
  createImportRoutes,
  createUploadRoutes,
  createReportRoutes,
];

/**
 * Returns the definition of every staff route. `method`, `path`, `params`, `query` and `body` are as in listRoutes.js.
 *
 * - `isPublic`: needs no cookie and no CSRF token. `hasFiles`: the body is an upload.
 * - `handle({ viewer, params, query, body, request, submitAction }, response)`.
 * - `submitAction({ returnPath, ...action }, operation)` is runRecordedAction, followed by a redirect to a page that
 *   confirms the action.
 */
export function listStaffRoutes(dependencies) {
  return ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(dependencies));
}

function createHandler(dependencies, route) {
  return async (request, response) => {
    const { viewer } = response.locals;
    const { done: confirmedActionId } = request.query;
    if (viewer && /^[\da-f]{64}$/.test(confirmedActionId)) {
      viewer.confirmation = (await findStaffAction(dependencies.database, confirmedActionId))?.summary;
    }

    async function submitAction({ returnPath, ...action }, operation) {
      const id = hash('sha256', JSON.stringify([request.path, request.body]));
      await runRecordedAction(dependencies, { ...action, id, staffEmail: viewer.email }, operation);
      response.redirect(303, `${returnPath}?done=${id}`);
    }
    await route.handle({ request, viewer, submitAction, ...validateRequest(route, request) }, response);
  };
}

/** Creates the router of /staff. It accepts only its own cookie, which no other route reads. */
export function createStaffRouter(dependencies) {
  const { config } = dependencies;
  const authenticateStaff = createStaffAuthenticator(dependencies);
  const parseUpload = createStaffUploadParser(config);
  const parseForm = express.urlencoded({ limit: '512kb' });

  const router = express.Router().use('/staff', createOriginCheck(config));
  for (const route of listStaffRoutes(dependencies)) {
    const { method, path, isPublic, hasFiles } = route;
    const middleware = [
      !isPublic && authenticateStaff,
      method === 'post' && (hasFiles ? parseUpload : parseForm),
      method === 'post' && !isPublic && checkCsrfToken,
    ];
    router[method](path, middleware.filter(Boolean), createHandler(dependencies, route));
  }
  return router.use(
    '/staff',
    authenticateStaff,
    (request, response, next) => next(new ApiError('not_found')),
    createErrorHandler(dependencies, (response, error) =>
      response.type('html').send(renderStaffErrorPage(config, response.locals.viewer, error)),
    ),
  );
}
