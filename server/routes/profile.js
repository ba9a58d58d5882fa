import { z } from 'zod';
import { MAX_AVATAR_BYTES } from '../../utils/domain/limits.js';
import { requireRecord } from '../errors.js';
import { createDisconnectSignal } from '../middleware/disconnectSignal.js';
import { createUploadParser } from '../middleware/parseUpload.js';
import { findAvatarOwner } from '../queries/avatars.js';
import { setMarketingConsent } from '../queries/marketingConsents.js';
import { findParticipant } from '../queries/participants.js';
import { normaliseAvatar, replaceAvatar } from '../services/avatars.js';
import { fileFieldSchema, idParamsSchema, participantSchema } from './schemas.js';
import { sendVersionedJson } from './sendJsonList.js';
import { sendStoredFile } from './sendStoredFile.js';
import { createVersionsRoute } from './versions.js';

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
      summary: 'Give or withdraw consent to marketing',
      access: 'participant',
      body: z.object({ marketingOptIn: z.boolean() }),
      responses: { 200: participantSchema },
      async handle({ auth: { participantId }, body }, response) {
        await setMarketingConsent(database, participantId, {
          isOptedIn: body.marketingOptIn,
          source: 'participant',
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
