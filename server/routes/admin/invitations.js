import { z } from 'zod';
import { requireRecord } from '../../errors.js';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { findAccountByExternalId } from '../../queries/participants.js';
import { inviteAccounts, inviteRun } from '../../services/invitations.js';

const runResultSchema = z.object({
  invitationCount: z.int(),
  skipped: z.array(
    z.object({ id: z.string(), fullName: z.string(), reason: z.enum(['revoked', 'noAddress', 'duplicate']) }),
  ),
});

export function createAdminInvitationRoutes(dependencies) {
  const sharedFields = { method: 'post', access: 'apiKey', params: z.object({ id: IDENTIFIER.schema }) };
  return [
    {
      ...sharedFields,
      path: '/admin/participants/:id/invitation',
      summary: 'Send an invitation now',
      responses: { 202: null },
      async handle({ params }, response) {
        const account = requireRecord(await findAccountByExternalId(dependencies.database, params.id));
        await inviteAccounts(dependencies, [account]);
        response.status(202).end();
      },
    },
    {
      ...sharedFields,
      path: '/admin/runs/:id/invitations',
      summary: 'Invite those in a run who have no password',
      responses: { 202: runResultSchema },
      async handle({ params }, response) {
        response.status(202).json(await inviteRun(dependencies, params.id));
      },
    },
  ];
}
