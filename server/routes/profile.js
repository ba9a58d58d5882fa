import { z } from 'zod';
import { MAX_AVATAR_BYTES } from '../../utils/domain/limits.js';
import { buildLocale, LOCALE_PATTERN, parseLocale } from '../../utils/domain/locales.js';
import { requireRecord } from '../errors.js';
import { createDisconnectSignal } from '../middleware/disconnectSignal.js';
import { createUploadParser } from '../middleware/parseUpload.js';
import { setChosenLocale } from '../queries/accounts.js';
import { findAvatarOwner } from '../queries/avatars.js';
import { setMarketingConsent } from '../queries/marketingConsents.js';
import { findParticipant } from '../queries/participants.js';
import { normaliseAvatar, replaceAvatar } from '../services/avatars.js';
import { fileFieldSchema, idParamsSchema, participantSchema } from './schemas.js';
import { sendVersionedJson } from './sendJsonList.js';
import { sendStoredFile } from './sendStoredFile.js';
import { createVersionsRoute } from './versions.js';

const profileChangeSchema = z
  .object({
    marketingOptIn: z.boolean().optional(),
    locale: z
      .string()
      .regex(LOCALE_PATTERN, 'must be a language tag, such as de, de-AT or en-US-u-hc-h23')
      .describe('For notices, e-mails and pages. It takes precedence over an imported locale')
      .optional(),
  })
  .refine((change) => Object.keys(change).length > 0, 'must have marketingOptIn or locale');

export function createProfileRoutes({ config, database, pushSender, storage }) {
  return [
    createVersionsRoute({ config, database, pushSender }),
    {
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in participant',
      access: 'participant',
      responses: { 200: participantSchema },
      async handle({ auth }, response) {
        sendVersionedJson(response, requireRecord(await findParticipant(database, auth.participantId)));
      },
    },
    {
      method: 'patch',
      path: '/me',
      summary: 'Give or withdraw consent to marketing, or set the locale',
      access: 'participant',
      body: profileChangeSchema,
      responses: { 200: participantSchema },
      async handle({ auth: { participantId }, body: { marketingOptIn, locale } }, response) {
        await database.runTransaction(async (transaction) => {
          if (locale) await setChosenLocale(transaction, participantId, buildLocale(parseLocale(locale)));
          if (marketingOptIn === undefined) return;
          await setMarketingConsent(transaction, participantId, {
            isOptedIn: marketingOptIn,
            source: 'participant',
          });
        });
        response.json(await findParticipant(database, participantId));
      },
    },
    {
      method: 'put',
      path: '/me/avatar',
      summary: 'Replace the profile photo with a JPEG or PNG of up to 1 MB',
      access: 'participant',
      middleware: [createUploadParser({ fieldName: 'avatar', maxBytes: MAX_AVATAR_BYTES })],
      bodyType: 'multipart/form-data',
      body: z.object({ avatar: fileFieldSchema }),
      responses: { 200: participantSchema },
      async handle({ auth, request }, response) {
        response.json(
          await replaceAvatar(
            storage,
            auth.participantId,
            await normaliseAvatar(request.file.buffer, createDisconnectSignal(response)),
          ),
        );
      },
    },
    {
      method: 'delete',
      path: '/me/avatar',
      summary: 'Remove the profile photo',
      access: 'participant',
      responses: { 200: participantSchema },
      async handle({ auth }, response) {
        response.json(await replaceAvatar(storage, auth.participantId, null));
      },
    },
    {
      method: 'get',
      path: '/me/avatar/:id',
      summary: 'Download the profile photo that avatarUrl names',
      access: 'participant',
      params: idParamsSchema,
      responses: { 200: 'image/jpeg' },
      async handle({ auth, params }, response) {
        requireRecord(await findAvatarOwner(database, auth.participantId, params.id));
        await sendStoredFile(response.type('jpeg'), storage, params.id);
      },
    },
  ];
}
