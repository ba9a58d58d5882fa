import { requireRecord } from '../../errors.js';
import { listMessageChannels } from '../../outbox/recipients.js';
import { findRecipient } from '../../queries/emailRecipients.js';
import { inspectParticipant } from '../../queries/inspection.js';
import { findAccountByExternalId } from '../../queries/participants.js';
import { listPersonalMessages, searchParticipants } from '../../queries/staffParticipants.js';
import { listSearchWords } from '../../searchText.js';
import { setAccessStatus } from '../../services/authSessions.js';
import { inviteAccounts } from '../../services/invitations.js';
import { renderParticipantListPage } from '../../templates/staff/listPages.js';
import { renderParticipantPage } from '../../templates/staff/participantPage.js';
import { buildParticipantPath } from '../../templates/staff/paths.js';
import { externalIdParamsSchema, listQuerySchema, loadListPage } from './schemas.js';

const ACCOUNT_ACTIONS = {
  invite: {
    summary: 'Sent an invitation.',
    execute: (dependencies, account) => inviteAccounts(dependencies, [account]),
  },
  revoke: {
    summary: 'Revoked access.',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'revoked'),
  },
  reinstate: {
    summary: 'Reinstated access.',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'active'),
  },
};

export async function requireAccount(database, externalId) {
  return requireRecord(
    await findAccountByExternalId(database, externalId),
    `No participant has the id ${externalId}.`,
  );
}

/** Returns the page of `participantId`. `messageDraft` has the entries and errors of a refused message. */
export async function buildParticipantPage(dependencies, viewer, participantId, messageDraft) {
  const { database } = dependencies;
  return renderParticipantPage(viewer, {
    messageDraft,
    participant: {
      ...(await inspectParticipant(database, participantId, [
        'enrolments',
        'documents',
        'undeliverableAddresses',
      ])),
      ...(await findRecipient(database, participantId)),
    },
    recipients: await listMessageChannels(dependencies, { participantId }),
    messages: await listPersonalMessages(database, participantId),
  });
}

export function createParticipantRoutes(dependencies) {
  const { database } = dependencies;
  return [
    {
      method: 'get',
      path: '/staff/participants',
      query: listQuerySchema,
      async handle({ viewer, query: { page, query } }, response) {
        const searchWords = listSearchWords(query);
        const list = await loadListPage(page, (range) =>
          searchParticipants(database, { searchWords, ...range }),
        );
        response.send(renderParticipantListPage(viewer, list, { query }));
      },
    },
    {
      method: 'get',
      path: '/staff/participants/:id',
      params: externalIdParamsSchema,
      async handle({ viewer, params }, response) {
        const account = await requireAccount(database, params.id);
        response.send(await buildParticipantPage(dependencies, viewer, account.id));
      },
    },
    ...Object.entries(ACCOUNT_ACTIONS).map(([actionName, { summary, execute }]) => ({
      method: 'post',
      path: `/staff/participants/:id/${actionName}`,
      params: externalIdParamsSchema,
      async handle({ params, submitAction }) {
        const account = await requireAccount(database, params.id);
        const action = {
          returnPath: buildParticipantPath(params.id),
          participantId: account.id,
          formatSummary: () => summary,
        };
        await submitAction(action, (recordingDependencies) => execute(recordingDependencies, account));
      },
    })),
  ];
}
