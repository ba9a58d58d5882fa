import { z } from 'zod';
import { buildSchedule } from '../../../utils/domain/schedule.js';
import { listMessageChannels } from '../../outbox/recipients.js';
import { listRunMessages } from '../../queries/reports.js';
import { listRuns } from '../../queries/runs.js';
import { listRunParticipants } from '../../queries/staffParticipants.js';
import { listRunDocuments, listRunSummaries, RUN_PERIODS } from '../../queries/staffRuns.js';
import { listSearchWords } from '../../searchText.js';
import { inviteRun } from '../../services/invitations.js';
import { summariseEvaluations } from '../../services/reports.js';
import { requireRunSummary } from '../../services/runDocuments.js';
import { renderRunListPage } from '../../templates/staff/listPages.js';
import { buildRunPath } from '../../templates/staff/paths.js';
import { renderRunPage } from '../../templates/staff/runPage.js';
import { formatCount } from '../../templates/staff/text.js';
import { externalIdParamsSchema, listQuerySchema, loadListPage } from './schemas.js';

/** Returns the page of `run`. `messageDraft` has the entries and errors of a refused message. */
export async function buildRunPage(dependencies, viewer, run, messageDraft) {
  const { database } = dependencies;
  const [servedRun] = await listRuns(database, [run.id]);
  return renderRunPage(viewer, {
    run,
    messageDraft,
    schedule: buildSchedule(servedRun),
    participants: await listRunParticipants(database, run.id),
    recipients: await listMessageChannels(dependencies, { runId: run.id }),
    messages: await listRunMessages(database, run.id),
    documents: await listRunDocuments(database, run.id),
    evaluations: await summariseEvaluations(database, run.id),
  });
}

function formatInvitationSummary({ invitationCount, skipped }) {
  const remark =
    skipped.length > 0 ? ` ${formatCount(skipped.length, 'participant')} could not be invited.` : '';
  return `Queued ${formatCount(invitationCount, 'invitation')}.${remark}`;
}

export function createRunRoutes(dependencies) {
  const { database } = dependencies;
  return [
    {
      method: 'get',
      path: '/staff/runs',
      query: listQuerySchema.extend({ period: z.enum(RUN_PERIODS).catch('all') }),
      async handle({ viewer, query: { page, ...filters } }, response) {
        const list = await loadListPage(page, (range) =>
          listRunSummaries(database, {
            period: filters.period,
            searchWords: listSearchWords(filters.query),
            ...range,
          }),
        );
        response.send(renderRunListPage(viewer, list, filters));
      },
    },
    {
      method: 'get',
      path: '/staff/runs/:id',
      params: externalIdParamsSchema,
      async handle({ viewer, params }, response) {
        response.send(await buildRunPage(dependencies, viewer, await requireRunSummary(database, params.id)));
      },
    },
    {
      method: 'post',
      path: '/staff/runs/:id/invitations',
      params: externalIdParamsSchema,
      async handle({ params, submitAction }) {
        const run = await requireRunSummary(database, params.id);
        const action = {
          returnPath: buildRunPath(params.id),
          runId: run.id,
          formatSummary: formatInvitationSummary,
        };
        await submitAction(action, (recordingDependencies) => inviteRun(recordingDependencies, params.id));
      },
    },
  ];
}
