import { z } from 'zod';
import { requireRecord } from '../../errors.js';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { inspectParticipant } from '../../queries/inspection.js';
import { setMarketingConsent } from '../../queries/marketingConsents.js';
import { findAccountByExternalId } from '../../queries/participants.js';
import { setAccessStatus } from '../../services/authSessions.js';
import { eraseParticipant } from '../../services/erasure.js';
import { inviteParticipants } from '../../services/invitations.js';

export function createAdminParticipantRoutes({ database, storage }) {
  /** Completes a route whose `execute(account, body)` acts on the participant with the provider's `:id`. */
  function defineRoute({ subpath = '', status = 204, responseSchema = null, execute, ...route }) {
    return {
      ...route,
      path: `/admin/participants/:id${subpath}`,
      access: 'apiKey',
      params: z.object({ id: IDENTIFIER.schema }),
      responses: { [status]: responseSchema },
      async handle({ params, body }, response) {
        const result = await execute(requireRecord(await findAccountByExternalId(database, params.id)), body);
        response.status(status).send(result);
      },
    };
  }

  return [
    {
      method: 'get',
      summary: 'Get everything stored about a participant, secrets aside',
      status: 200,
      responseSchema: z.looseObject({ id: z.string(), email: z.string(), fullName: z.string() }),
      execute: ({ id }) => inspectParticipant(database, id),
    },
    {
      method: 'delete',
      summary: 'Erase a participant and their files; later imports skip their rows',
      execute: (account) => eraseParticipant(storage, account),
    },
    {
      method: 'post',
      subpath: '/invitation',
      summary: 'Send an invitation now',
      status: 202,
      execute: (account) => inviteParticipants(database, [account]),
    },
    {
      method: 'put',
      subpath: '/access',
      summary: 'Withdraw or restore access',
      body: z.object({ accessStatus: z.enum(['active', 'revoked']) }),
      execute: ({ id }, { accessStatus }) => setAccessStatus(database, id, accessStatus),
    },
    {
      method: 'delete',
      subpath: '/marketing',
      summary: 'Record a withdrawal of marketing consent',
      execute: ({ id }) => setMarketingConsent(database, id, { isOptedIn: false, source: 'staff' }),
    },
  ].map(defineRoute);
}
