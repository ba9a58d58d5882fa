import { z } from 'zod';
import { requireRecord } from '../../errors.js';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { createDisconnectSignal } from '../../middleware/disconnectSignal.js';
import { inspectParticipant } from '../../queries/inspection.js';
import { setMarketingConsent } from '../../queries/marketingConsents.js';
import { findAccountByExternalId } from '../../queries/participants.js';
import { setAccessStatus } from '../../services/authSessions.js';
import { eraseParticipant } from '../../services/erasure.js';
import { mergeParticipants } from '../../services/merges.js';

export function createAdminParticipantRoutes({ database, storage }) {
  /** Completes a route whose `execute(account, { params, body, signal })` acts on the participant with the provider's `:id`. */
  function defineRoute({ subpath = '', status = 204, responseSchema = null, execute, ...route }) {
    return {
      ...route,
      path: `/admin/participants/:id${subpath}`,
      access: 'apiKey',
      params: z.object({ id: IDENTIFIER.schema }),
      responses: { [status]: responseSchema },
      async handle({ params, body }, response) {
        const account = requireRecord(await findAccountByExternalId(database, params.id));
        const result = await execute(account, { params, body, signal: createDisconnectSignal(response) });
        response.status(status).send(result);
      },
    };
  }

  return [
    {
      method: 'get',
      summary: 'Get everything stored about a participant, secrets aside',
      status: 200,
      responseSchema: z.looseObject({ id: z.string(), email: z.string().nullable(), fullName: z.string() }),
      execute: ({ id }) => inspectParticipant(database, id),
    },
    {
      method: 'delete',
      summary: 'Erase a participant and their files; later imports skip their rows',
      execute: (account, { signal }) => eraseParticipant(storage, account, { signal }),
    },
    {
      method: 'post',
      subpath: '/merge',
      summary: 'Join two records of one person, with the name, address and credentials of otherId',
      body: z.object({ otherId: IDENTIFIER.schema }),
      execute: (account, { params, body }) => mergeParticipants(storage, params.id, body.otherId),
    },
    {
      method: 'put',
      subpath: '/access',
      summary: 'Withdraw or restore access',
      body: z.object({ accessStatus: z.enum(['active', 'revoked']) }),
      execute: ({ id }, { body }) => setAccessStatus(database, id, body.accessStatus),
    },
    {
      method: 'delete',
      subpath: '/marketing',
      summary: 'Record a withdrawal of marketing consent',
      execute: ({ id }) => setMarketingConsent(database, id, { isOptedIn: false, source: 'staff' }),
    },
  ].map(defineRoute);
}
