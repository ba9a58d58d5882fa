import { z } from 'zod';
import { FAILURE_OUTCOMES } from '../../queries/importHistory.js';
import { getOperatorStatus } from '../../services/providerStatus.js';
import { instantSchema } from '../schemas.js';

const importAttemptSchema = z.object({
  id: z.uuid(),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  origin: z.string(),
  isSnapshot: z.boolean(),
  isDryRun: z.boolean(),
  outcome: z.enum(['running', 'applied', 'skipped_rows', ...FAILURE_OUTCOMES]),
  counts: z.record(z.string(), z.record(z.string(), z.int())),
  skippedRowCount: z.int(),
  errorCount: z.int(),
  errors: z.array(z.looseObject({ message: z.string() })),
});

const createSampleSchema = (recordShape) =>
  z.object({ count: z.int(), records: z.array(z.object(recordShape)).describe('The first 20') });

const statusSchema = z.object({
  isHealthy: z.boolean(),
  problems: z.array(z.enum(['last_import_failed', 'email_stuck'])),
  imports: z.array(importAttemptSchema),
  lastImport: importAttemptSchema.nullable(),
  lastSnapshot: importAttemptSchema.nullable(),
  email: z.object({
    backlogCount: z.int(),
    stuckCount: z.int(),
    expiredCount: z.int(),
    oldestAgeSeconds: z.int(),
    lastError: z.string().nullable(),
  }),
  undeliverableAddresses: z.array(
    z.object({
      participantId: z.string().nullable(),
      email: z.string(),
      reason: z.string(),
      rejectedAt: instantSchema,
    }),
  ),
  participantsWithoutAddress: createSampleSchema({
    id: z.string(),
    fullName: z.string(),
    sharedEmail: z.string().nullable(),
  }),
  unreachedRecords: z.array(
    createSampleSchema({ id: z.string(), reason: z.string() }).extend({ type: z.string() }),
  ),
  duplicateParticipants: z.array(
    z.object({ id: z.string(), otherId: z.string(), fullName: z.string(), runIds: z.array(z.string()) }),
  ),
  missingFiles: createSampleSchema({ type: z.enum(['document', 'photo']), id: z.string() }),
});

export function createAdminMonitoringRoutes({ database, metrics, storage }) {
  return [
    {
      method: 'get',
      path: '/admin/status',
      summary: 'Get recent imports, the e-mail backlog, undeliverable addresses and what reaches nobody',
      access: 'apiKey',
      responses: { 200: statusSchema },
      async handle(input, response) {
        response.json(await getOperatorStatus({ database, storage }));
      },
    },
    {
      method: 'get',
      path: '/admin/metrics',
      summary: 'Get the Prometheus metrics of the process that answers',
      access: 'apiKey',
      responses: { 200: 'text/plain' },
      async handle(input, response) {
        response.type(metrics.contentType).send(await metrics.renderText());
      },
    },
  ];
}
