import { z } from 'zod';
import { requireRecord } from '../../errors.js';
import {
  deleteUnappliedUpload,
  findStagedUpload,
  UPLOAD_LIFETIME_HOURS,
} from '../../queries/stagedUploads.js';
import { loadDocumentReview } from '../../services/stagedDocuments.js';
import { discardUploads } from '../../services/stagedUploads.js';
import { renderDocumentReviewPage } from '../../templates/staff/documentReviewPage.js';
import { renderImportReviewPage } from '../../templates/staff/importPages.js';
import { buildRunPath, buildUploadPath } from '../../templates/staff/paths.js';
import { idParamsSchema } from '../schemas.js';
import { sendStoredFile } from '../sendStoredFile.js';

const MISSING_UPLOAD_TEXT = `This upload has been discarded, or is more than ${UPLOAD_LIFETIME_HOURS} hours old. Upload the files again.`;

/** Returns the upload `id` of `viewer`, which must be of one of `kinds` if they are given. */
export async function requireUpload(database, viewer, id, kinds) {
  const upload = await findStagedUpload(database, { id, staffEmail: viewer.email });
  return requireRecord((!kinds || kinds.includes(upload?.kind)) && upload, MISSING_UPLOAD_TEXT);
}

export function createUploadRoutes({ database, storage }) {
  return [
    {
      method: 'get',
      path: '/staff/uploads/:id',
      params: idParamsSchema,
      async handle({ viewer, params }, response) {
        const upload = await requireUpload(database, viewer, params.id);
        if (upload.kind === 'import') response.send(renderImportReviewPage(viewer, upload));
        else if (upload.state === 'applied') response.redirect(303, buildRunPath(upload.runExternalId));
        else response.send(renderDocumentReviewPage(viewer, await loadDocumentReview(database, upload)));
      },
    },
    {
      method: 'get',
      path: '/staff/uploads/:id/files/:index',
      params: idParamsSchema.extend({ index: z.coerce.number().int() }),
      async handle({ viewer, params }, response) {
        const { files } = await requireUpload(database, viewer, params.id);
        const { name, storageKey } = requireRecord(files[params.index]);
        await sendStoredFile(response.attachment(name), storage, storageKey);
      },
    },
    {
      method: 'post',
      path: '/staff/uploads/:id/discard',
      params: idParamsSchema,
      async handle({ viewer, params: { id } }, response) {
        const upload = await findStagedUpload(database, { id, staffEmail: viewer.email });
        if (!upload) return response.redirect(303, '/staff');
        if (['applying', 'applied'].includes(upload.state)) {
          return response.redirect(303, buildUploadPath(id));
        }
        await discardUploads(storage, (transaction) => deleteUnappliedUpload(transaction, id));
        response.redirect(303, upload.runExternalId ? buildRunPath(upload.runExternalId) : '/staff/import');
      },
    },
  ];
}
