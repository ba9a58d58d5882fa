import { z } from 'zod';
import {
  assignDeviceToken,
  findNotificationPrefs,
  updateNotificationPrefs,
} from '../queries/notificationPrefs.js';
import { sendVersionedJson } from './sendJsonList.js';

const flagsSchema = z.object({
  pushReminders: z.boolean(),
  pushMessages: z.boolean(),
  pushEvaluations: z.boolean(),
  emailMessages: z.boolean(),
});
const prefsSchema = flagsSchema.extend({ deviceTokens: z.array(z.string()) });

export function createNotificationPrefsRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/me/prefs',
      summary: 'Get the notification choices',
      access: 'participant',
      responses: { 200: prefsSchema },
      async handle({ auth }, response) {
        sendVersionedJson(response, await findNotificationPrefs(database, auth.participantId));
      },
    },
    {
      method: 'put',
      path: '/me/prefs',
      summary: 'Set notification choices; an omitted flag keeps its value',
      access: 'participant',
      body: flagsSchema
        .partial()
        .refine((flags) => Object.keys(flags).length > 0, 'at least one flag is required'),
      responses: { 200: prefsSchema },
      async handle({ auth, body }, response) {
        response.json(await updateNotificationPrefs(database, auth.participantId, body));
      },
    },
    {
      method: 'put',
      path: '/me/device-token',
      summary: "Register this device's push token",
      access: 'participant',
      body: z.object({
        token: z.string().regex(/^[ -~]{1,2000}$/, 'must have 1 to 2000 printable ASCII characters'),
      }),
      responses: { 204: null },
      async handle({ auth, body }, response) {
        await assignDeviceToken(database, auth.authSessionId, body.token);
        response.status(204).end();
      },
    },
  ];
}
