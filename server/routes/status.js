import { z } from 'zod';
import { pingDatabase } from '../queries/health.js';
import { sendVersionedJson } from './sendJsonList.js';

export function buildProviderBody({ config, pushSender }) {
  return {
    ...config.provider,
    defaultLocale: config.defaultLocale,
    privacyPolicyUrl: config.privacyPolicyUrl,
    remotePushEnabled: Boolean(pushSender),
  };
}

export function createStatusRoutes({ config, database, pushSender }) {
  return [
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the server and its database answer',
      access: 'public',
      responses: { 200: z.object({ status: z.literal('ok') }) },
      async handle(input, response) {
        await pingDatabase(database);
        response.json({ status: 'ok' });
      },
    },
    {
      method: 'get',
      path: '/provider',
      summary: "Get the provider's contact details",
      access: 'public',
      responses: {
        200: z.object({
          name: z.string(),
          email: z.string(),
          phone: z.string().nullable(),
          defaultLocale: z.string().describe('For a phone none of whose languages is shipped'),
          privacyPolicyUrl: z.string(),
          remotePushEnabled: z.boolean(),
        }),
      },
      handle(input, response) {
        sendVersionedJson(response, buildProviderBody({ config, pushSender }));
      },
    },
  ];
}
