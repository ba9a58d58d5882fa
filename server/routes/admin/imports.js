import express from 'express';
import { z } from 'zod';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { importRecords } from '../../import/importRecords.js';
import { documents, MAX_DOCUMENT_MEGABYTES } from '../../import/recordTypes/documents.js';
import { createJsonSources } from '../../import/sources/jsonSources.js';
import { createDisconnectSignal } from '../../middleware/disconnectSignal.js';
import { convertToApiError } from '../../middleware/handleErrors.js';
import { createJsonBodyParser } from '../../middleware/parseJsonBody.js';
import { createUploadParser } from '../../middleware/parseUpload.js';
import { createTemporaryFileEngine } from '../../middleware/temporaryFileEngine.js';
import { recordImport } from '../../services/importHistory.js';
import { fileFieldSchema } from '../schemas.js';
import { createRowSchema, optionsSchema, reportSchema, rowsByTypeSchema } from './importSchemas.js';

const readJsonText = createJsonBodyParser('20 MB', express.text);

/** Keeps a failure to read the body in `request.bodyError`, so that it is recorded as a rejected import. */
function readImportBody(request, response, next) {
  readJsonText(request, response, (error) => {
    if (error) Object.assign(request, { body: '', bodyError: convertToApiError(error) });
    next();
  });
}

export function createAdminImportRoutes(dependencies) {
  const parseDocumentUpload = createUploadParser({
    fieldName: 'file',
    maxBytes: MAX_DOCUMENT_MEGABYTES * 2 ** 20,
    storageEngine: createTemporaryFileEngine(dependencies.config.storageDirectory),
  });

  async function sendImportReport(response, options, runImport) {
    const signal = createDisconnectSignal(response);
    response.json(await recordImport(dependencies, { origin: 'http', options, signal }, runImport));
  }

  return [
    {
      method: 'post',
      path: '/admin/import',
      summary: 'Add and update records in one transaction',
      access: 'apiKey',
      middleware: [readImportBody],
      query: optionsSchema,
      body: z.unknown(),
      documentedBody: rowsByTypeSchema,
      responses: { 200: reportSchema },
      async handle({ query, request: { body, bodyError } }, response) {
        await sendImportReport(response, query, () => {
          if (bodyError) throw bodyError;
          return dependencies.importThread.runTask('importJson', { text: body || '{}', options: query });
        });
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
        await sendImportReport(response, query, () => importRecords(dependencies, sources, query));
      },
    },
  ];
}
