import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../utils/domain/limits.js';
import { requireRecord } from '../errors.js';
import { listCoursePage } from '../queries/coursePages.js';
import { findVisibleCourse } from '../queries/courses.js';
import { getSharedRevision } from '../queries/dataRevisions.js';
import { listCourseFilters } from '../services/catalogue.js';
import { createRevisionCache } from '../services/revisionCache.js';
import { createTextSchema } from '../textSchema.js';
import { createPageQuerySchema, createPageSchema, encodeCursor } from './paging.js';
import { courseSchema, idParamsSchema, idSchema, instantSchema } from './schemas.js';
import { sendJsonList } from './sendJsonList.js';

const nameSchema = createTextSchema(300);
const rankSchema = z.int32().optional();

const courseDetailSchema = courseSchema.extend({
  descriptionHtml: z.string().nullable().describe('Sanitised HTML'),
  runs: z
    .array(
      z.object({
        id: idSchema,
        startsAt: instantSchema,
        endsAt: instantSchema,
        timeZone: z.string(),
        city: z.string(),
        venueName: z.string(),
        online: z.boolean(),
      }),
    )
    .describe('The next 50 bookable runs'),
});

// Many participants ask for the same first pages, and broad searches are the costly ones.
const MAX_CACHED_PAGE_COUNT = 50;

export function createCourseRoutes({ database }) {
  const readRevisionCache = createRevisionCache(MAX_CACHED_PAGE_COUNT);
  const readCachedResult = async (key, computeResult) =>
    readRevisionCache(key, await getSharedRevision(database), computeResult);
  return [
    {
      method: 'get',
      path: '/courses',
      summary:
        'List bookable courses, soonest first. Every word of query must occur in the title, description, ' +
        'category or city, and matches in the title come first',
      access: 'participant',
      query: createPageQuerySchema([instantSchema.nullable(), nameSchema, idSchema, rankSchema]).extend({
        query: createTextSchema(MAX_SEARCH_LENGTH).optional(),
        category: nameSchema.optional(),
        city: nameSchema.optional(),
      }),
      responses: { 200: createPageSchema(courseSchema) },
      async handle({ query }, response) {
        const { items, lastSortKey } = await readCachedResult(JSON.stringify(query), () =>
          listCoursePage(database, query),
        );
        sendJsonList(response, items, { nextCursor: encodeCursor(lastSortKey) });
      },
    },
    {
      method: 'get',
      path: '/courses/filters',
      summary: 'List the categories and cities of bookable courses',
      access: 'participant',
      responses: { 200: z.object({ categories: z.array(z.string()), cities: z.array(z.string()) }) },
      async handle(input, response) {
        response.json(await readCachedResult('filters', () => listCourseFilters(database)));
      },
    },
    {
      method: 'get',
      path: '/courses/:id',
      summary: 'Get a course that is bookable or on the wishlist',
      access: 'participant',
      params: idParamsSchema,
      responses: { 200: courseDetailSchema },
      async handle({ auth, params }, response) {
        response.json(requireRecord(await findVisibleCourse(database, auth.participantId, params.id)));
      },
    },
  ];
}
