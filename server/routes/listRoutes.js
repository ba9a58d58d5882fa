import { createAdminImportRoutes } from './admin/imports.js';
import { createAdminInvitationRoutes } from './admin/invitations.js';
import { createAdminMonitoringRoutes } from './admin/monitoring.js';
import { createAdminParticipantRoutes } from './admin/participants.js';
import { createAdminReportRoutes } from './admin/reports.js';
import { createAuthRoutes } from './auth.js';
import { createCourseRoutes } from './courses.js';
import { createDocumentRoutes } from './documents.js';
import { createEnrolmentRoutes } from './enrolments.js';
import { createEvaluationRoutes } from './evaluations.js';
import { createMessageRoutes } from './messages.js';
import { createNotificationPrefsRoutes } from './notificationPrefs.js';
import { createOpenApiRoute } from './openApi.js';
import { createHomeRoutes } from './pageRoutes.js';
import { createPasswordResetRoutes } from './passwordReset.js';
import { createPrivacyRoutes } from './privacy.js';
import { createProfileRoutes } from './profile.js';
import { createStatusRoutes } from './status.js';
import { createUnsubscribeRoutes } from './unsubscribe.js';
import { createWishlistRoutes } from './wishlist.js';

const PARTICIPANT_ROUTE_FACTORIES = [
  createEnrolmentRoutes,
  createProfileRoutes,
  createDocumentRoutes,
  createEvaluationRoutes,
  createMessageRoutes,
  createNotificationPrefsRoutes,
  createCourseRoutes,
  createWishlistRoutes,
  createAuthRoutes,
  createPasswordResetRoutes,
  createStatusRoutes,
  createHomeRoutes,
  createPrivacyRoutes,
  createUnsubscribeRoutes,
];

const PROVIDER_ROUTE_FACTORIES = [
  createAdminImportRoutes,
  createAdminInvitationRoutes,
  createAdminParticipantRoutes,
  createAdminReportRoutes,
  createAdminMonitoringRoutes,
];

/**
 * Returns the definition of every route, each on the dependencies of its workload (see workloads.js):
 *
 * - `method`, `path`, `summary`.
 * - `access`: a level of createAuthenticators in middleware/authenticate.js.
 * - `params`, `query`, `body`: zod schemas, each optional.
 * - `documentedBody`: the full schema, where `handle` applies its parts itself to report errors by row.
 * - `middleware`, `bodyType`: replace the JSON body parser and name the media type that they read.
 * - `responses`: per success status, a zod schema, a media type, or null for no body.
 * - `handle({ auth, params, query, body, request }, response)`.
 */
export function listRoutes(dependencies, participantDependencies = dependencies) {
  const routes = [
    ...PARTICIPANT_ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(participantDependencies)),
    ...PROVIDER_ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(dependencies)),
  ];
  return [...routes, createOpenApiRoute(routes, dependencies.config)];
}
