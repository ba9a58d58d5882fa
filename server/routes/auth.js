import { z } from 'zod';
import { createDisconnectSignal } from '../middleware/disconnectSignal.js';
import { endAuthSession, refreshAuthSession } from '../services/authSessions.js';
import { createSignInService } from '../services/signIn.js';
import { createTextSchema } from '../textSchema.js';
import { emailSchema, participantSchema, tokenSchema } from './schemas.js';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export function createAuthRoutes({ database }) {
  const { signIn } = createSignInService({ database });

  return [
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      access: 'public',
      body: z.object({ email: emailSchema, password: createTextSchema(1000).min(1) }),
      responses: { 200: tokenPairSchema.extend({ participant: participantSchema }) },
      async handle({ body, request }, response) {
        response.json(await signIn({ ...body, ipAddress: request.ip }, createDisconnectSignal(response)));
      },
    },
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Exchange a refresh token for a new pair of tokens',
      access: 'public',
      body: z.object({ refreshToken: tokenSchema }),
      responses: { 200: tokenPairSchema },
      async handle({ body }, response) {
        response.json(await refreshAuthSession(database, body.refreshToken));
      },
    },
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'Sign out the device that holds a refresh token',
      access: 'public',
      body: z.object({ refreshToken: tokenSchema }),
      responses: { 204: null },
      async handle({ body }, response) {
        await endAuthSession(database, body.refreshToken);
        response.status(204).end();
      },
    },
  ];
}
