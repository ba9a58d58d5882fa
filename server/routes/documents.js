import { z } from 'zod';
import { buildDocumentFileName } from '../../utils/domain/documents.js';
import { requireRecord } from '../errors.js';
import { findVisibleDocument, listDocumentsAsJson } from '../queries/documents.js';
import { createListSchema, idParamsSchema, idSchema, instantSchema, runFilterSchema } from './schemas.js';
import { sendJsonList } from './sendJsonList.js';
import { sendStoredFile } from './sendStoredFile.js';

const documentSchema = z.object({
  id: idSchema,
  runId: idSchema,
  participantId: idSchema.nullable(),
  kind: z.enum(['material', 'certificate']),
  name: z.string(),
  mimeType: z.string(),
  fileExtension: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string().describe('Changes when the content is replaced'),
  publishedAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  courseId: idSchema.nullable().describe('The course of a certificate'),
  renewal: z
    .enum(['renewed', 'booked'])
    .nullable()
    .describe('Whether a newer certificate or an upcoming booking exists'),
  nextRuns: z
    .array(
      z.looseObject({
        startsAt: instantSchema,
        endsAt: instantSchema,
        timeZone: z.string(),
        city: z.string(),
      }),
    )
    .nullable()
    .describe("The course's next dates, for a certificate that expires soon"),
});

export function createDocumentRoutes({ database, storage }) {
  return [
    {
      method: 'get',
      path: '/documents',
      summary: 'List the documents and certificates that the participant may open',
      access: 'participant',
      query: z.object({ runId: runFilterSchema }),
      responses: { 200: createListSchema(documentSchema) },
      async handle({ auth, query }, response) {
        sendJsonList(response, await listDocumentsAsJson(database, auth.participantId, query.runId));
      },
    },
    {
      method: 'get',
      path: '/documents/:id/file',
      summary: 'Download a document; supports Range',
      access: 'participant',
      params: idParamsSchema,
      responses: { 200: '*/*' },
      async handle({ auth, params }, response) {
        const document = requireRecord(await findVisibleDocument(database, auth.participantId, params.id));
        response.attachment(buildDocumentFileName(document)).setHeader('Content-Type', document.mimeType);
        await sendStoredFile(response, storage, document.storageKey);
      },
    },
  ];
}
