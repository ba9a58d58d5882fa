import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { listRecentImportAttempts } from '../../queries/importHistory.js';
import { claimUploadApplication, claimUploadCheck } from '../../queries/stagedUploads.js';
import { startStagedImport } from '../../services/stagedImports.js';
import { stageUpload } from '../../services/stagedUploads.js';
import { IMPORT_CHOICES, IMPORT_FLAGS } from '../../templates/staff/importOptions.js';
import { renderImportPage } from '../../templates/staff/importPages.js';
import { buildUploadPath } from '../../templates/staff/paths.js';
import { idParamsSchema, tokenSchema } from '../schemas.js';
import { requireUpload } from './uploads.js';

const RECENT_IMPORT_COUNT = 10;

const createChoiceSchema = ({ labelsByValue }) =>
  z
    .enum(Object.keys(labelsByValue))
    .transform((value) => value || undefined)
    .optional();

const optionsSchema = z
  .object({
    ...Object.fromEntries(IMPORT_FLAGS.map(({ name }) => [name, z.stringbool().default(false)])),
    ...Object.fromEntries(IMPORT_CHOICES.map((choice) => [choice.name, createChoiceSchema(choice)])),
  })
  .transform((options) => ({ ...options, notify: !options.noNotify }));

export function createImportRoutes(dependencies) {
  const { database, storage } = dependencies;

  /** Starts `claimedUpload`, unless the claim has failed, and shows the state of the upload `id` either way. */
  async function startAndShowImport(response, id, claimedUpload) {
    if (claimedUpload) await startStagedImport(dependencies, claimedUpload);
    response.redirect(303, buildUploadPath(id));
  }

  return [
    {
      method: 'get',
      path: '/staff/import',
      async handle({ viewer }, response) {
        response.send(
          renderImportPage(viewer, await listRecentImportAttempts(database, RECENT_IMPORT_COUNT)),
        );
      },
    },
    {
      method: 'post',
      path: '/staff/import',
      hasFiles: true,
      body: optionsSchema,
      async handle({ viewer, body: options, request: { uploadedFiles } }, response) {
        const otherFile = uploadedFiles.find(({ name }) => !/\.(csv|tsv|xlsx)$/i.test(name));
        if (otherFile) {
          throw new ApiError('validation_failed', {
            message: `${otherFile.name} cannot be imported. Save it as CSV or xlsx.`,
          });
        }
        const id = await stageUpload(storage, { staffEmail: viewer.email, kind: 'import', uploadedFiles });
        await startAndShowImport(response, id, await claimUploadCheck(database, id, options));
      },
    },
    {
      method: 'post',
      path: '/staff/uploads/:id/check',
      params: idParamsSchema,
      body: optionsSchema,
      async handle({ viewer, params: { id }, body: options }, response) {
        await requireUpload(database, viewer, id, ['import']);
        await startAndShowImport(response, id, await claimUploadCheck(database, id, options));
      },
    },
    {
      method: 'post',
      path: '/staff/uploads/:id/apply',
      params: idParamsSchema,
      body: z.object({ outcomeHash: tokenSchema }),
      async handle({ viewer, params: { id }, body: { outcomeHash } }, response) {
        await requireUpload(database, viewer, id, ['import']);
        await startAndShowImport(response, id, await claimUploadApplication(database, id, outcomeHash));
      },
    },
  ];
}
