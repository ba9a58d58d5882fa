import { z } from 'zod';
import { listRatingGroups, listRatingLabels } from '../../queries/evaluationTrends.js';
import { listSearchWords } from '../../searchText.js';
import { renderEvaluationsPage } from '../../templates/staff/evaluationsPage.js';
import { createTextSchema } from '../../textSchema.js';
import { defineExportRoute } from '../admin/reports.js';
import { listQuerySchema } from './schemas.js';

export function createReportRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/staff/evaluations',
      query: listQuerySchema.pick({ query: true }).extend({
        question: createTextSchema(2000).optional(),
        months: z.coerce.number().int().min(1).max(120).optional().catch(undefined),
      }),
      async handle({ viewer, query: filters }, response) {
        const groups = await listRatingGroups(database, {
          searchWords: listSearchWords(filters.query),
          questionLabel: filters.question,
          monthCount: filters.months,
        });
        response.send(
          renderEvaluationsPage(viewer, {
            groups,
            filters,
            questionLabels: await listRatingLabels(database),
          }),
        );
      },
    },
    defineExportRoute(database, { path: '/staff/exports/:name' }),
  ];
}
