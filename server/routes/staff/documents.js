import { z } from 'zod';
import { buildDocumentFileName } from '../../../utils/domain/documents.js';
import { requireRecord } from '../../errors.js';
import { findDocument } from '../../queries/staffRuns.js';
import { requireRunSummary } from '../../services/runDocuments.js';
import { loadDocumentReview, publishStagedDocuments } from '../../services/stagedDocuments.js';
import { stageUpload } from '../../services/stagedUploads.js';
import { renderDocumentReviewPage } from '../../templates/staff/documentReviewPage.js';
import { buildRunPath, buildUploadPath } from '../../templates/staff/paths.js';
import { formatCount } from '../../templates/staff/text.js';
import { idParamsSchema } from '../schemas.js';
import { sendStoredFile } from '../sendStoredFile.js';
import { externalIdParamsSchema } from './schemas.js';
import { requireUpload } from './uploads.js';
import { defineWithdrawalRoute } from './withdrawals.js';

/** Reads the review form. Certificates share one name, and each material has its own. */
function readChoices({ kind, files }, fields) {
  return {
    expiresAt: kind === 'certificate' ? fields.expiresAt : undefined,
    documents: files.map((file, index) => ({
      fileName: file.name,
      audience: fields[`audience${index}`] ?? '',
      name: (fields[kind === 'certificate' ? 'name' : `name${index}`] ?? '').trim(),
    })),
  };
}

function formatPublicationSummary(kind, { documents: { createdCount, updatedCount, unchangedCount } }) {
  const remarks = [
    updatedCount > 0 && ` ${updatedCount} replaced an earlier version.`,
    unchangedCount > 0 && ` ${unchangedCount} had already been published.`,
  ];
  return `Published ${formatCount(createdCount + updatedCount, kind)}.${remarks.filter(Boolean).join('')}`;
}

export function createDocumentRoutes({ database, storage }) {
  return [
    ...['certificate', 'material'].map((kind) => ({
      method: 'post',
      path: `/staff/runs/:id/${kind}s`,
      hasFiles: true,
      params: externalIdParamsSchema,
      async handle({ viewer, params, request: { uploadedFiles } }, response) {
        const run = await requireRunSummary(database, params.id);
        const id = await stageUpload(storage, {
          staffEmail: viewer.email,
          kind,
          runId: run.id,
          uploadedFiles,
        });
        response.redirect(303, buildUploadPath(id));
      },
    })),
    {
      method: 'post',
      path: '/staff/uploads/:id/publish',
      params: idParamsSchema,
      body: z.record(z.string(), z.string()),
      async handle({ viewer, params, body, submitAction }, response) {
        const upload = await requireUpload(database, viewer, params.id, ['certificate', 'material']);
        const run = await requireRunSummary(database, upload.runExternalId);
        const choices = readChoices(upload, body);
        const formatSummary = (report) => formatPublicationSummary(upload.kind, report);
        try {
          await submitAction(
            { returnPath: buildRunPath(run.externalId), runId: run.id, formatSummary },
            (recordingDependencies) =>
              publishStagedDocuments(recordingDependencies, { upload, run, choices }),
          );
        } catch (error) {
          if (error.code !== 'validation_failed') throw error;
          const review = await loadDocumentReview(database, upload);
          response
            .status(400)
            .send(renderDocumentReviewPage(viewer, { ...review, choices, errorText: error.message }));
        }
      },
    },
    {
      method: 'get',
      path: '/staff/documents/:id/file',
      params: externalIdParamsSchema,
      async handle({ params }, response) {
        const document = requireRecord(
          await findDocument(database, params.id),
          'This document has been withdrawn.',
        );
        await sendStoredFile(
          response.attachment(buildDocumentFileName(document)),
          storage,
          document.storageKey,
        );
      },
    },
    defineWithdrawalRoute({
      path: '/staff/documents/withdraw',
      findRecord: (externalId) => findDocument(database, externalId),
      typeName: 'documents',
      formatSummary: ({ kind, name }) => `Withdrew the ${kind} “${name}”.`,
    }),
  ];
}
