import { z } from 'zod';
import { requireRecord } from '../errors.js';
import { findVisibleCourse } from '../queries/courses.js';
import {
  deleteWishlistItem,
  insertWishlistItem,
  listWishlistAsJson,
  restoreWishlistItem,
} from '../queries/wishlist.js';
import { courseSchema, createListSchema, idSchema, instantSchema } from './schemas.js';
import { sendJsonList } from './sendJsonList.js';

const courseParamsSchema = z.object({ courseId: idSchema });

export function createWishlistRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/wishlist',
      summary: 'List the saved courses, latest first',
      access: 'participant',
      responses: {
        200: createListSchema(courseParamsSchema.extend({ addedAt: instantSchema, course: courseSchema })),
      },
      async handle({ auth }, response) {
        sendJsonList(response, await listWishlistAsJson(database, auth.participantId));
      },
    },
    {
      method: 'put',
      path: '/wishlist/:courseId',
      summary: 'Save a course. With restore, the latest removal is undone and addedAt kept',
      access: 'participant',
      params: courseParamsSchema,
      query: z.object({ restore: z.stringbool().optional() }),
      responses: { 204: null },
      async handle({ auth, params, query }, response) {
        if (query.restore) await restoreWishlistItem(database, auth.participantId, params.courseId);
        requireRecord(await findVisibleCourse(database, auth.participantId, params.courseId));
        await insertWishlistItem(database, auth.participantId, params.courseId);
        response.status(204).end();
      },
    },
    {
      method: 'delete',
      path: '/wishlist/:courseId',
      summary: 'Remove a course, whether or not it was saved',
      access: 'participant',
      params: courseParamsSchema,
      responses: { 204: null },
      async handle({ auth, params }, response) {
        await deleteWishlistItem(database, auth.participantId, params.courseId);
        response.status(204).end();
      },
    },
  ];
}
