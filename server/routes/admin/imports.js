import { z } from 'zod';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { importRecords } from '../../import/importRecords.js';
import { documents, MAX_DOCUMENT_MEGABYTES } from '../../import/recordTypes/documents.js';
import { RECORD_TYPES } from '../../import/recordTypes/recordTypes.js';
import { createJsonSources } from '../../import/sources/jsonSources.js';
import { createJsonBodyParser } from '../../middleware/parseJsonBody.js';
import { createUploadParser } from '../../middleware/parseUpload.js';
import { createTemporaryFileEngine } from '../../middleware/temporaryFileEngine.js';
import { fileFieldSchema } from '../schemas.js';

const createPerTypeShape = (createSchema) =>
  Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType.name, createSchema(recordType).optional()]),
  );

function createRowSchema({ columns }) {
  const entries = columns.map(({ name, type: { schema }, isOptional, allowsEmpty }) => [
    name,
    isOptional ? schema.nullish() : allowsEmpty ? schema.nullable() : schema,
  ]);
  return z.object(Object.fromEntries(entries));
}

// "?dryRun" without a value means true.
const queryFlagSchema = z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] });

// Strict, because a misspelt dryRun must not import for real.
const optionsSchema = z
  .strictObject({
    dryRun: queryFlagSchema,
    notify: queryFlagSchema,
    snapshot: queryFlagSchema,
    force: queryFlagSchema,
    skipInvalid: queryFlagSchema,
    dateOrder: z.enum(['dmy', 'mdy']),
  })
  .partial();

const countsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  deletedCount: z.int().optional(),
});

const reportSchema = z.object({
  ...createPerTypeShape(() => countsSchema),
  invitationCount: z.int(),
  changeNoticeCount: z.int(),
  certificateNoticeCount: z.int(),
  deliveredMessageCount: z.int(),
  hiddenCertificateCount: z.int().optional(),
  outOfRangeSessionCount: z.int().optional(),
  retainedRecordCount: z.int(),
  erasedRowCount: z.int(),
  skippedRowCount: z.int(),
  errors: z.array(z.looseObject({ file: z.string(), row: z.int(), message: z.string() })),
  ignoredColumns: z.array(z.object({ file: z.string(), columns: z.array(z.string()) })),
  outgoing: z.array(z.object({ email: z.string(), title: z.string() })).optional(),
});

export function createAdminImportRoutes(dependencies) {
  const parseDocumentUpload = createUploadParser({
    fieldName: 'file',
    maxBytes: MAX_DOCUMENT_MEGABYTES * 2 ** 20,
    storageEngine: createTemporaryFileEngine(dependencies.config.storageDirectory),
  });

  return [
    {
      method: 'post',
      path: '/admin/import',
      summary: 'Add and update records in one transaction',
      access: 'apiKey',
      middleware: [createJsonBodyParser('20 MB')],
      query: optionsSchema,
      body: z.strictObject(createPerTypeShape(() => z.array(z.looseObject({})))),
      documentedBody: z.object(createPerTypeShape((recordType) => z.array(createRowSchema(recordType)))),
      responses: { 200: reportSchema },
      async handle({ query, body }, response) {
        const sources = createJsonSources(body, { dateOrder: query.dateOrder });
        response.json(await importRecords(dependencies, sources, query));
      },
    },
    {
      method: 'put',
      path: '/admin/documents/:id',
      summary: 'Add or replace a document; an empty participantId shares a material with the run',
      access: 'apiKey',
      middleware: [parseDocumentUpload],
      bodyType: 'multipart/form-data',
      params: z.object({ id: IDENTIFIER.schema }),
      query: optionsSchema.pick({ dryRun: true, notify: true, dateOrder: true }),
      body: z.looseObject({}),
      documentedBody: createRowSchema(documents)
        .omit({ id: true, deleted: true })
        .extend({ file: fileFieldSchema }),
      responses: { 200: reportSchema },
      async handle({ params, query, body, request: { file } }, response) {
        const sources = createJsonSources(
          { documents: [{ ...body, id: params.id, file: file.originalname }] },
          {
            dateOrder: query.dateOrder,
            openFile: () => ({
              sizeBytes: file.size,
              declaredType: file.mimetype,
              readChunks: file.readChunks,
            }),
          },
        );
        response.json(await importRecords(dependencies, sources, query));
      },
    },
  ];
}
