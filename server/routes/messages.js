import { z } from 'zod';
import { requireRecord } from '../errors.js';
import { getI18n } from '../i18n.js';
import { renderMessage } from '../notices/renderMessage.js';
import { findVisibleMessage, listMessagePage, markMessagesRead } from '../queries/messages.js';
import { createPageQuerySchema, createPageSchema, encodeCursor } from './paging.js';
import { idParamsSchema, idSchema, instantSchema, runFilterSchema } from './schemas.js';
import { sendVersionedJson } from './sendJsonList.js';

const messageSchema = z.object({
  id: idSchema,
  participantId: idSchema.nullable(),
  runId: idSchema.nullable(),
  catalogueCourseId: idSchema
    .nullable()
    .describe('The course to show to a recipient who is not enrolled in runId'),
  title: z.string(),
  body: z.string().describe('Plain text'),
  sessionIds: z.array(idSchema).describe('The course sessions whose change this notice announces'),
  sentAt: instantSchema,
  editedAt: instantSchema.nullable(),
  readAt: instantSchema.nullable(),
});

export function buildMessagePageBody(config, { items, lastSortKey, unreadCount, locale }) {
  const i18n = getI18n(config, locale);
  return {
    items: items.map((item) => renderMessage(item, i18n)),
    nextCursor: encodeCursor(lastSortKey),
    unreadCount,
  };
}

export function createMessageRoutes({ config, database }) {
  return [
    {
      method: 'get',
      path: '/messages',
      summary: 'List messages, newest first; unreadCount covers the whole inbox',
      access: 'participant',
      query: createPageQuerySchema([instantSchema, z.int()]).extend({ runId: runFilterSchema }),
      responses: { 200: createPageSchema(messageSchema).extend({ unreadCount: z.int() }) },
      async handle({ auth, query }, response) {
        const page = await listMessagePage(database, auth.participantId, query);
        sendVersionedJson(response, buildMessagePageBody(config, page));
      },
    },
    {
      method: 'get',
      path: '/messages/:id',
      summary: 'Get one message',
      access: 'participant',
      params: idParamsSchema,
      responses: { 200: messageSchema },
      async handle({ auth, params }, response) {
        const { locale, ...row } = requireRecord(
          await findVisibleMessage(database, auth.participantId, params.id),
        );
        response.json(renderMessage(row, getI18n(config, locale)));
      },
    },
    {
      method: 'put',
      path: '/messages/:id/read',
      summary: 'Mark a message read',
      access: 'participant',
      params: idParamsSchema,
      body: z.object({
        editedAt: instantSchema
          .nullish()
          .describe('That of the text that was read; a message with a later edit stays unread'),
      }),
      responses: { 204: null },
      async handle({ auth, params, body }, response) {
        requireRecord(
          await markMessagesRead(database, auth.participantId, { messageId: params.id, ...body }),
        );
        response.status(204).end();
      },
    },
    {
      method: 'put',
      path: '/messages/read',
      summary: 'Mark a message and every older one read',
      access: 'participant',
      body: z.object({ upToMessageId: idSchema }),
      responses: { 204: null },
      async handle({ auth, body }, response) {
        const selection = { messageId: body.upToMessageId, includesOlder: true };
        requireRecord(await markMessagesRead(database, auth.participantId, selection));
        response.status(204).end();
      },
    },
  ];
}
