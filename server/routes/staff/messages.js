import { z } from 'zod';
import { listMessageChannels } from '../../outbox/recipients.js';
import { findProviderMessage } from '../../queries/staffRuns.js';
import { formatChannelCounts, sendProviderMessage } from '../../services/providerMessages.js';
import { requireRunSummary } from '../../services/runDocuments.js';
import { buildParticipantPath, buildRunPath } from '../../templates/staff/paths.js';
import { buildParticipantPage, requireAccount } from './participants.js';
import { buildRunPage } from './runs.js';
import { externalIdParamsSchema } from './schemas.js';
import { defineWithdrawalRoute } from './withdrawals.js';

export function createMessageRoutes(dependencies) {
  const { database } = dependencies;

  /** `resolveAudience(externalId, viewer)` returns the audience's ids, its page's path and `buildPage(draft)`. */
  function defineSendRoute(path, resolveAudience) {
    return {
      method: 'post',
      path,
      params: externalIdParamsSchema,
      body: z.object({ title: z.string().catch(''), body: z.string().catch('') }),
      async handle({ viewer, params, body: draft, submitAction }, response) {
        const { buildPage, ...audience } = await resolveAudience(params.id, viewer);
        const recipients = await listMessageChannels(dependencies, audience);
        const formatSummary = () => `Sent “${draft.title.trim()}”: ${formatChannelCounts(recipients)}.`;
        try {
          await submitAction({ ...audience, formatSummary }, (recordingDependencies) =>
            sendProviderMessage(recordingDependencies, { ...audience, ...draft }),
          );
        } catch (error) {
          if (error.code !== 'validation_failed') throw error;
          response.status(400).send(await buildPage({ ...draft, errors: error.details }));
        }
      },
    };
  }

  return [
    defineSendRoute('/staff/runs/:id/messages', async (runExternalId, viewer) => {
      const run = await requireRunSummary(database, runExternalId);
      return {
        runExternalId,
        runId: run.id,
        returnPath: buildRunPath(runExternalId),
        buildPage: (draft) => buildRunPage(dependencies, viewer, run, draft),
      };
    }),
    defineSendRoute('/staff/participants/:id/messages', async (participantExternalId, viewer) => {
      const { id: participantId } = await requireAccount(database, participantExternalId);
      return {
        participantExternalId,
        participantId,
        returnPath: buildParticipantPath(participantExternalId),
        buildPage: (draft) => buildParticipantPage(dependencies, viewer, participantId, draft),
      };
    }),
    defineWithdrawalRoute({
      path: '/staff/messages/withdraw',
      findRecord: (externalId) => findProviderMessage(database, externalId),
      typeName: 'messages',
      formatSummary: ({ title }) => `Withdrew the message “${title}”.`,
    }),
  ];
}
