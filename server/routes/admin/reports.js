import { z } from 'zod';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { createDisconnectSignal } from '../../middleware/disconnectSignal.js';
import { EXPORT_NAMES } from '../../queries/exports.js';
import { buildRunReport, writeExport } from '../../services/reports.js';
import { instantSchema } from '../schemas.js';

// A reader that accepts no data for this long is disconnected.
const EXPORT_IDLE_TIMEOUT_MS = 30_000;

const questionResultSchema = z.object({
  id: z.string(),
  type: z.string(),
  label: z.string(),
  lowLabel: z.string().nullable(),
  highLabel: z.string().nullable(),
  isRemoved: z.boolean(),
  counts: z.array(z.object({ answer: z.union([z.int(), z.string()]), count: z.int() })).optional(),
  average: z.number().optional(),
  answers: z.array(z.string()).optional(),
});

const runReportSchema = z.object({
  runId: z.string(),
  course: z.string(),
  runDate: z.iso.date(),
  instructor: z.string().nullable(),
  evaluations: z.array(
    z.object({
      id: z.string(),
      title: z.string().nullable(),
      responseCount: z.int(),
      eligibleCount: z.int(),
      responseRate: z.number(),
      questions: z.array(questionResultSchema),
    }),
  ),
  messages: z.array(
    z.object({
      id: z.string().nullable(),
      title: z.string(),
      sentAt: instantSchema,
      recipientCount: z.int(),
      readCount: z.int(),
    }),
  ),
});

/** Completes a `route` whose path has the `:name` of the export that it sends. */
export function defineExportRoute(database, route) {
  return {
    ...route,
    method: 'get',
    params: z.object({ name: z.enum(EXPORT_NAMES) }),
    query: z.object({ runId: IDENTIFIER.schema.optional() }),
    async handle({ params, query }, response) {
      const selection = {
        exportName: params.name,
        runId: query.runId,
        signal: createDisconnectSignal(response),
      };
      await writeExport(database, selection, () =>
        response.setTimeout(EXPORT_IDLE_TIMEOUT_MS).attachment(`${params.name}.csv`),
      );
    },
  };
}

export function createAdminReportRoutes({ database }) {
  return [
    defineExportRoute(database, {
      path: '/admin/exports/:name',
      summary: 'Download an export as CSV',
      access: 'apiKey',
      responses: { 200: 'text/csv' },
    }),
    {
      method: 'get',
      path: '/admin/runs/:id/report',
      summary: "Get a run's evaluation results and message read counts",
      access: 'apiKey',
      params: z.object({ id: IDENTIFIER.schema }),
      responses: { 200: runReportSchema },
      async handle({ params }, response) {
        response.json(await buildRunReport(database, params.id));
      },
    },
  ];
}
